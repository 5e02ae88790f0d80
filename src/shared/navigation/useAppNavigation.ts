import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { MapFocus, StackParams } from './routes';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Returns a function that closes all stacked screens and shows the map, centred on `focus`. */
export function useShowOnMap(): (focus?: MapFocus) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (focus) =>
      navigation.navigate('Tabs', { screen: 'Map', params: focus && { focus } }, { pop: true }),
    [navigation],
  );
}
