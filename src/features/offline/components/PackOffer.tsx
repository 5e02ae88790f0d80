export function PackOffer() {
  return null;
}
