import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../shared/components/ChipRow';
import { FilterChip } from '../../../shared/components/FilterChip';
import { SearchField } from '../../../shared/components/SearchField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/design/tokens';
import { lakeSchema } from '../../../shared/map/shorelineSchema';
import { useContentStore } from '../../content';
import { FACILITIES } from '../../content/core';
import type { PortFilter, Requirement } from '../services/portFilter';
import { REQUIREMENT_ICONS } from './requirementIcons';

const REQUIREMENTS: readonly Requirement[] = ['guestBerths', ...FACILITIES];

interface PortFilterBarProps {
  filter: PortFilter;
  onChange: (filter: PortFilter) => void;
}

export function PortFilterBar({ filter, onChange }: PortFilterBarProps) {
  const { t } = useTranslation();
  const ports = useContentStore((state) => state.bundle.ports);
  const lakeOptions = lakeSchema.options
    .filter((lake) => ports.some((port) => port.lake === lake))
    .map((lake) => ({ value: lake, label: t(`common.lakes.${lake}`) }));

  function toggleRequirement(requirement: Requirement) {
    const requirements = filter.requirements.includes(requirement)
      ? filter.requirements.filter((selected) => selected !== requirement)
      : [...filter.requirements, requirement];
    onChange({ ...filter, requirements });
  }

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('ports.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <SegmentedControl
        label={t('ports.lake')}
        options={[{ value: 'all', label: t('ports.allLakes') }, ...lakeOptions]}
        value={filter.lake ?? 'all'}
        onChange={(lake) => onChange({ ...filter, lake: lake === 'all' ? null : lake })}
      />
      <ChipRow>
        {REQUIREMENTS.map((requirement) => (
          <FilterChip
            key={requirement}
            icon={REQUIREMENT_ICONS[requirement]}
            label={t(`ports.requirements.${requirement}`)}
            isSelected={filter.requirements.includes(requirement)}
            onPress={() => toggleRequirement(requirement)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
});
