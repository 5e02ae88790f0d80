import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Notice } from '../../../shared/components/Notice';
import type { LatLon } from '../../../shared/geo/coordinates';
import { getBearingDeg, getDestination, getDistanceM } from '../../../shared/geo/measure';
import { useAnchorStoreApi } from '../hooks/useAnchorStore';
import { getDropPoint } from '../services/anchorWatch';
import { getSufficientRadiusM } from '../services/armingRules';
import { ButtonRow } from './ButtonRow';
import { PlotLayout } from './PlotLayout';
import { SwingPlot } from './SwingPlot';
import { ValueSlider } from './ValueSlider';

const DISTANCE_RANGE_M = { min: 0, max: 180, step: 1 };
const BEARING_RANGE_DEG = { min: 0, max: 360, step: 5 };

/** Where the anchor lies, seen from the boat. */
interface Offset {
  distanceM: number;
  bearingDeg: number;
}

function getOffset(boat: LatLon, anchor: LatLon): Offset {
  return {
    distanceM: Math.min(DISTANCE_RANGE_M.max, Math.round(getDistanceM(boat, anchor))),
    bearingDeg: Math.round(getBearingDeg(boat, anchor)),
  };
}

interface MoveAnchorEditorProps {
  onClose: () => void;
}

/** Edits a draft of the drop point. The watch goes on with its old circle until the user saves. */
export function MoveAnchorEditor({ onClose }: MoveAnchorEditorProps) {
  const { t } = useTranslation();
  const store = useAnchorStoreApi();
  // The boat is held still, so that the anchor does not move under the finger.
  const [watch] = useState(store.getState().watch);
  const boat = watch.lastFix;
  const [offset, setOffset] = useState(() => getOffset(boat, getDropPoint(watch)));
  // For the same reason the scale stays as it was when a drag began.
  const [dragRangeM, setDragRangeM] = useState<number | null>(null);

  const anchor = getDestination(boat, offset.distanceM, offset.bearingDeg);
  const radiusM = getSufficientRadiusM(watch.radiusM, offset.distanceM, boat.accuracyM);
  const rangeM = dragRangeM ?? offset.distanceM + radiusM;
  const setDistance = (distanceM: number) => setOffset({ ...offset, distanceM });
  const setBearing = (bearingDeg: number) => setOffset({ ...offset, bearingDeg });

  function dragAnchor(position: LatLon) {
    setDragRangeM(rangeM);
    setOffset(getOffset(boat, position));
  }

  function saveAnchor() {
    void store.getState().changeCircle(anchor, radiusM);
    onClose();
  }

  return (
    <PlotLayout
      renderPlot={(size) => (
        <SwingPlot
          size={size}
          center={boat}
          rangeM={rangeM}
          anchor={anchor}
          radiusM={radiusM}
          boat={boat}
          tone="primary"
          label={t('anchor.move.hint')}
          drag={{ onMove: dragAnchor, onEnd: () => setDragRangeM(null) }}
        />
      )}
      footer={
        <ButtonRow
          buttons={[
            { label: t('common.cancel'), onPress: onClose },
            { label: t('anchor.move.save'), variant: 'filled', onPress: saveAnchor },
          ]}
        />
      }
    >
      {radiusM > watch.radiusM ? (
        <Notice message={t('anchor.move.radiusGrows', { radius: radiusM })} />
      ) : (
        <Notice icon="gesture-tap-hold" tone="neutral" message={t('anchor.move.hint')} />
      )}
      <ValueSlider
        label={t('anchor.move.distance')}
        value={offset.distanceM}
        valueText={`${offset.distanceM} m`}
        range={DISTANCE_RANGE_M}
        onPreview={setDistance}
        onCommit={setDistance}
      />
      <ValueSlider
        label={t('anchor.move.bearing')}
        value={offset.bearingDeg}
        valueText={`${offset.bearingDeg}°`}
        range={BEARING_RANGE_DEG}
        onPreview={setBearing}
        onCommit={setBearing}
      />
      <AppText variant="detail" color="textSecondary" isCentered>
        {t('anchor.move.stillWatching')}
      </AppText>
    </PlotLayout>
  );
}
