import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { DetailHeader } from '../../../shared/components/DetailHeader';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import { formatLatLon } from '../../../shared/geo/coordinates';
import { getDistanceM } from '../../../shared/geo/measure';
import { formatDistance } from '../../../shared/geo/units';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { useCoarsePosition } from '../../position';
import { usePort } from '../hooks/usePort';
import { BerthCounts } from './BerthCounts';
import { FacilityGrid } from './FacilityGrid';
import { PortContacts } from './PortContacts';

const DISTANCE_REFRESH_M = 25;

interface PortDetailProps {
  portId: string;
}

/** Everything known about a port. The parent provides scrolling and margins. */
export function PortDetail({ portId }: PortDetailProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const port = usePort(portId);
  const position = useCoarsePosition(DISTANCE_REFRESH_M);

  if (!port) {
    return (
      <EmptyState
        icon={MARKER_STYLES.port.icon}
        title={t('ports.removed.title')}
        message={t('ports.removed.message')}
      />
    );
  }

  const distanceText =
    position &&
    t('common.distanceAway', { distance: formatDistance(getDistanceM(position, port)) });
  const subtitleParts = [port.municipality, t(`common.lakes.${port.lake}`), distanceText];
  const guestRules = selectText(language, port.guestRules, port.guestRulesEn);
  const notes = selectText(language, port.notes, port.notesEn);

  return (
    <View style={styles.detail}>
      <DetailHeader
        {...MARKER_STYLES.port}
        title={port.name}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
      />
      {port.isApproximate && (
        <View style={styles.badges}>
          <Badge
            tone="warning"
            icon="map-marker-question-outline"
            label={t('common.positionApproximate')}
          />
        </View>
      )}
      <BerthCounts port={port} />
      {guestRules !== undefined && (
        <Notice tone="safe" icon="pier" title={t('ports.guestRules')} message={guestRules} />
      )}
      <FacilityGrid confirmedFacilities={port.infrastructure} />
      {notes !== undefined && <Notice tone="neutral" message={notes} />}
      <PortContacts contactIds={port.contactIds} />
      <ListGroup>
        <ListRow title={t('ports.operator')} description={port.operator ?? t('common.notKnown')} />
        <ListRow title={t('ports.coordinates')} description={formatLatLon(port)} />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        {port.sourceYear === undefined
          ? t('ports.sourceUndated')
          : t('ports.sourceYear', { year: port.sourceYear })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.md },
  badges: { flexDirection: 'row' },
});
