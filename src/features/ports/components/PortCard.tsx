import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { ListCard } from '../../../shared/components/ListCard';
import { spacing } from '../../../shared/design/tokens';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import type { Port } from '../../content/core';
import { getAvailability } from '../services/portFilter';
import { REQUIREMENT_ICONS } from './requirementIcons';

interface PortCardProps {
  port: Port;
  distanceM: number | null;
  isSelected: boolean;
  onSelect: (portId: string) => void;
}

export const PortCard = memo(function PortCard({
  port,
  distanceM,
  isSelected,
  onSelect,
}: PortCardProps) {
  const { t } = useTranslation();
  const hasGuestBerths = getAvailability(port, 'guestBerths') === 'confirmed';
  return (
    <ListCard
      {...MARKER_STYLES.port}
      title={port.name}
      subtitle={port.municipality ?? t(`common.lakes.${port.lake}`)}
      distanceM={distanceM}
      isSelected={isSelected}
      onPress={() => onSelect(port.id)}
    >
      {(hasGuestBerths || port.infrastructure.length > 0) && (
        <View style={styles.features}>
          {hasGuestBerths && (
            <Badge tone="safe" label={t(`ports.guestAccess.${port.guestAccess ?? 'public'}`)} />
          )}
          {port.infrastructure.map((facility) => (
            <View key={facility} role="img" aria-label={t(`ports.requirements.${facility}`)}>
              <Icon name={REQUIREMENT_ICONS[facility]} size={18} color="primary" />
            </View>
          ))}
        </View>
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  features: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
