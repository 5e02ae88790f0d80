import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { usePointEditor } from '../hooks/usePointEditor';
import type { PointDraft } from '../services/pointSchema';
import { PointForm, type PointFormHandle } from './PointForm';
import { PositionPicker } from './PositionPicker';

export interface PointEditorProps {
  pointId: string;
  initialDraft: PointDraft;
  isNew: boolean;
}

export function PointEditor({ pointId, initialDraft, isNew }: PointEditorProps) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const editor = usePointEditor(pointId, initialDraft);
  const { draft, errors, failedOperation, runningOperation, discardGuard, updateDraft } = editor;
  const [isConfirmingDelete, setConfirmingDelete] = useState(false);
  const form = useRef<PointFormHandle>(null);

  function handleSave() {
    const error = editor.saveDraft();
    if (error === 'nameBlank' || error === 'nameTooLong') form.current?.revealField('name');
    else if (error === 'noteTooLong') form.current?.revealField('note');
    else Keyboard.dismiss();
  }

  return (
    <Screen isFullWidth title={t(isNew ? 'points.editor.newTitle' : 'points.editor.editTitle')}>
      <View style={isWideLayout ? styles.row : styles.column}>
        {/* The map lies outside the scroll view, so that panning and scrolling do not compete. */}
        <View style={isWideLayout ? styles.sideMapPane : styles.topMapPane}>
          <PositionPicker draft={draft} onChange={({ lat, lon }) => updateDraft({ lat, lon })} />
        </View>
        <View style={isWideLayout ? styles.sideFormPane : styles.bottomFormPane}>
          <PointForm
            ref={form}
            draft={draft}
            errors={errors}
            isNew={isNew}
            onChange={updateDraft}
          />
          <View style={styles.footer}>
            {errors.includes('outsideCoverage') && (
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
            <View style={styles.actions}>
              {!isNew && (
                <Button
                  variant="tinted"
                  tone="danger"
                  icon="trash-can-outline"
                  label={t('common.delete')}
                  isDisabled={runningOperation !== null}
                  onPress={() => {
                    Keyboard.dismiss();
                    setConfirmingDelete(true);
                  }}
                />
              )}
              <Button
                icon="check"
                label={t('common.save')}
                isBusy={runningOperation === 'save'}
                isDisabled={runningOperation !== null}
                onPress={handleSave}
                style={styles.saveButton}
              />
            </View>
          </View>
        </View>
      </View>
      {isConfirmingDelete && (
        <ConfirmDialog
          tone="danger"
          title={t('points.editor.deleteTitle')}
          message={t('points.editor.deleteMessage', { name: initialDraft.name })}
          confirmLabel={t('points.editor.deleteConfirm')}
          onConfirm={() => {
            setConfirmingDelete(false);
            editor.deletePoint();
          }}
          onCancel={() => setConfirmingDelete(false)}
        />
      )}
      {discardGuard.isAsking && (
        <ConfirmDialog
          tone="danger"
          title={t('points.editor.discardTitle')}
          message={t('points.editor.discardMessage')}
          confirmLabel={t('points.editor.discard')}
          cancelLabel={t('points.editor.keepEditing')}
          onConfirm={discardGuard.discardChanges}
          onCancel={discardGuard.keepEditing}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row-reverse' },
  // When the keyboard opens, the map gives up its height before the form does.
  topMapPane: {
    flexBasis: 200,
    flexGrow: 1,
    flexShrink: 100,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  bottomFormPane: { flexBasis: 330, flexGrow: 2, flexShrink: 1 },
  sideMapPane: { flex: 1, paddingRight: spacing.lg, paddingBottom: spacing.md },
  sideFormPane: { width: sizes.sidePanelWidth },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
});
