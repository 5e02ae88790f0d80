import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { contentStyles } from '../../../shared/components/ScrollContent';
import { SplitView } from '../../../shared/components/SplitView';
import { spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { PortCard } from '../components/PortCard';
import { PortFilterBar } from '../components/PortFilterBar';
import { PortPane } from '../components/PortPane';
import { usePortSections } from '../hooks/usePortSections';
import { EMPTY_PORT_FILTER } from '../services/portFilter';

export function PortsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const [filter, setFilter] = useState(EMPTY_PORT_FILTER);
  const [selectedPortId, setSelectedPortId] = useState<string | null>(null);
  const { confirmed, unknown } = usePortSections(filter);

  const matches = [...confirmed, ...unknown];
  const shownPort = (matches.find(({ item }) => item.id === selectedPortId) ?? matches[0])?.item;
  const confirmedTitle = t(
    filter.requirements.length > 0 ? 'ports.sections.confirmed' : 'ports.sections.all',
    { count: confirmed.length },
  );
  const sections = [
    { key: 'confirmed', title: confirmedTitle, hint: null, data: confirmed },
    {
      key: 'unknown',
      title: t('ports.sections.unknown', { count: unknown.length }),
      hint: t(confirmed.length > 0 ? 'ports.unknownHint' : 'ports.noneConfirmedHint'),
      data: unknown,
    },
  ].filter(({ data }) => data.length > 0);

  const selectPort = useCallback(
    (portId: string) => {
      if (isWideLayout) setSelectedPortId(portId);
      else navigation.navigate('PortDetail', { portId });
    },
    [isWideLayout, navigation],
  );

  const list = (
    <SectionList
      sections={sections}
      keyExtractor={({ item }) => item.id}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentStyles.container, styles.list]}
      ListHeaderComponent={<PortFilterBar filter={filter} onChange={setFilter} />}
      ListEmptyComponent={
        <EmptyState
          icon="magnify-close"
          title={t('ports.empty.title')}
          message={t('ports.empty.message')}
          action={{ label: t('ports.empty.action'), onPress: () => setFilter(EMPTY_PORT_FILTER) }}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <AppText role="heading" variant="label" color="textSecondary">
            {section.title}
          </AppText>
          {section.hint !== null && (
            <AppText variant="detail" color="textSecondary">
              {section.hint}
            </AppText>
          )}
        </View>
      )}
      renderItem={({ item: { item: port, distanceM } }) => (
        <View style={styles.cell}>
          <PortCard
            port={port}
            distanceM={distanceM}
            isSelected={isWideLayout && port === shownPort}
            onSelect={selectPort}
          />
        </View>
      )}
    />
  );

  return (
    <Screen isTab isFullWidth title={t('common.tabs.ports')}>
      <SplitView list={list} detail={shownPort && <PortPane portId={shownPort.id} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A virtualised list measures its cells without a container's gap, so each cell pads itself.
  list: { gap: 0 },
  cell: { paddingBottom: spacing.sm },
  sectionHeader: { gap: 2, paddingVertical: spacing.sm },
});
