import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import type { EditorOperation } from '../hooks/usePointEditor';

interface EditorActionsProps {
  isOutsideCoverage: boolean;
  runningOperation: EditorOperation | null;
  failedOperation: EditorOperation | null;
  onSave: () => void;
  /** Absent for a point that is not stored yet. */
  onDelete?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Save and Delete, under the errors that belong to no field. */
export function EditorActions({
  isOutsideCoverage,
  runningOperation,
  failedOperation,
  onSave,
  onDelete,
  style,
}: EditorActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, style]}>
      {isOutsideCoverage && (
        <Notice
          tone="danger"
          icon="map-marker-off-outline"
          message={t('points.editor.errors.outsideCoverage')}
        />
      )}
      {failedOperation && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(`points.editor.failures.${failedOperation}`)}
        />
      )}
      <View style={styles.buttons}>
        {onDelete && (
          <Button
            variant="tinted"
            tone="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            isDisabled={runningOperation !== null}
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
        <Button
          icon="check"
          label={t('common.save')}
          isBusy={runningOperation === 'save'}
          isDisabled={runningOperation !== null}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Both grow, so that each fills its line when large text wraps them.
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 8 },
});
