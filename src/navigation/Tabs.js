import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AlertsScreen } from '../screens/AlertsScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { NearbyScreen } from '../screens/NearbyScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { withinBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={withinBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}
