import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../components/ui/Icon';
import { colors, fontSize } from '../constants/theme';
import { MapScreen } from './MapScreen';
import { navigationRef, type TabParams } from './navigation';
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

export function Tabs(): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: route.name,
          tabBarInactiveTintColor: colors.secondary,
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
