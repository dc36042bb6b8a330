import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SocketContext } from '../api/socket';
import { useConnectedSocket } from '../api/useConnectedSocket';
import { cacheAppShell } from '../device/offlineShell';
import NotificationListener from '../notifications/NotificationListener';
import { UserContext } from '../stores/authStore';
import { layout } from '../styles/layout';
import styles from '../styles/navigationStyles';
import NavigationRoot from './NavigationRoot';
import { getBackgroundTasks, getLinkingConfig, getStackScreens } from './registry';
import RoleTabs from './RoleTabs';
import SideRail from './SideRail';

const SCREEN_CLOSING_ACTIONS = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

const Stack = createNativeStackNavigator();

function renderShell({ state, navigation, children }) {
  return (
    <View style={styles.shell}>
      <SideRail stackState={state} navigation={navigation} />
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </View>
  );
}

/** A save can finish after its screen has closed. Its navigation must not move another screen. */
function ignoreClosedScreens(router) {
  return {
    getStateForAction(state, action, options) {
      const isFromClosedScreen =
        action.source && !state.routes.some(({ key }) => key === action.source);
      if (isFromClosedScreen && SCREEN_CLOSING_ACTIONS.includes(action.type)) return state;
      return router.getStateForAction(state, action, options);
    },
  };
}

export default function SignedInApp({ services, token, user }) {
  const socket = useConnectedSocket(services, token);
  const notifier = useMemo(() => services.createNotifier(socket), [services, socket]);
  const linkingConfig = useMemo(() => getLinkingConfig(user.role), [user.role]);
  // Waits for sign-in, so that a first visit downloads only the sign-in screen.
  useEffect(cacheAppShell, []);

  return (
    <GestureHandlerRootView style={layout.fill}>
      <UserContext value={user}>
        <SocketContext value={socket}>
          <NavigationRoot key={user.role} linkingConfig={linkingConfig}>
            <Stack.Navigator
              layout={renderShell}
              UNSTABLE_router={ignoreClosedScreens}
              screenOptions={{ headerShown: false }}
            >
              <Stack.Screen name="Tabs" component={RoleTabs} />
              {getStackScreens(user.role).map(({ name, load, options }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  getComponent={() => load().default}
                  options={options}
                />
              ))}
            </Stack.Navigator>
            <NotificationListener notifier={notifier} />
            {getBackgroundTasks(user.role).map(({ name, Component }) => (
              <Component key={name} />
            ))}
          </NavigationRoot>
        </SocketContext>
      </UserContext>
    </GestureHandlerRootView>
  );
}
