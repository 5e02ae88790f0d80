import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';

/** Whether the controls stand beside the plot. An upright tablet has more room for it above them. */
export function useHasSideColumn(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsWideLayout() && width > height;
}
