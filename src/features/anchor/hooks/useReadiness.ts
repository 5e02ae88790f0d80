import { useCallback, useEffect, useState } from 'react';
import type { ReadinessCheck } from '../../../shared/services/anchorServices';
import { useServices } from '../../../shared/services/ServicesContext';
import { useNow } from '../../../shared/time/useNow';

/** A charger is connected without the app leaving the foreground, so the checks are polled. */
const POLL_INTERVAL_MS = 5000;

export interface Readiness {
  checks: readonly ReadinessCheck[];
  hasError: boolean;
  openSettings: (check: ReadinessCheck) => void;
}

export function useReadiness(): Readiness {
  const { readiness } = useServices();
  const polledAtMs = useNow(POLL_INTERVAL_MS);
  const [checks, setChecks] = useState<readonly ReadinessCheck[]>([]);
  const [hasError, setHasError] = useState(false);

  const readChecks = useCallback(
    () => readiness.getChecks().then(setChecks, () => setHasError(true)),
    [readiness],
  );
  useEffect(() => void readChecks(), [polledAtMs, readChecks]);

  async function openSettings(check: ReadinessCheck) {
    try {
      await check.openSettings?.();
      // Android rejects a second tap while the first one's page is open.
      setHasError(false);
      await readChecks();
    } catch {
      setHasError(true);
    }
  }

  return { checks, hasError, openSettings };
}
