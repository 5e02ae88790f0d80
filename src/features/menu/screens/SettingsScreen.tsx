import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { OfflinePackSection } from '../../offline';
import { SportPicker, useSettingsStore } from '../../settings';
import { SPEED_UNITS, THEME_CHOICES } from '../../settings/core';
import { ChoiceRow } from '../components/ChoiceRow';
import { UserDataSection } from '../components/UserDataSection';

/** Each language is named in itself, so that it can be found from the other one. */
const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { settings, storageError, update } = useSettingsStore((state) => state);
  const saveAction = { label: t('common.save'), onPress: () => void update({}) };
  return (
    <Screen
      title={t('menu.entries.Settings.title')}
      footer={
        storageError && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            message={t(`menu.settings.errors.${storageError}`)}
            action={storageError === 'writeFailed' ? saveAction : undefined}
          />
        )
      }
    >
      <ScrollContent>
        <ListGroup title={t('menu.settings.onTheWater')}>
          <ChoiceRow
            label={t('menu.settings.speedUnit')}
            options={SPEED_UNITS.map((value) => ({
              value,
              label: t(`common.speedUnits.${value}`),
            }))}
            value={settings.speedUnit}
            onChange={(speedUnit) => void update({ speedUnit })}
          />
          <SwitchRow
            title={t('menu.settings.speedWarning')}
            description={t('menu.settings.speedWarningDescription')}
            isOn={settings.speedWarning}
            onChange={(speedWarning) => void update({ speedWarning })}
          />
          <SportPicker />
        </ListGroup>
        <OfflinePackSection />
        <ListGroup title={t('menu.settings.display')}>
          <ChoiceRow
            label={t('menu.settings.language')}
            options={LANGUAGE_OPTIONS}
            value={settings.language}
            onChange={(language) => void update({ language })}
          />
          <ChoiceRow
            label={t('menu.settings.theme')}
            options={THEME_CHOICES.map((value) => ({
              value,
              label: t(`menu.settings.themes.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => void update({ theme })}
          />
        </ListGroup>
        <UserDataSection />
      </ScrollContent>
    </Screen>
  );
}
