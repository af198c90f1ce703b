import type { ListingKind } from '../../api/listings';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { EditListingScreen, NewListingScreen } from './listings/editorScreens';
import { ListingScreen } from './listings/ListingScreen';
import { ListingsScreen } from './listings/ListingsScreen';
import { OwnListingsScreen } from './listings/OwnListingsScreen';
import { EditResumeScreen } from './resumes/EditResumeScreen';
import { OwnResumeScreen, ResumeScreen } from './resumes/resumeScreens';
import { ResumeSearchScreen } from './resumes/ResumeSearchScreen';
import { BusinessVacanciesScreen } from './vacancies/BusinessVacanciesScreen';
import { EditVacancyScreen, NewVacancyScreen } from './vacancies/editorScreens';
import { JobsScreen } from './vacancies/JobsScreen';
import { VacancyScreen } from './vacancies/VacancyScreen';

export type MarketParamList = {
  Listings: { kind: ListingKind };
  Listing: { listingId: string };
  OwnListings: undefined;
  NewListing: { kind: ListingKind };
  EditListing: { listingId: string };
  Jobs: undefined;
  Vacancy: { vacancyId: string };
  BusinessVacancies: { businessId: string };
  NewVacancy: { businessId: string };
  EditVacancy: { vacancyId: string };
  Resume: { resumeId: string };
  OwnResume: undefined;
  EditResume: undefined;
  ResumeSearch: undefined;
};

export const marketScreens: ScreenRegistry<MarketParamList> = {
  Listings: { component: ListingsScreen },
  Listing: { component: ListingScreen, path: 'listing/:listingId' },
  OwnListings: { component: OwnListingsScreen },
  NewListing: { component: NewListingScreen },
  EditListing: { component: EditListingScreen },
  Jobs: { component: JobsScreen, path: 'jobs' },
  Vacancy: { component: VacancyScreen, path: 'vacancy/:vacancyId' },
  BusinessVacancies: { component: BusinessVacanciesScreen },
  NewVacancy: { component: NewVacancyScreen },
  EditVacancy: { component: EditVacancyScreen },
  Resume: { component: ResumeScreen, path: 'resume/:resumeId' },
  OwnResume: { component: OwnResumeScreen },
  EditResume: { component: EditResumeScreen },
  ResumeSearch: { component: ResumeSearchScreen },
};
