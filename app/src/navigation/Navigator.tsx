import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { nanoid } from '@reduxjs/toolkit';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useUser } from '@/hooks';
import { direction, t } from '@/i18n';
import { useAppSelector } from '@/store';
import { navigationTheme } from '@/theme';
import { navigationRef } from './go';
import { linking } from './linking';
import { menuFor } from './menus';
import type { ScreenTable } from './params';
import { onboardingScreens, signedInScreens, signedOutScreens } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function entriesOf(table: ScreenTable): [string, ComponentType][] {
  return Object.entries(table) as [string, ComponentType][];
}

/** Starts a tab afresh when it is opened with params, and keeps hidden tabs from the keyboard. */
function TabScene({ params, children }: { params?: object; children: ReactElement }): ReactElement {
  const visit = useMemo(() => params && nanoid(), [params]);
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View key={visit} style={[styles.scene, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

function Tabs(): ReactElement {
  const menu = menuFor(useUser());
  const components = new Map(entriesOf(signedInScreens));
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene params={route.params}>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} menu={menu} />}
    >
      {menu.tabs.map((name) => (
        <Tab.Screen key={name} name={name} component={components.get(name) as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

function useStackScreens(): [string, ComponentType][] {
  const user = useAppSelector(({ session }) => session.user);
  if (!user) return entriesOf(signedOutScreens);
  if (user.role === 'newcomer') return entriesOf(onboardingScreens);
  const tabs: string[] = menuFor(user).tabs;
  return entriesOf({ Tabs, ...signedInScreens }).filter(([name]) => !tabs.includes(name));
}

export function Navigator(): ReactElement {
  const screens = useStackScreens();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      linking={linking}
      onReady={SplashScreen.hide}
      documentTitle={{ formatter: () => t('common.productName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as object,
});
