import {
  profileScreens,
  type ProfileParamList,
} from '../screens/profile/screens';
import type { ScreenRegistry } from './screenRegistry';
import { placeScreens, type PlaceParamList } from '../screens/place/screens';
import { searchScreens, type SearchParamList } from '../screens/search/screens';
import { mapScreens, type MapParamList } from '../screens/map/screens';
import { routeScreens, type RouteParamList } from '../screens/route/screens';
import {
  offlineScreens,
  type OfflineParamList,
} from '../screens/offline/screens';
import { feedScreens, type FeedParamList } from '../screens/feed/screens';
import { peopleScreens, type PeopleParamList } from '../screens/people/screens';
import {
  messagesScreens,
  type MessagesParamList,
} from '../screens/messages/screens';
import { adminScreens, type AdminParamList } from '../screens/admin/screens';
import {
  businessScreens,
  type BusinessParamList,
} from '../screens/business/screens';
import { marketScreens, type MarketParamList } from '../screens/market/screens';
import { pointsScreens, type PointsParamList } from '../screens/points/screens';
import { eventsScreens, type EventsParamList } from '../screens/events/screens';
import {
  communitiesScreens,
  type CommunitiesParamList,
} from '../screens/communities/screens';
import {
  coursesScreens,
  type CoursesParamList,
} from '../screens/courses/screens';
import {
  suggestionsScreens,
  type SuggestionsParamList,
} from '../screens/suggestions/screens';

export type FeatureParamList = ProfileParamList &
  PlaceParamList &
  SearchParamList &
  MapParamList &
  RouteParamList &
  OfflineParamList &
  FeedParamList &
  PeopleParamList &
  MessagesParamList &
  AdminParamList &
  BusinessParamList &
  MarketParamList &
  PointsParamList &
  EventsParamList &
  CommunitiesParamList &
  CoursesParamList &
  SuggestionsParamList;

export const featureScreens: ScreenRegistry<FeatureParamList> = {
  ...profileScreens,
  ...placeScreens,
  ...searchScreens,
  ...mapScreens,
  ...routeScreens,
  ...offlineScreens,
  ...feedScreens,
  ...peopleScreens,
  ...messagesScreens,
  ...adminScreens,
  ...businessScreens,
  ...marketScreens,
  ...pointsScreens,
  ...eventsScreens,
  ...communitiesScreens,
  ...coursesScreens,
  ...suggestionsScreens,
};
