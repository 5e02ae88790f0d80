import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

/** While `hasChanges`, holds back every way out of the screen until the user has answered. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const isReleased = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isReleased.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isAsking: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Lets the next navigation pass without a question, as after a save. */
    release() {
      isReleased.current = true;
    },
  };
}
