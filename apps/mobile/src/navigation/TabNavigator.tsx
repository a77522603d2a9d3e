import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrostedBackground } from '../components/FrostedBackground';
import { Icon, type IconDefinition } from '../components/Icon';
import { MapScreen } from '../screens/Map/MapScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { typography, useTheme } from '../theme';
import { ListsNavigator } from './ListsNavigator';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

function buildTabOptions(title: string, icon: IconDefinition): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={21} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

/** The bar floats over its screens, which keep clear of it with useBottomTabBarHeight. */
export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarBackground: () => <FrostedBackground />,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
      }}
    >
      <Tab.Screen
        name="MapTab"
        component={MapScreen}
        options={buildTabOptions(t('tabs.map'), faMapLocationDot)}
      />
      <Tab.Screen
        name="ListsTab"
        component={ListsNavigator}
        options={buildTabOptions(t('tabs.lists'), faBookmark)}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={buildTabOptions(t('tabs.settings'), faGear)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', elevation: 0 },
  label: { ...typography.tabLabel, fontWeight: 'normal' },
});
