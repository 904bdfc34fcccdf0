import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { nanoid } from '@reduxjs/toolkit';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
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

const isWeb = Platform.OS === 'web';

/**
 * On the web, a covered screen is hidden but stays laid out, which this presentation allows.
 * Without a size, its list would lose its place and mount every row.
 */
const stackOptions = {
  headerShown: false,
  presentation: isWeb ? 'transparentModal' : 'card',
} as const;

function Scene({ children }: PropsWithChildren): ReactElement {
  const isHidden = !useIsFocused() && isWeb;
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

/** Starts a tab afresh when it is opened with params. */
function TabScene({ params, children }: PropsWithChildren<{ params?: object }>): ReactElement {
  return <Scene key={useMemo(() => params && nanoid(), [params])}>{children}</Scene>;
}

function Tabs(): ReactElement {
  const menu = menuFor(useUser());
  const components = new Map(entriesOf(signedInScreens));
  return (
    <Tab.Navigator
      detachInactiveScreens={!isWeb}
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
      <Stack.Navigator
        screenOptions={stackOptions}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      >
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
