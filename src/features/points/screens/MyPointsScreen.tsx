export function MyPointsScreen() {
  return null;
}
