import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { renderScreenBoundary } from '../components/account/CrashBoundary';
import { useColors } from '../constants/theme';
import { useServices } from '../device/ServicesContext';
import { useSessionEnd } from '../store/SessionProvider';
import { createLinkingOptions } from './linking';
import { listEffects, listRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const styles = StyleSheet.create({ fill: { flex: 1 } });

// Without `flex: 1` a web card grows with its content, and FlashList mounts every row.
const STACK_OPTIONS = { headerShown: false, cardStyle: styles.fill };

/** The next person to sign in starts on Home, not on the previous person's page. */
function resetAddressBar() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}

export function RoleNavigator({ role }) {
  const { serverUrl } = useServices();
  const colors = useColors();
  const [isReady, setIsReady] = useState(false);
  const { tabRoutes, stackRoutes } = useMemo(() => listRoutes(role), [role]);
  const linking = useMemo(
    () => createLinkingOptions(serverUrl, { tabRoutes, stackRoutes }),
    [serverUrl, tabRoutes, stackRoutes],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  useSessionEnd(resetAddressBar);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <NavigationContainer linking={linking} theme={theme} onReady={() => setIsReady(true)}>
        <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs">
            {() => (
              <Tabs.Navigator
                backBehavior="history"
                screenLayout={renderScreenBoundary}
                screenOptions={{ headerShown: false }}
                tabBar={(props) => (
                  <TabBar {...props} routes={tabRoutes} hasCheckButton={role === 'worker'} />
                )}
              >
                {tabRoutes.map(({ name, component }) => (
                  <Tabs.Screen key={name} name={name} component={component} />
                ))}
              </Tabs.Navigator>
            )}
          </Stack.Screen>
          {stackRoutes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {/* A link that an effect opens before the navigator is ready would be dropped. */}
        {isReady && listEffects(role).map(({ name, component: Effect }) => <Effect key={name} />)}
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}
