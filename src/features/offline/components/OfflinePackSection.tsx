export function OfflinePackSection() {
  return null;
}
