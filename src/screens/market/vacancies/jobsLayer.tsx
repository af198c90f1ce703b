import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useViewportVacancies,
  type VacancySummary,
} from '../../../api/vacancies';
import { LayerHeader, MetaLine, useLayerCenter } from '../../located';
import type { MapPin, MapViewport } from '../../../components/map';
import { useAppNavigation } from '../../../navigation/types';
import { PreviewCard } from '../../map/components/PreviewCard';
import { SheetList } from '../../map/components/SheetList';
import { useDistanceTo } from '../../map/hooks/useDistanceTo';
import { defineMapLayer, type LayerContent } from '../../map/layers/types';
import { selectPin } from '../../map/mapStore';
import { APPEARANCES } from '../appearance';
import { ShareButton } from '../components/ShareButton';
import { updateFilter, useFilter, useRequestFilter } from '../filterStore';
import { VacancyFilters } from './components/VacancyFilters';
import { VacancyRow } from './components/VacancyRow';
import { VacancySalary } from './components/VacancySalary';
import { useVacancyList } from './useVacancyList';

type VacancyPin = MapPin & { vacancy: VacancySummary };

function createVacancyPin(vacancy: VacancySummary): VacancyPin {
  const { id, location, title, businessName } = vacancy;
  return {
    id,
    location,
    title,
    subtitle: businessName,
    vacancy,
    ...APPEARANCES.vacancy.marker,
  };
}

function useVacancyPins({ bbox }: MapViewport): LayerContent<VacancyPin> {
  const { items, retry } = useViewportVacancies(
    useRequestFilter('vacancy'),
    bbox,
  );
  const pins = useMemo(() => (items ?? []).map(createVacancyPin), [items]);
  return { pins, retry };
}

function VacancyPreviewCard({
  pin: { vacancy, location },
}: {
  pin: VacancyPin;
}): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const distanceM = useDistanceTo(location);
  return (
    <PreviewCard
      name={{ primary: vacancy.title, secondary: null }}
      location={location}
      onOpen={() => navigation.navigate('Vacancy', { vacancyId: vacancy.id })}
      actions={
        <ShareButton
          variant="square"
          text={`${vacancy.title} · ${vacancy.businessName}`}
          path={`/vacancy/${vacancy.id}`}
        />
      }
    >
      <VacancySalary vacancy={vacancy} variant="bodyStrong" />
      <MetaLine
        distanceM={distanceM}
        parts={[
          vacancy.businessName,
          t(`vacancy.types.${vacancy.employmentType}`),
        ]}
        numberOfLines={2}
      />
    </PreviewCard>
  );
}

function JobsHeader(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  return (
    <LayerHeader
      title={t('vacancy.title')}
      searchText={useFilter('vacancy').query ?? ''}
      onClearSearch={() => updateFilter('vacancy', { query: undefined })}
      onOpenSearch={() => navigation.navigate('Jobs')}
    >
      <VacancyFilters />
    </LayerHeader>
  );
}

function JobsList(): ReactElement {
  return (
    <SheetList
      {...useVacancyList(useLayerCenter())}
      getKey={vacancy => vacancy.id}
      renderItem={vacancy => (
        <VacancyRow
          vacancy={vacancy}
          onPress={() => selectPin(createVacancyPin(vacancy))}
        />
      )}
    />
  );
}

export const jobsLayer = defineMapLayer<VacancyPin>({
  id: 'jobs',
  icon: APPEARANCES.vacancy.outlineIcon,
  selectedIcon: APPEARANCES.vacancy.icon,
  useContent: useVacancyPins,
  PreviewCard: VacancyPreviewCard,
  browser: { Header: JobsHeader, List: JobsList },
});
