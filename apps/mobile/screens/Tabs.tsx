import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/crash/CrashBoundary';
import { Icon, type IconName } from '../components/ui/Icon';
import { t } from '../constants/language';
import { colors, fontSize } from '../constants/theme';
import { navigationRef, type TabName, type TabParams } from '../context/navigation';
import { useTabBarHeight } from '../hooks/ui/useTabBarHeight';
import { TripsScreen } from './TripsScreen';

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

/** The tab bar and the Trips screen. On the Map tab it shrinks to its bar, and uncovers the map that lies below. */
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
        layout={({ state, children }) => (
          <View style={state.routes[state.index].name === 'Map' ? { height } : styles.wholeScreen}>{children}</View>
        )}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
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
        <Tab.Screen name="Trips" component={TripsScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ wholeScreen: { flex: 1 } });
