import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { colours } from '../config/theme';
import { selectActiveItinerary, useGuidanceStore } from '../features/guidance/guidanceStore';
import { PushBridge } from '../features/push/PushBridge';
import { useSettings } from '../features/settings/settingsStore';
import { AboutScreen } from '../screens/AboutScreen';
import { AlertDetailScreen } from '../screens/AlertDetailScreen';
import { FirstLaunchScreen } from '../screens/FirstLaunchScreen';
import { GuidanceScreen } from '../screens/GuidanceScreen';
import { ItineraryScreen } from '../screens/ItineraryScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StopAlertsScreen } from '../screens/StopAlertsScreen';
import { StopBoardScreen } from '../screens/StopBoardScreen';
import { TrackingScreen } from '../screens/TrackingScreen';
import { TripStopsScreen } from '../screens/TripStopsScreen';
import { links } from './links';
import { withinBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.page, primary: colours.action },
};

const documentTitle = { formatter: () => 'Stopside' };

export function RootNavigator() {
  const navigation = useNavigationContainerRef();
  const [firstScreen] = useState(() =>
    useSettings.getState().firstLaunchDone ? 'Tabs' : 'FirstLaunch',
  );

  // A journey under way carries on after a restart, unless a link asked for another screen.
  function resumeGuidance() {
    const isOnTabs = navigation.getRootState().routes.length === 1;
    if (isOnTabs && selectActiveItinerary(useGuidanceStore.getState()))
      navigation.navigate('Guidance');
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={links}
      documentTitle={documentTitle}
      onReady={resumeGuidance}
    >
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenLayout={withinBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        <Stack.Screen name="StopBoard" component={StopBoardScreen} />
        <Stack.Screen name="StopAlerts" component={StopAlertsScreen} />
        <Stack.Screen name="Tracking" component={TrackingScreen} />
        <Stack.Screen name="TripStops" component={TripStopsScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
        <Stack.Screen name="Itinerary" component={ItineraryScreen} />
        <Stack.Screen
          name="Guidance"
          component={GuidanceScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <PushBridge />
    </NavigationContainer>
  );
}
