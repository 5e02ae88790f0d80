import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { LatLon } from '../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import { usePositionStoreApi } from '../../position';

export type FixProblem = 'locationOff' | 'noFix' | 'outsideCoverage';

/** Reads the latest fix on demand, and remembers why the last attempt gave none. */
export function useCurrentFix() {
  const store = usePositionStoreApi();
  const [problem, setProblem] = useState<FixProblem | null>(null);

  function refuseFix(reason: FixProblem): null {
    // The keyboard would cover the buttons of the dialog that names the problem.
    Keyboard.dismiss();
    setProblem(reason);
    return null;
  }

  function readPosition(): LatLon | null {
    const { access, motion, isStale } = store.getState();
    if (access !== 'granted') return refuseFix('locationOff');
    if (!motion || isStale) return refuseFix('noFix');
    if (!isInsideCoverage(motion.fix)) return refuseFix('outsideCoverage');
    return { lat: motion.fix.lat, lon: motion.fix.lon };
  }

  return { readPosition, problem, dismissProblem: () => setProblem(null) };
}
