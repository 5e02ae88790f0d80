import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { Notice } from '../../../shared/components/Notice';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { PointDetail } from '../../points';
import { PortDetail } from '../../ports';
import { StationSummary } from '../../ships';
import { ZoneDetail } from '../../zones';
import type { Selection } from '../services/selection';
import { LayerSettings } from './LayerSettings';

interface SelectionContentProps {
  selection: Selection;
}

export function SelectionContent({ selection }: SelectionContentProps) {
  const { t } = useTranslation();
  switch (selection.kind) {
    case 'layers':
      return <LayerSettings />;
    case 'spot':
      return <ZoneDetail position={selection.position} />;
    case 'port':
      return <PortDetail portId={selection.id} />;
    case 'station':
      return <StationSummary stationId={selection.id} />;
    case 'point':
      return <PointDetail pointId={selection.id} />;
    case 'shoal':
      return (
        <>
          <DetailHeader
            {...MARKER_STYLES.shoal}
            title={selection.id}
            subtitle={t('map.shoal.subtitle')}
          />
          <Notice tone="warning" message={t('map.shoal.message')} />
        </>
      );
  }
}
