import { useTranslation } from 'react-i18next';
import { useTheme } from '../../shared/design/theme';
import type { MapVessel } from '../../shared/map/mapTypes';
import { GoogleCircle } from './GoogleCircle';
import { ImageMarker } from './ImageMarker';
import { useMarkerImages } from './useMarkerImages';
import { MARKER_Z_INDICES } from './zIndices';

/** The cone's image ends at the vessel, because Android takes taps on all of a marker's bitmap. */
const CONE_ANCHOR = { x: 0.5, y: 1 };

interface GoogleVesselProps {
  vessel: MapVessel;
}

/** The position dot with its accuracy circle and heading cone. */
export function GoogleVessel({ vessel }: GoogleVesselProps) {
  const { position, accuracyM, courseDeg, isStale } = vessel;
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const images = useMarkerImages();
  return (
    <>
      <GoogleCircle
        center={position}
        radiusM={accuracyM}
        color={isStale ? chartColors.staleVessel : chartColors.vessel}
        variant="accuracy"
      />
      {courseDeg !== null && (
        <ImageMarker
          identifier="headingCone"
          position={position}
          assetId={images.headingCone}
          anchor={CONE_ANCHOR}
          rotation={courseDeg}
          zIndex={MARKER_Z_INDICES.headingCone}
          tappable={false}
          flat
        />
      )}
      <ImageMarker
        identifier="vessel"
        title={t(isStale ? 'chart.staleVessel' : 'chart.vessel')}
        position={position}
        assetId={isStale ? images.staleVessel : images.vessel}
        zIndex={MARKER_Z_INDICES.vessel}
        tappable={false}
      />
    </>
  );
}
