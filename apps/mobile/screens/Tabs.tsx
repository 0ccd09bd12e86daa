import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/crash/CrashBoundary';
import { Icon, type IconName } from '../components/ui/Icon';
import { colors, fontSize } from '../constants/theme';
import { MapScreen } from './MapScreen';
import { navigationRef, type TabParams } from '../context/navigation';
import { TripsScreen } from './TripsScreen';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = { Map: 'map-outline', Trips: 'list-outline' };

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

const TAB_BAR_HEIGHT = 56;

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        // Android rebuilds a detached Google map on return, and loses the camera's move to the trip just picked.
        detachInactiveScreens={false}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: route.name,
          tabBarInactiveTintColor: colors.secondary,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: fontSize.caption, lineHeight: 14 },
          tabBarIcon: ({ color }) => <Icon name={ICONS[route.name]} color={color} />,
        })}
      >
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Trips" component={TripsScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
