import type { ComponentType } from 'react';

/** Every screen's name and params. Each feature adds its own, so none imports another's. */
export interface ScreenParams {
  Tabs: { screen: string; params?: object } | undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

export type ScreenTable = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };
