export function AnchorGuardScreen() {
  return null;
}
