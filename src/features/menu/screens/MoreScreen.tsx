import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow, type ListRowProps } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

interface MenuEntry extends Pick<ListRowProps, 'icon' | 'tone'> {
  route:
    | 'MyPoints'
    | 'AnchorGuard'
    | 'Emergency'
    | 'Info'
    | 'Contacts'
    | 'Settings'
    | 'Privacy'
    | 'About';
}

const MENU_GROUPS: { id: 'onBoard' | 'guide' | 'app'; entries: MenuEntry[] }[] = [
  {
    id: 'onBoard',
    entries: [
      { route: 'MyPoints', icon: 'map-marker-star-outline', tone: 'point' },
      { route: 'AnchorGuard', icon: 'anchor', tone: 'primary' },
      { route: 'Emergency', icon: 'lifebuoy', tone: 'danger' },
    ],
  },
  {
    id: 'guide',
    entries: [
      { route: 'Info', icon: 'book-open-page-variant-outline', tone: 'warning' },
      { route: 'Contacts', icon: 'phone-outline', tone: 'ship' },
    ],
  },
  {
    id: 'app',
    entries: [
      { route: 'Settings', icon: 'cog-outline', tone: 'neutral' },
      { route: 'Privacy', icon: 'shield-lock-outline', tone: 'neutral' },
      { route: 'About', icon: 'information-outline', tone: 'neutral' },
    ],
  },
];

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isTab title={t('common.tabs.more')}>
      <ScrollContent>
        {MENU_GROUPS.map(({ id, entries }) => (
          <ListGroup key={id} title={t(`menu.groups.${id}`)}>
            {entries.map(({ route, icon, tone }) => (
              <ListRow
                key={route}
                icon={icon}
                tone={tone}
                title={t(`menu.entries.${route}.title`)}
                description={t(`menu.entries.${route}.description`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
