import type { Feature, UserDataCategory } from '../feature';
import type { Route } from '../http/route';
import type { Job } from '../jobs';
import { accountsFeature } from './accounts';
import { appLinksFeature } from './appLinks';
import { authFeature } from './auth';
import { healthFeature } from './health';
import { pointsFeature } from './points';
import { tilesFeature } from './tiles';
import { regionsFeature } from './regions';
import { routingFeature } from './routing';
import { searchFeature } from './search';
import { placesFeature } from './places';
import { savedPlacesFeature } from './savedPlaces';
import { tripsFeature } from './trips';
import { offlineFeature } from './offline';
import { mapAssetsFeature } from './mapAssets';
import { mediaFeature } from './media';
import { peopleFeature } from './people';
import { postsFeature } from './posts';
import { notificationsFeature } from './notifications';
import { reportsFeature } from './reports';
import { messagesFeature } from './messages';
import { pagesFeature } from './pages';
import { businessesFeature } from './businesses';
import { claimsFeature } from './claims';
import { staysFeature } from './stays';
import { exchangeRatesFeature } from './exchangeRates';
import { jobsFeature } from './jobs';
import { listingsFeature } from './listings';
import { suggestionsFeature } from './suggestions';
import { eventsFeature } from './events';
import { communitiesFeature } from './communities';
import { coursesFeature } from './courses';

export const features: Feature[] = [
  accountsFeature,
  appLinksFeature,
  authFeature,
  healthFeature,
  pointsFeature,
  tilesFeature,
  regionsFeature,
  routingFeature,
  searchFeature,
  placesFeature,
  savedPlacesFeature,
  tripsFeature,
  offlineFeature,
  mapAssetsFeature,
  mediaFeature,
  peopleFeature,
  postsFeature,
  notificationsFeature,
  reportsFeature,
  messagesFeature,
  pagesFeature,
  businessesFeature,
  claimsFeature,
  staysFeature,
  exchangeRatesFeature,
  jobsFeature,
  listingsFeature,
  suggestionsFeature,
  eventsFeature,
  communitiesFeature,
  coursesFeature,
];

export const routes: Route[] = features.flatMap(feature => feature.routes);
export const jobs: Job[] = features.flatMap(feature => feature.jobs ?? []);
export const userDataCategories: UserDataCategory[] = features.flatMap(
  feature => feature.userData ?? [],
);
