export function AnchorBanner() {
  return null;
}
