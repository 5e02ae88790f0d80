import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/design/tokens';
import { usePointsStore } from '../hooks/usePointsStore';
import { TransferResultDialog } from './TransferResultDialog';

/** The GPX import and export buttons, with their progress and their result. */
export function TransferControls() {
  const { t } = useTranslation();
  const { points, transfer, transferResult, importGpx, exportGpx, dismissTransferResult } =
    usePointsStore((state) => state);
  const importProgress = transfer?.kind === 'import' ? transfer.progress : 0;
  return (
    <View style={styles.row}>
      <Button
        variant="tinted"
        icon="tray-arrow-down"
        label={
          importProgress > 0
            ? t('points.transfer.progress', { percent: Math.round(importProgress * 100) })
            : t('points.transfer.import')
        }
        isBusy={transfer?.kind === 'import'}
        isDisabled={transfer !== null}
        onPress={() => void importGpx()}
        style={styles.button}
      />
      {points.length > 0 && (
        <Button
          variant="tinted"
          icon="tray-arrow-up"
          label={t('points.transfer.export')}
          isBusy={transfer?.kind === 'export'}
          isDisabled={transfer !== null}
          onPress={() => void exportGpx()}
          style={styles.button}
        />
      )}
      {transferResult && (
        <TransferResultDialog result={transferResult} onClose={dismissTransferResult} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
