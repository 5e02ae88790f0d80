import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { MAX_RELIABLE_ACCURACY_M } from '../../position/core';
import { useLatestFix } from '../hooks/useLatestFix';
import { MAX_RADIUS_M, MIN_RADIUS_M, RADIUS_STEP_M } from '../services/anchorWatch';
import { isRadiusTooSmall } from '../services/armingRules';
import { ValueSlider } from './ValueSlider';

const RADIUS_RANGE_M = { min: MIN_RADIUS_M, max: MAX_RADIUS_M, step: RADIUS_STEP_M };

interface RadiusControlProps {
  radiusM: number;
  onPreview: (radiusM: number) => void;
  onCommit: (radiusM: number) => void;
}

export function RadiusControl({ radiusM, onPreview, onCommit }: RadiusControlProps) {
  const { t } = useTranslation();
  const { accuracyM } = useLatestFix();
  // An unusable fix has its own notice, and no radius would help.
  const isUsable = accuracyM !== null && accuracyM <= MAX_RELIABLE_ACCURACY_M;
  return (
    <>
      <ValueSlider
        label={t('anchor.radius')}
        value={radiusM}
        valueText={`${radiusM} m`}
        range={RADIUS_RANGE_M}
        onPreview={onPreview}
        onCommit={onCommit}
      />
      {isUsable && isRadiusTooSmall(radiusM, accuracyM) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('anchor.hints.smallRadius', { accuracy: Math.ceil(accuracyM) })}
        />
      )}
    </>
  );
}
