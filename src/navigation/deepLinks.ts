import { getStateFromPath } from '@react-navigation/native';
import { create } from 'zustand';
import type { Links, Unsubscribe } from '../platform';
import type { ScreenDefinition } from './screenRegistry';

/** A link waits here until the user is signed in, so that it survives sign-up. */
export const usePendingLinkStore = create<{ url: string | null }>(() => ({
  url: null,
}));

/** Opens `okolo://…` or an address on the server, for example from a tapped notification. */
export function openDeepLink(url: string | null): void {
  if (url) {
    usePendingLinkStore.setState({ url });
  }
}

export function startLinkTracking(links: Links): Unsubscribe {
  void links.getInitialUrl().then(openDeepLink);
  return links.subscribe(openDeepLink);
}

/** The screen whose `path` matches `url`. A page address `@name` matches the path `people/:username`. */
export function resolveDeepLink(
  url: string,
  screens: Record<string, ScreenDefinition>,
): { name: string; params?: object } | undefined {
  const path = url
    .replace(/^(okolo:\/\/|https?:\/\/[^/]+)\/?/, '')
    .replace(/#.*/, '')
    .replace(/^@/, 'people/');
  const pathByScreen = Object.fromEntries(
    Object.entries(screens).flatMap(([name, screen]) =>
      screen.path ? [[name, screen.path]] : [],
    ),
  );
  const route = getStateFromPath(path, { screens: pathByScreen })?.routes[0];
  return route && route.name in pathByScreen
    ? { name: route.name, params: route.params }
    : undefined;
}
