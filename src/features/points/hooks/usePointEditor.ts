import { useState } from 'react';
import type { MapFocus } from '../../../shared/navigation/routes';
import { useShowOnMap } from '../../../shared/navigation/useAppNavigation';
import {
  findDraftErrors,
  isSameDraft,
  type DraftError,
  type PointDraft,
} from '../services/pointSchema';
import { useDiscardGuard } from './useDiscardGuard';
import { usePointsStore } from './usePointsStore';

export type EditorOperation = 'save' | 'delete';

/** The state of the editor for the point `pointId`, which need not be stored yet. */
export function usePointEditor(pointId: string, initialDraft: PointDraft) {
  const savePoint = usePointsStore((state) => state.savePoint);
  const deletePoint = usePointsStore((state) => state.deletePoint);
  const showOnMap = useShowOnMap();
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [runningOperation, setRunningOperation] = useState<EditorOperation | null>(null);
  const [failedOperation, setFailedOperation] = useState<EditorOperation | null>(null);
  const discardGuard = useDiscardGuard(!isSameDraft(draft, initialDraft));
  const errors = findDraftErrors(draft);

  async function finishEditing(operation: EditorOperation, write: Promise<void>, focus?: MapFocus) {
    setRunningOperation(operation);
    setFailedOperation(null);
    try {
      await write;
    } catch {
      setRunningOperation(null);
      setFailedOperation(operation);
      return;
    }
    discardGuard.release();
    showOnMap(focus);
  }

  return {
    draft,
    /** A blank name is an error only once the user has tried to save. */
    errors: errors.filter((error) => error !== 'nameBlank' || hasTriedToSave),
    runningOperation,
    failedOperation,
    discardGuard,
    updateDraft: (changes: Partial<PointDraft>) =>
      setDraft((current) => ({ ...current, ...changes })),
    /** Starts saving unless the draft has errors, and returns the first of them. */
    saveDraft(): DraftError | undefined {
      setHasTriedToSave(true);
      if (errors.length === 0) {
        void finishEditing('save', savePoint(pointId, draft), { kind: 'point', id: pointId });
      }
      return errors[0];
    },
    deletePoint: () => void finishEditing('delete', deletePoint(pointId)),
  };
}
