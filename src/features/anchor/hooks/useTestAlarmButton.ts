import { useTranslation } from 'react-i18next';
import { useAnchorStore } from './useAnchorStore';

/** Returns the props of the "Test alarm" button. */
export function useTestAlarmButton() {
  const { t } = useTranslation();
  const setTestingAlarm = useAnchorStore((state) => state.setTestingAlarm);
  const isSilenced = useAnchorStore(({ watch }) => watch.state === 'silenced');
  return {
    label: t('anchor.testAlarm'),
    icon: 'volume-high',
    isDisabled: isSilenced,
    onPress: () => void setTestingAlarm(true),
  } as const;
}
