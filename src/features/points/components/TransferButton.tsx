import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { usePointsStore } from '../hooks/usePointsStore';
import { TransferDialogs } from './TransferDialogs';

/** Starts a GPX import or export from a screen's header. */
export function TransferButton() {
  const { t } = useTranslation();
  const isTransferring = usePointsStore((state) => state.transfer !== null);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon="swap-vertical"
        label={t('points.transfer.button')}
        isBusy={isTransferring}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      <TransferDialogs isChoosing={isChoosing} onChoiceEnd={() => setChoosing(false)} />
    </>
  );
}
