import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { AppText } from '../../../shared/components/AppText';
import { useTheme } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { countCodePoints } from '../services/pointText';

interface CountedTextFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'multiline' | 'onBlur' | 'onChangeText' | 'onFocus' | 'placeholder'
> {
  label: string;
  value: string;
  /** In code points. Longer text is marked and never cut, so that a paste loses nothing. */
  maxLength: number;
  error: string | null;
}

export function CountedTextField({
  label,
  value,
  maxLength,
  error,
  ...inputProps
}: CountedTextFieldProps) {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  const length = countCodePoints(value);

  useEffect(() => {
    if (error !== null) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant="caption"
          color={length > maxLength ? 'danger' : 'textSecondary'}
          isTabular
          aria-label={t('points.editor.characterCount', { length, maxLength })}
        >
          {`${length} / ${maxLength}`}
        </AppText>
      </View>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={value}
        error={error !== null}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isNight ? 'dark' : 'light'}
        style={{ backgroundColor: colors.surface }}
        contentStyle={inputProps.multiline && styles.multilineInput}
        {...inputProps}
      />
      {error !== null && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  multilineInput: {
    minHeight: 104,
    maxHeight: 160,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
