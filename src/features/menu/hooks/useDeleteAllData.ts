import { useState } from 'react';
import { useAnchorStore } from '../../anchor';
import { usePointsStore } from '../../points';
import { useSettingsStore } from '../../settings';

/** Runs "Delete all my data". On success the app returns to its first launch. */
export function useDeleteAllData() {
  const deleteAnchorData = useAnchorStore((state) => state.deleteStoredData);
  const deletePoints = usePointsStore((state) => state.deleteStoredData);
  const resetSettings = useSettingsStore((state) => state.reset);
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function deleteAllData() {
    setStatus('deleting');
    const results = await Promise.allSettled([deleteAnchorData(), deletePoints()]);
    // The reset closes this screen, so it must wait until there is no failure left to show.
    if (results.some((result) => result.status === 'rejected')) setStatus('failed');
    else await resetSettings().catch(() => setStatus('failed'));
  }

  return { status, deleteAllData, dismissFailure: () => setStatus('idle') };
}
