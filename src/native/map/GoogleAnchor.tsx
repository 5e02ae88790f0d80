import { useTranslation } from 'react-i18next';
import type { MapCircle } from '../../shared/map/mapTypes';
import { GoogleCircle } from './GoogleCircle';
import { ImageMarker } from './ImageMarker';
import { useMarkerImages } from './useMarkerImages';
import { MARKER_Z_INDICES } from './zIndices';

interface GoogleAnchorProps {
  circle: MapCircle;
}

export function GoogleAnchor({ circle }: GoogleAnchorProps) {
  const { t } = useTranslation();
  const images = useMarkerImages();
  return (
    <>
      <GoogleCircle {...circle} variant="anchor" />
      <ImageMarker
        identifier="anchor"
        title={t('chart.anchor')}
        position={circle.center}
        assetId={images.anchor}
        zIndex={MARKER_Z_INDICES.anchor}
        tappable={false}
      />
    </>
  );
}
