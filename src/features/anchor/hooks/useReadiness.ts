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

  return {
    checks,
    hasError,
    openSettings: (check) => check.openSettings?.().then(readChecks, () => setHasError(true)),
  };
}
