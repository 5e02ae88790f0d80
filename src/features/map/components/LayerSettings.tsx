import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { spacing } from '../../../shared/design/tokens';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { useServices } from '../../../shared/services/ServicesContext';
import { SportPicker, useSetting, useUpdateSettings } from '../../settings';
import type { MapLayer } from '../../settings/core';
import { ZoneSwatch } from '../../zones';

const ZONE_LAYERS = ['speedShore', 'exclusion', 'sportBan'] as const;

const PLACE_LAYERS = [
  { layer: 'ports', markerKind: 'port' },
  { layer: 'stations', markerKind: 'station' },
  { layer: 'points', markerKind: 'other' },
] as const;

/** The layer switches, which double as the legend, and the choice of base map. */
export function LayerSettings() {
  const { t } = useTranslation();
  const { ProviderMap } = useServices();
  const hiddenLayers = useSetting('hiddenLayers');
  const baseMap = useSetting('baseMap');
  const updateSettings = useUpdateSettings();

  function getSwitchProps(layer: MapLayer) {
    const otherLayers = hiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer);
    return {
      isOn: !hiddenLayers.includes(layer),
      onChange: (isOn: boolean) =>
        void updateSettings({ hiddenLayers: isOn ? otherLayers : [...otherLayers, layer] }),
    };
  }

  return (
    <View style={styles.sections}>
      <AppText role="heading" variant="title">
        {t('map.controls.layers')}
      </AppText>
      <ListGroup>
        {ZONE_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            leading={<ZoneSwatch type={layer} />}
            title={t(`map.layers.${layer}.title`)}
            description={t(`map.layers.${layer}.description`)}
            {...getSwitchProps(layer)}
          />
        ))}
        <SportPicker />
      </ListGroup>
      <Notice message={t('map.layers.hint')} />
      <ListGroup title={t('map.layers.places')}>
        {PLACE_LAYERS.map(({ layer, markerKind }) => (
          <SwitchRow
            key={layer}
            title={t(`map.layers.${layer}`)}
            {...MARKER_STYLES[markerKind]}
            {...getSwitchProps(layer)}
          />
        ))}
        <ListRow
          title={t('map.layers.shoals')}
          description={t('map.layers.shoalsDescription')}
          {...MARKER_STYLES.shoal}
        />
      </ListGroup>
      {ProviderMap && (
        <>
          <SectionTitle>{t('map.layers.baseMap')}</SectionTitle>
          <SegmentedControl
            label={t('map.layers.baseMap')}
            options={[
              { value: 'google', label: t('map.layers.google') },
              { value: 'outline', label: t('map.layers.outline') },
            ]}
            value={baseMap}
            onChange={(value) => void updateSettings({ baseMap: value })}
          />
          <AppText variant="detail" color="textSecondary">
            {t('map.layers.baseMapHint')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
