import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../components/ui/Icon';
import { t } from '../constants/language';
import { colors, fontSize } from '../constants/theme';
import { navigationRef, type TabName, type TabParams } from '../context/navigation';
import { useTabBarHeight } from '../hooks/ui/useTabBarHeight';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<TabName, IconName> = { Map: 'map-outline', Trips: 'list-outline' };

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.text,
    background: colors.map,
    card: colors.sheet,
    border: colors.hairline,
  },
};

/** The tab bar. Its screens are layers of `Home`, since the navigator would hide and reorder them. */
export function Tabs({ onChange }: { onChange(tab: TabName): void }): ReactElement {
  const height = useTabBarHeight();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={state => state && onChange(state.routes[state.index].name as TabName)}
    >
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`shell.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`shell.tabs.${route.name}`),
          tabBarInactiveTintColor: colors.secondary,
          tabBarStyle: { height },
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: fontSize.caption, lineHeight: 14 },
          tabBarIcon: ({ color }) => <Icon name={ICONS[route.name]} color={color} />,
        })}
      >
        <Tab.Screen name="Map">{() => null}</Tab.Screen>
        <Tab.Screen name="Trips">{() => null}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>
  );
}
