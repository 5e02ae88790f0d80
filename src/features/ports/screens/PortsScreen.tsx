export function PortsScreen() {
  return null;
}
