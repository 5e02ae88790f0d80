import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../shared/components/ChipRow';
import { FilterChip } from '../../../shared/components/FilterChip';
import { SearchField } from '../../../shared/components/SearchField';
import { spacing } from '../../../shared/design/tokens';
import type { StationFilter } from '../services/stationList';

/** No passenger ship calls on the Linth Canal. */
const LAKES = ['zurich', 'walen'] as const;

interface StationFilterBarProps {
  filter: StationFilter;
  onChange: (filter: StationFilter) => void;
}

export function StationFilterBar({ filter, onChange }: StationFilterBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('ships.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <FilterChip
          icon="clock-outline"
          label={t('ships.runningToday')}
          isSelected={filter.isRunningToday}
          onPress={() => onChange({ ...filter, isRunningToday: !filter.isRunningToday })}
        />
        {LAKES.map((lake) => (
          <FilterChip
            key={lake}
            label={t(`common.lakes.${lake}`)}
            isSelected={filter.lake === lake}
            onPress={() => onChange({ ...filter, lake: filter.lake === lake ? null : lake })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
});
