import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Button } from '../../shared/components/Button';
import { createStyleHook, useTheme } from '../../shared/design/theme';
import { radii, spacing } from '../../shared/design/tokens';
import { useLanguage } from '../../shared/i18n/useLanguage';
import type { DatePickerProps } from '../../shared/services/guideServices';
import { toCalendarDate, toPickerDate } from './pickerDate';

const LOCALES = { de: 'de-CH', en: 'en-GB' };

/** The inline calendar also reports a change of month or year, so only "Done" selects the date. */
export function IosDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, isNight } = useTheme();
  const styles = useStyles();
  const [pickerDate, setPickerDate] = useState(() => toPickerDate(initialDate));
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView style={styles.calendar}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={pickerDate}
            locale={LOCALES[language]}
            accentColor={colors.ship}
            themeVariant={isNight ? 'dark' : 'light'}
            onValueChange={(_event, newPickerDate) => setPickerDate(newPickerDate)}
          />
        </ScrollView>
        <View style={styles.actions}>
          <Button variant="text" tone="neutral" label={t('common.cancel')} onPress={onDismiss} />
          <Button
            tone="ship"
            label={t('common.done')}
            onPress={() => onSelect(toCalendarDate(pickerDate))}
          />
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    maxHeight: '95%',
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  calendar: { flexGrow: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
}));
