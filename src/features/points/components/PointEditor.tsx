import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Screen } from '../../../shared/components/Screen';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { usePointEditor } from '../hooks/usePointEditor';
import type { PointDraft } from '../services/pointSchema';
import { EditorActions } from './EditorActions';
import { PointForm, type PointFormHandle } from './PointForm';
import { PositionPicker } from './PositionPicker';

/** In a lower window, the keyboard leaves no room for both a field and the buttons under it. */
const MIN_FORM_WITH_ACTIONS_HEIGHT = 500;

export interface PointEditorProps {
  pointId: string;
  initialDraft: PointDraft;
  isNew: boolean;
}

export function PointEditor({ pointId, initialDraft, isNew }: PointEditorProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWideLayout() && width > height;
  const hasActionsUnderMap = isSideBySide && height < MIN_FORM_WITH_ACTIONS_HEIGHT;
  const editor = usePointEditor(pointId, initialDraft);
  const { draft, errors, discardGuard, updateDraft } = editor;
  const [isConfirmingDelete, setConfirmingDelete] = useState(false);
  const form = useRef<PointFormHandle>(null);

  function handleSave() {
    const error = editor.saveDraft();
    if (error === 'nameBlank' || error === 'nameTooLong') form.current?.revealField('name');
    else if (error === 'noteTooLong') form.current?.revealField('note');
    else Keyboard.dismiss();
  }

  function askToDelete() {
    Keyboard.dismiss();
    setConfirmingDelete(true);
  }

  const actions = (
    <EditorActions
      isOutsideCoverage={errors.includes('outsideCoverage')}
      runningOperation={editor.runningOperation}
      failedOperation={editor.failedOperation}
      onSave={handleSave}
      onDelete={isNew ? undefined : askToDelete}
      style={hasActionsUnderMap ? styles.mapActions : styles.formActions}
    />
  );
  return (
    <Screen
      isFullWidth={isSideBySide}
      title={t(isNew ? 'points.editor.newTitle' : 'points.editor.editTitle')}
    >
      <View style={isSideBySide ? styles.row : styles.column}>
        {/* The map lies outside the scroll view, so that panning and scrolling do not compete. */}
        <View style={isSideBySide ? styles.sideMapPane : styles.topMapPane}>
          <PositionPicker draft={draft} onChange={({ lat, lon }) => updateDraft({ lat, lon })} />
          {hasActionsUnderMap && actions}
        </View>
        <View style={isSideBySide ? styles.sideFormPane : styles.bottomFormPane}>
          <PointForm
            ref={form}
            draft={draft}
            errors={errors}
            isNew={isNew}
            onChange={updateDraft}
          />
          {!hasActionsUnderMap && actions}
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
  bottomFormPane: { flexBasis: 330, maxHeight: 520, flexGrow: 2, flexShrink: 1 },
  sideMapPane: { flex: 1, paddingRight: spacing.lg, paddingBottom: spacing.md },
  sideFormPane: { width: sizes.sidePanelWidth },
  mapActions: { paddingTop: spacing.sm },
  formActions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
