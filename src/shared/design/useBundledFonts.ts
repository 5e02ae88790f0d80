import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import interBold from '../../../assets/fonts/Inter-Bold.ttf';
import interItalic from '../../../assets/fonts/Inter-Italic.ttf';
import interMedium from '../../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../../assets/fonts/Inter-SemiBold.ttf';
import { fontFamilies } from './tokens';

const FONT_ASSETS = {
  [fontFamilies.regular]: interRegular,
  [fontFamilies.italic]: interItalic,
  [fontFamilies.medium]: interMedium,
  [fontFamilies.semiBold]: interSemiBold,
  [fontFamilies.bold]: interBold,
  MaterialDesignIcons: iconFont,
};

/** Returns true once loading has ended. After a failure the system font takes over. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
