export function StationsScreen() {
  return null;
}
