import { convertToRGBA } from 'react-native-reanimated';

/** Returns the CSS `color` with its alpha multiplied by `opacity`. */
export function applyOpacity(color: string, opacity: number): string {
  const [red, green, blue, alpha] = convertToRGBA(color);
  const channels = [red, green, blue].map((channel) => Math.round(channel * 255));
  return `rgba(${channels.join(', ')}, ${alpha * opacity})`;
}
