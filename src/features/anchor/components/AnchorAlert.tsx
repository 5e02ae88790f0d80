export function AnchorAlert() {
  return null;
}
