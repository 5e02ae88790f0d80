import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Notice } from '../../../shared/components/Notice';
import type { Tone } from '../../../shared/design/colors';
import { spacing } from '../../../shared/design/tokens';
import {
  REMARK_KINDS,
  type ImportReport,
  type Remark,
  type RemarkKind,
} from '../services/gpx/importReport';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../services/pointSchema';

const MAX_LISTED_NAME_COUNT = 5;

const REMARK_STYLES: Record<RemarkKind, { icon: IconName; tone: Tone }> = {
  duplicate: { icon: 'check-all', tone: 'safe' },
  conflict: { icon: 'compare-horizontal', tone: 'warning' },
  outsideCoverage: { icon: 'map-marker-off-outline', tone: 'warning' },
  invalidPosition: { icon: 'map-marker-question-outline', tone: 'warning' },
  damaged: { icon: 'file-alert-outline', tone: 'warning' },
  nameShortened: { icon: 'content-cut', tone: 'neutral' },
  noteShortened: { icon: 'content-cut', tone: 'neutral' },
  nameMissing: { icon: 'form-textbox', tone: 'neutral' },
};

interface ImportRemarksProps {
  report: ImportReport;
}

/** What an import skipped or changed, and why. */
export function ImportRemarks({ report }: ImportRemarksProps) {
  const { t } = useTranslation();

  function listNames(remarks: Remark[]): string {
    const names = remarks
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(({ name, waypointNumber }) => name || t('points.transfer.unnamed', { waypointNumber }));
    const count = remarks.length - names.length;
    return count > 0
      ? `${names.join(', ')} ${t('points.transfer.more', { count })}`
      : names.join(', ');
  }

  return (
    <>
      {report.unsavedCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('points.transfer.unsaved', { count: report.unsavedCount })}
        />
      )}
      {REMARK_KINDS.map((kind) => {
        const remarks = report.remarks.filter((remark) => remark.kind === kind);
        if (remarks.length === 0) return null;
        const reason = t(`points.transfer.remarks.${kind}`, {
          maxNameLength: MAX_NAME_LENGTH,
          maxNoteLength: MAX_NOTE_LENGTH,
        });
        return (
          <RemarkRow
            key={kind}
            {...REMARK_STYLES[kind]}
            title={`${reason}\u00a0(${remarks.length})`}
            detail={listNames(remarks)}
          />
        );
      })}
      {report.routeAndTrackCount > 0 && (
        <RemarkRow
          icon="map-marker-path"
          tone="neutral"
          title={`${t('points.transfer.routesTitle')}\u00a0(${report.routeAndTrackCount})`}
          detail={t('points.transfer.routesDetail')}
        />
      )}
    </>
  );
}

interface RemarkRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function RemarkRow({ icon, tone, title, detail }: RemarkRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
