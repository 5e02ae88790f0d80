import { useState } from 'react';
import type { ArmingRefusal } from '../store/anchorState';
import { useAnchorStore } from './useAnchorStore';

export function useArming(onArmed: () => void) {
  const arm = useAnchorStore((state) => state.arm);
  const [isArming, setIsArming] = useState(false);
  const [refusal, setRefusal] = useState<ArmingRefusal | null>(null);

  async function armWatch(radiusM: number) {
    setRefusal(null);
    setIsArming(true);
    const result = await arm(radiusM);
    setIsArming(false);
    if (result === 'armed') onArmed();
    else setRefusal(result);
  }

  return { isArming, refusal, armWatch, clearRefusal: () => setRefusal(null) };
}
