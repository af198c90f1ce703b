import type { OwnEventList } from '../../api/events';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { BusinessEventsScreen } from './BusinessEventsScreen';
import { EditEventScreen, NewEventScreen } from './editorScreens';
import { EventAttendeesScreen } from './EventAttendeesScreen';
import { EventInviteScreen } from './EventInviteScreen';
import { EventScreen } from './EventScreen';
import { EventsScreen } from './EventsScreen';
import { OwnEventsScreen } from './OwnEventsScreen';

export type EventsParamList = {
  Events: undefined;
  Event: { eventId: string };
  NewEvent: { businessId: string } | undefined;
  EditEvent: { eventId: string };
  EventAttendees: { eventId: string };
  EventInvite: { eventId: string };
  OwnEvents: { list: OwnEventList } | undefined;
  BusinessEvents: { businessId: string };
};

export const eventsScreens: ScreenRegistry<EventsParamList> = {
  Events: { component: EventsScreen, path: 'events' },
  Event: { component: EventScreen, path: 'event/:eventId' },
  NewEvent: { component: NewEventScreen },
  EditEvent: { component: EditEventScreen },
  EventAttendees: { component: EventAttendeesScreen },
  EventInvite: { component: EventInviteScreen },
  OwnEvents: { component: OwnEventsScreen },
  BusinessEvents: { component: BusinessEventsScreen },
};
