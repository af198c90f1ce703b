import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace } from '../../api/places';
import { QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { LocalCard } from './components/LocalCard';

export function ShowLocalScreen({
  route,
}: ScreenProps<'ShowLocal'>): ReactElement {
  const { t } = useTranslation('place');
  const query = usePlace(route.params.placeId);
  return (
    <Screen title={t('showLocal.title')}>
      <QueryView query={query}>
        {({ value }) => <LocalCard place={value} />}
      </QueryView>
    </Screen>
  );
}
