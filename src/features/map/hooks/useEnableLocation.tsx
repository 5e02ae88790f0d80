import { useState } from 'react';
import { usePositionStoreApi } from '../../position';
import { LocationAccessDialog } from '../components/LocationAccessDialog';

/** Returns the action that prompts for access or explains the settings, and its dialog to render. */
export function useEnableLocation() {
  const positionStore = usePositionStoreApi();
  const [explainedAccess, setExplainedAccess] = useState<'blocked' | 'servicesOff' | null>(null);

  async function enableLocation() {
    await positionStore.getState().refreshAccess();
    const { access } = positionStore.getState();
    if (access === 'blocked' || access === 'servicesOff') setExplainedAccess(access);
    else await positionStore.getState().enableLocation();
  }

  const accessDialog = explainedAccess && (
    <LocationAccessDialog access={explainedAccess} onClose={() => setExplainedAccess(null)} />
  );
  return { enableLocation, accessDialog };
}
