import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '@/components/Icon';
import {useReopenAfterNavigation} from '@/hooks/useReopenAfterNavigation';
import {GateCodesScreen} from '@/screens/GateCodesScreen';
import {PropertyListScreen} from '@/screens/PropertyListScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {useTheme} from '@/theme/ThemeContext';

import type {TabParamList} from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(
  title: string,
  icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused}) => (
      <Icon
        icon={icon}
        size={24}
        color={focused ? 'primaryText' : 'foregroundSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const {palette} = useTheme();
  const {bottom} = useSafeAreaInsets();
  useReopenAfterNavigation();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.foregroundSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {fontSize: 12, lineHeight: 16},
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom, paddingTop: 2},
      }}>
      <Tab.Screen
        name="PropertyList"
        component={PropertyListScreen}
        options={buildTabOptions('Properties', Building2)}
      />
      <Tab.Screen
        name="GateCodes"
        component={GateCodesScreen}
        options={buildTabOptions('Gate codes', KeyRound)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}
