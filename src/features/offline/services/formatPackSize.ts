import type { TFunction } from 'i18next';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

export function formatPackSize(sizeBytes: number, t: TFunction): string {
  const megabytes = Math.max(MIN_SHOWN_MEGABYTES, sizeBytes / BYTES_PER_MEGABYTE);
  return t('offline.megabytes', { size: megabytes.toFixed(1) });
}
