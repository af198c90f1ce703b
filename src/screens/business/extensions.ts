// What other features add to a business. Each component loads its own data, and may render null.
import type { ComponentType } from 'react';
import type { BusinessSummary } from '../../api/businesses';
import {
  BusinessEventsRow,
  BusinessEventsSection,
} from '../events/eventSections';
import {
  PayWithPointsButton,
  ReceiptsRow,
} from '../points/components/businessExtensions';
import {
  VacanciesDashboardRow,
  VacanciesPageSection,
} from '../market/vacancies/components/businessExtensions';
import {
  BusinessCoursesRow,
  BusinessCoursesSection,
} from '../courses/components/OwnerSections';
import { BlocksSection } from './components/BlocksSection';
import { CatalogPreview } from './components/CatalogPreview';
import {
  AcceptPointsRow,
  CatalogRow,
  EditPageRow,
  NewsRow,
  PageBuilderRow,
  StayInboxRow,
} from './components/DashboardRows';
import { StayRequestButton } from './components/StayRequestButton';

type BusinessComponent = ComponentType<{ business: BusinessSummary }>;

/** A ListRow each, for the owner. */
export const DASHBOARD_ROWS: BusinessComponent[] = [
  StayInboxRow,
  CatalogRow,
  NewsRow,
  VacanciesDashboardRow,
  BusinessEventsRow,
  BusinessCoursesRow,
  EditPageRow,
  PageBuilderRow,
  AcceptPointsRow,
  ReceiptsRow,
];

/** Between the contacts and the news of the business page, which supplies the screen margin. */
export const PAGE_SECTIONS: BusinessComponent[] = [
  CatalogPreview,
  BusinessEventsSection,
  BusinessCoursesSection,
  BlocksSection,
  VacanciesPageSection,
];

/** A Button each, for visitors, on the business page and on its place. */
export const VENUE_ACTIONS: BusinessComponent[] = [
  StayRequestButton,
  PayWithPointsButton,
];
