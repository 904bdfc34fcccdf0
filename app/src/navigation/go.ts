import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './params';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Target = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** One role's tab may be another's stacked screen, so callers need not know which it is. */
function open(stacking: 'navigate' | 'replace' | 'popTo', ...[name, params]: Target): void {
  const isStacked = navigationRef.getRootState()?.routeNames.includes(name);
  const actions = { ...StackActions, navigate: CommonActions.navigate };
  navigationRef.dispatch(
    isStacked
      ? actions[stacking](name, params)
      : StackActions.popTo('Tabs', { screen: name, params }),
  );
}

export const go = {
  to: (...target: Target): void => open('navigate', ...target),
  /** Takes the place of the present screen, such as a form that is done with. */
  replace: (...target: Target): void => open('replace', ...target),
  /** Closes screens down to this one. */
  backTo: (...target: Target): void => open('popTo', ...target),
  back: (): void => navigationRef.goBack(),
};
