import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { contentStyles } from '../../../shared/components/ScrollContent';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type DraftError,
  type PointDraft,
} from '../services/pointSchema';
import { CategoryPicker } from './CategoryPicker';
import { CountedTextField } from './CountedTextField';

type FieldName = 'name' | 'note';

export interface PointFormHandle {
  revealField: (field: FieldName) => void;
}

interface PointFormProps {
  ref: Ref<PointFormHandle>;
  draft: PointDraft;
  errors: readonly DraftError[];
  isNew: boolean;
  onChange: (changes: Partial<PointDraft>) => void;
}

export function PointForm({ ref, draft, errors, isNew, onChange }: PointFormProps) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const fieldOffsets = useRef({ name: 0, note: 0 });
  const focusedField = useRef<FieldName | null>(null);

  function revealField(field: FieldName) {
    scrollView.current?.scrollTo({ y: fieldOffsets.current[field] });
  }

  useImperativeHandle(ref, () => ({ revealField }));

  function revealFocusedField() {
    if (focusedField.current) revealField(focusedField.current);
  }

  function setFocusedField(field: FieldName | null) {
    focusedField.current = field;
    revealFocusedField();
  }

  const nameError = errors.find((error) => error === 'nameBlank' || error === 'nameTooLong');
  const noteError = errors.find((error) => error === 'noteTooLong');
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.container}
      // The keyboard shrinks this view only after the field has the focus.
      onLayout={revealFocusedField}
    >
      <CountedTextField
        label={t('points.editor.name')}
        placeholder={t('points.editor.namePlaceholder')}
        value={draft.name}
        maxLength={MAX_NAME_LENGTH}
        error={nameError ? t(`points.editor.errors.${nameError}`, { max: MAX_NAME_LENGTH }) : null}
        autoFocus={isNew}
        onChangeText={(name) => onChange({ name })}
        onFocus={() => setFocusedField('name')}
        onBlur={() => setFocusedField(null)}
      />
      <CategoryPicker value={draft.category} onChange={(category) => onChange({ category })} />
      <View onLayout={({ nativeEvent }) => (fieldOffsets.current.note = nativeEvent.layout.y)}>
        <CountedTextField
          label={t('points.note')}
          placeholder={t('points.editor.notePlaceholder')}
          value={draft.note}
          maxLength={MAX_NOTE_LENGTH}
          error={noteError ? t('points.editor.errors.noteTooLong', { max: MAX_NOTE_LENGTH }) : null}
          multiline
          onChangeText={(note) => onChange({ note })}
          onFocus={() => setFocusedField('note')}
          onBlur={() => setFocusedField(null)}
        />
      </View>
    </ScrollView>
  );
}
