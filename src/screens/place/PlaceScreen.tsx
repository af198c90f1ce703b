import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../api/apiError';
import { usePlace } from '../../api/places';
import { AppText, isAccessError, QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import { PlacePhotos } from '../../components/social';
import type { ScreenProps } from '../../navigation/types';
import { SuggestEditButton } from '../suggestions/components/SuggestEditButton';
import {
  ClaimPlaceRow,
  PlaceBusinessSection,
} from '../business/components/PlaceBusinessSection';
import { AboutSection } from './components/AboutSection';
import { DetailsSection } from './components/DetailsSection';
import { NamesSection } from './components/NamesSection';
import { PlaceActions } from './components/PlaceActions';
import { PlaceHeading } from './components/PlaceHeading';
import { PlaceLayout } from './components/PlaceLayout';
import { PlaceSkeleton } from './components/PlaceSkeleton';
import { ReportButton } from './components/ReportButton';

export function PlaceScreen({ route }: ScreenProps<'Place'>): ReactElement {
  const { t } = useTranslation('place');
  const query = usePlace(route.params.placeId);

  if (!query.data || isAccessError(query.error)) {
    return (
      <Screen>
        <QueryView query={query} skeleton={<PlaceSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { value: place, isOffline } = query.data;
  return (
    <PlaceLayout key={place.id} place={place}>
      <PlaceHeading
        place={place}
        isOffline={isOffline || isConnectionError(query.error)}
      />
      <PlaceActions place={place} />
      <PlaceBusinessSection
        placeId={place.id}
        source={route.params.source ?? 'link'}
      />
      <PlacePhotos place={place} />
      <DetailsSection place={place} />
      <AboutSection place={place} />
      <NamesSection place={place} />
      {!place.isRetired && <ClaimPlaceRow placeId={place.id} />}
      {!place.isRetired && <SuggestEditButton placeId={place.id} />}
      {!place.isRetired && <ReportButton placeId={place.id} />}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('source')}
      </AppText>
    </PlaceLayout>
  );
}
