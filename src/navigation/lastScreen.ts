import type {InitialState} from '@react-navigation/native';
import {uiStateSchema, type LastScreen} from '../store/uiStateSlice';

const lastScreenSchema = uiStateSchema.shape.lastScreen.unwrap();

/** Reduces a navigation state to the tab and the topmost profile, so that no form input or appointment is stored. */
export function findLastScreen(state: InitialState | undefined): LastScreen {
  const routes = state?.routes ?? [];
  const tabState = routes[0]?.state;
  const profile = routes.filter(route => route.name === 'Profile').at(-1);
  return lastScreenSchema.parse({
    ...profile?.params,
    tab: tabState?.routes[tabState.index ?? 0]?.name ?? 'Search',
  });
}

export function restoreNavigationState(
  lastScreen: LastScreen | null,
): InitialState | undefined {
  if (!lastScreen) {
    return undefined;
  }
  const {tab, providerId} = lastScreen;
  const tabs = {name: 'Tabs', state: {routes: [{name: tab}]}};
  return {
    routes: providerId
      ? [tabs, {name: 'Profile', params: {providerId}}]
      : [tabs],
  };
}
