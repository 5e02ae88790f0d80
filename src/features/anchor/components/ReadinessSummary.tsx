import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useHasSideColumn } from '../hooks/useHasSideColumn';
import { useReadiness } from '../hooks/useReadiness';
import { ReadinessList } from './ReadinessList';

/** From this window height on, the side column has room for the whole list. */
const MIN_FULL_LIST_HEIGHT = 760;

interface ReadinessSummaryProps {
  onOpen: () => void;
}

export function ReadinessSummary({ onOpen }: ReadinessSummaryProps) {
  const isTall = useWindowDimensions().height >= MIN_FULL_LIST_HEIGHT;
  return useHasSideColumn() && isTall ? <ReadinessList /> : <SummaryRow onOpen={onOpen} />;
}

function SummaryRow({ onOpen }: ReadinessSummaryProps) {
  const { t } = useTranslation();
  const names = useReadiness()
    .checks.filter(({ status }) => status === 'failed')
    .map(({ id }) => t(`anchor.readiness.checks.${id}.name`))
    .join(', ');
  return (
    <ListGroup>
      <ListRow
        icon={names ? 'alert-outline' : 'weather-night'}
        tone={names ? 'warning' : 'primary'}
        title={t('anchor.readiness.title')}
        description={
          names ? t('anchor.readiness.summaryFailed', { names }) : t('anchor.readiness.summary')
        }
        onPress={onOpen}
      />
    </ListGroup>
  );
}
