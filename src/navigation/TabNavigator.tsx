import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LakeConditionsScreen } from '../features/gauges';
import { MapScreen } from '../features/map';
import { MoreScreen } from '../features/menu';
import { PortsScreen } from '../features/ports';
import { StationsScreen } from '../features/ships';
import { Icon, type IconName } from '../shared/components/Icon';
import { useTheme } from '../shared/design/theme';
import { fontFamilies, typography } from '../shared/design/tokens';
import type { TabParams } from '../shared/navigation/routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...typography.caption,
          fontFamily: fontFamilies.semiBold,
          fontWeight: '400',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('common.tabs.map'), 'map-outline')}
      />
      <Tab.Screen
        name="Ports"
        component={PortsScreen}
        options={createTabOptions(t('common.tabs.ports'), 'sail-boat')}
      />
      <Tab.Screen
        name="Ships"
        component={StationsScreen}
        options={createTabOptions(t('common.tabs.ships'), 'ferry')}
      />
      <Tab.Screen
        name="Lake"
        component={LakeConditionsScreen}
        options={createTabOptions(t('common.tabs.lake'), 'waves')}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(t('common.tabs.more'), 'dots-horizontal')}
      />
    </Tab.Navigator>
  );
}
