import type { VisitSource } from '../../api/businessStatistics';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { BusinessEditorScreen } from './BusinessEditorScreen';
import { BusinessScreen } from './BusinessScreen';
import { CatalogItemScreen } from './CatalogItemScreen';
import { CatalogScreen } from './CatalogScreen';
import { ClaimQueueScreen } from './ClaimQueueScreen';
import { ClaimScreen } from './ClaimScreen';
import { DashboardScreen } from './DashboardScreen';
import { HotelStaysScreen } from './HotelStaysScreen';
import { NewsComposerScreen } from './NewsComposerScreen';
import { OwnBusinessesScreen } from './OwnBusinessesScreen';
import { OwnStaysScreen } from './OwnStaysScreen';
import { StayRequestScreen } from './StayRequestScreen';

export type BusinessParamList = {
  /** `source` is `link` by default. */
  Business: { businessId: string; source?: VisitSource };
  OwnBusinesses: undefined;
  BusinessDashboard: { businessId: string };
  /** Creates a business without an id. */
  BusinessEditor: { businessId?: string } | undefined;
  Catalog: { businessId: string };
  CatalogItem: { businessId: string; itemId?: string };
  NewsComposer: { businessId: string };
  Claim: { placeId: string; businessId?: string };
  ClaimQueue: undefined;
  StayRequest: { businessId: string };
  HotelStays: { businessId: string };
  OwnStays: undefined;
};

export const businessScreens: ScreenRegistry<BusinessParamList> = {
  Business: { component: BusinessScreen, path: 'b/:businessId' },
  OwnBusinesses: { component: OwnBusinessesScreen, path: 'businesses' },
  BusinessDashboard: {
    component: DashboardScreen,
    path: 'b/:businessId/dashboard',
  },
  BusinessEditor: { component: BusinessEditorScreen },
  Catalog: { component: CatalogScreen },
  CatalogItem: { component: CatalogItemScreen },
  NewsComposer: { component: NewsComposerScreen },
  Claim: { component: ClaimScreen },
  ClaimQueue: { component: ClaimQueueScreen, path: 'admin/claims' },
  StayRequest: { component: StayRequestScreen },
  HotelStays: { component: HotelStaysScreen },
  OwnStays: { component: OwnStaysScreen, path: 'stays' },
};
