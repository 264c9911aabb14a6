import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InsightsScreen } from '../pages/insights/InsightsScreen';
import { JournalScreen } from '../pages/journal/JournalScreen';
import { LibraryScreen } from '../pages/library/LibraryScreen';
import { ProfileScreen } from '../pages/profile/ProfileScreen';
import { TodayScreen } from '../pages/today/TodayScreen';
import { CoachButton } from './CoachButton';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function renderWithCoachButton({ route, children }) {
  return (
    <>
      {children}
      <CoachButton origin={route.name} />
    </>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Group screenLayout={renderWithCoachButton}>
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Journal" component={JournalScreen} />
        <Tab.Screen name="Insights" component={InsightsScreen} />
      </Tab.Group>
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
