import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';

const DANGER_LEVELS = [
  { name: 'minimal', tone: 'safe', icon: 'check-circle-outline' },
  { name: 'moderate', tone: 'warning', icon: 'alert-outline' },
  { name: 'considerable', tone: 'danger', icon: 'alert' },
  { name: 'high', tone: 'danger', icon: 'alert' },
  { name: 'veryHigh', tone: 'danger', icon: 'alert' },
] as const;

interface DangerBadgeProps {
  /** BAFU's flood danger level, 1 to 5. */
  dangerLevel: number;
  isStale: boolean;
}

export function DangerBadge({ dangerLevel, isStale }: DangerBadgeProps) {
  const { t } = useTranslation();
  const level = DANGER_LEVELS[dangerLevel - 1];
  // An old all-clear says nothing about now. An old warning is still worth showing.
  if (!level || (isStale && level.tone === 'safe')) return null;
  return (
    <View style={styles.row}>
      <Badge
        tone={level.tone}
        icon={level.icon}
        label={t('gauges.danger.label', {
          level: dangerLevel,
          name: t(`gauges.danger.${level.name}`),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
