import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { EmergencyNumbers } from '../components/EmergencyNumbers';
import { PositionCard } from '../components/PositionCard';

const CALL_TOPICS = [
  { topic: 'where', icon: 'map-marker-outline' },
  { topic: 'what', icon: 'alert-outline' },
  { topic: 'who', icon: 'account-multiple-outline' },
] as const;

export function EmergencyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('contacts.emergency.title')}>
      <ScrollContent>
        <EmergencyNumbers />
        <PositionCard />
        <ListGroup title={t('contacts.emergency.topicsTitle')}>
          {CALL_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              tone="neutral"
              title={t(`contacts.emergency.topics.${topic}.title`)}
              description={t(`contacts.emergency.topics.${topic}.description`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
