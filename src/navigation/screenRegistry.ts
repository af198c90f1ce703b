import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface ScreenDefinition {
  // The navigator supplies the props, which each screen types with ScreenProps.
  component: ComponentType<never>;
  /** Deep link pattern, for example `p/:placeId`. It matches `okolo://` links and the server's web pages. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export type ScreenRegistry<ParamList> = Record<
  keyof ParamList,
  ScreenDefinition
>;
