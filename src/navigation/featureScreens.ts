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

export type FeatureParamList = ProfileParamList &
  PlaceParamList &
  SearchParamList &
  MapParamList &
  RouteParamList &
  OfflineParamList &
  FeedParamList &
  PeopleParamList;

export const featureScreens: ScreenRegistry<FeatureParamList> = {
  ...profileScreens,
  ...placeScreens,
  ...searchScreens,
  ...mapScreens,
  ...routeScreens,
  ...offlineScreens,
  ...feedScreens,
  ...peopleScreens,
};
