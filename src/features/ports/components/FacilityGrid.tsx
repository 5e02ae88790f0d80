import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import { FACILITIES, type Facility } from '../../content/core';
import { REQUIREMENT_ICONS } from './requirementIcons';

interface FacilityGridProps {
  confirmedFacilities: readonly Facility[];
}

/** A tile per confirmed facility, then the others, which are unconfirmed and not absent. */
export function FacilityGrid({ confirmedFacilities }: FacilityGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unconfirmedFacilities = FACILITIES.filter(
    (facility) => !confirmedFacilities.includes(facility),
  );
  return (
    <View style={styles.section}>
      <SectionTitle>{t('ports.facilities')}</SectionTitle>
      {confirmedFacilities.length > 0 && (
        <View style={styles.grid}>
          {confirmedFacilities.map((facility) => (
            <View key={facility} style={styles.tile}>
              <Icon name={REQUIREMENT_ICONS[facility]} color="primary" />
              <AppText variant="label" color="primary" isCentered>
                {t(`ports.requirements.${facility}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {unconfirmedFacilities.length > 0 && (
        <View style={styles.unconfirmedBox}>
          <AppText variant="detail">{t('ports.unconfirmedFacilities')}</AppText>
          <View style={styles.unconfirmedList}>
            {unconfirmedFacilities.map((facility) => (
              <View key={facility} style={styles.unconfirmedFacility}>
                <Icon name={REQUIREMENT_ICONS[facility]} size={16} color="textSecondary" />
                <AppText variant="detail" color="textSecondary">
                  {t(`ports.requirements.${facility}`)}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
  unconfirmedBox: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  unconfirmedList: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  unconfirmedFacility: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
