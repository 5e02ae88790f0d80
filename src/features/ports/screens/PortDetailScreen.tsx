export function PortDetailScreen() {
  return null;
}
