import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import NotificationBell from '../notifications/NotificationBell';
import { useUser } from '../stores/authStore';
import { getTabScreens } from './registry';
import TabBar from './TabBar';
import { TabContext } from './TabContext';

// Off by default on the web, where inactive tabs would otherwise stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();
const tabContextValue = { headerAction: <NotificationBell /> };

export default function RoleTabs() {
  const { role } = useUser();
  return (
    <TabContext value={tabContextValue}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {getTabScreens(role).map(({ name, load }) => (
          <Tab.Screen key={name} name={name} getComponent={() => load().default} />
        ))}
      </Tab.Navigator>
    </TabContext>
  );
}
