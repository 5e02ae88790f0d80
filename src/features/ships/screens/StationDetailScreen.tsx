export function StationDetailScreen() {
  return null;
}
