import {
  findFocusedRoute,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { ScreenName } from './params';

const BASE = process.env.EXPO_BASE_URL ?? '';
/** Where Back leads before there are tabs. */
const FIRST_SCREENS: ScreenName[] = ['Welcome', 'RoleChoice'];
const ADDRESS = /^\/(\w+)(?:\/(\d+))?$/;

/**
 * Gives the browser a history. An address holds a screen and at most an id, never what was typed;
 * a screen with other params ends in `/-`, and reloading it leads home.
 */
export const linking: LinkingOptions<ParamListBase> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (state) => {
    const route = findFocusedRoute(state);
    const { id, ...others } = (route?.params ?? {}) as { id?: string };
    const tail = Object.keys(others).length > 0 ? '-' : id;
    return [BASE, route?.name, ...(tail ? [tail] : [])].join('/');
  },
  getStateFromPath: (path) => {
    const [, name, id] = ADDRESS.exec(path.slice(BASE.length)) ?? [];
    if (!name || name === 'Tabs') return undefined;
    // Each navigator drops the names it lacks, which leaves the screen as a tab or on the stack.
    const route = { name, params: id ? { id } : undefined };
    const homes = FIRST_SCREENS.filter((home) => home !== name).map((home) => ({ name: home }));
    return { routes: [...homes, { name: 'Tabs', state: { routes: [route] } }, route] };
  },
};
