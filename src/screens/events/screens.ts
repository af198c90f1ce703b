import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type EventsParamList = {};

export const eventsScreens: ScreenRegistry<EventsParamList> = {};
