import type { OfflineState } from './createOfflineStore';

export function hasPackUpdate({ availablePack, installedPack }: OfflineState): boolean {
  if (!availablePack || !installedPack) return false;
  return availablePack.version !== installedPack.manifest.version;
}

/** A failed check of the host is worth reporting only when it leaves the user without a pack. */
export function getPackError(state: OfflineState): OfflineState['packError'] {
  const { packError, packCheck, availablePack, installedPack } = state;
  if (packError || availablePack || installedPack) return packError;
  if (packCheck === 'unchecked' || packCheck === 'checking' || packCheck === 'succeeded')
    return null;
  return packCheck;
}
