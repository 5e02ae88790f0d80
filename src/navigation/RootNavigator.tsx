import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { AnchorGuardScreen } from '../features/anchor';
import { ArticleScreen, InfoScreen } from '../features/articles';
import { ContactsScreen, EmergencyScreen } from '../features/contacts';
import { SearchScreen } from '../features/map';
import { AboutScreen, PrivacyScreen, SettingsScreen } from '../features/menu';
import { MyPointsScreen, PointEditorScreen } from '../features/points';
import { PortDetailScreen } from '../features/ports';
import { StationDetailScreen } from '../features/ships';
import { createNavigationTheme } from '../shared/design/libraryThemes';
import { useTheme } from '../shared/design/theme';
import type { StackParams } from '../shared/navigation/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="AnchorGuard" component={AnchorGuardScreen} />
        <Stack.Screen name="PointEditor" component={PointEditorScreen} />
        <Stack.Screen name="MyPoints" component={MyPointsScreen} />
        <Stack.Screen name="PortDetail" component={PortDetailScreen} />
        <Stack.Screen name="StationDetail" component={StationDetailScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
