import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDeleteVacancy,
  useVacancy,
  type Vacancy,
} from '../../../api/vacancies';
import { BusinessRow } from '../../../components/business';
import {
  AppText,
  Badge,
  Banner,
  Button,
  isAccessError,
  QueryView,
} from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';
import { LocationCard } from '../../located';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { MessageButton } from '../../messages/components/MessageButton';
import { APPEARANCES } from '../appearance';
import { DeleteButton } from '../components/DeleteButton';
import { ShareButton } from '../components/ShareButton';
import { VacancySalary } from './components/VacancySalary';

function HeaderActions({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const deleteVacancy = useDeleteVacancy(vacancy.id);
  return (
    <>
      <ShareButton
        text={`${vacancy.title} · ${vacancy.businessName}`}
        path={`/vacancy/${vacancy.id}`}
      />
      {vacancy.isOwn && (
        <DeleteButton kind="vacancy" mutation={deleteVacancy} />
      )}
    </>
  );
}

function MainAction({
  vacancy: { id, isOwn, status },
}: {
  vacancy: Vacancy;
}): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  if (isOwn) {
    return (
      <Button
        label={t('common:edit')}
        icon="create-outline"
        onPress={() => navigation.navigate('EditVacancy', { vacancyId: id })}
      />
    );
  }
  return status === 'closed' ? (
    <Banner icon="lock-closed-outline" message={t('errors.vacancy_closed')} />
  ) : (
    <MessageButton
      label={t('vacancy.respond')}
      recipient={{ subject: { kind: 'vacancy', id } }}
    />
  );
}

function VacancyDetails({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const { title, description, business } = vacancy;
  return (
    <ScreenScroll>
      <View style={styles.heading}>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        <VacancySalary vacancy={vacancy} variant="title" />
        <View style={styles.badges}>
          {vacancy.status === 'closed' && (
            <Badge label={t('vacancy.closed')} tone="warning" />
          )}
          <Badge
            label={t(`vacancy.types.${vacancy.employmentType}`)}
            icon="briefcase-outline"
            tone="neutral"
          />
          <Badge
            label={formatRelativeTime(vacancy.createdAt)}
            icon="time-outline"
            tone="neutral"
          />
        </View>
      </View>
      <BusinessRow
        business={business}
        onPress={() => navigation.push('Business', { businessId: business.id })}
      />
      {description ? <AppText selectable>{description}</AppText> : null}
      <LocationCard
        marker={APPEARANCES.vacancy.marker}
        location={vacancy.location}
        address={vacancy.address}
        name={business.name}
      />
    </ScreenScroll>
  );
}

export function VacancyScreen({ route }: ScreenProps<'Vacancy'>): ReactElement {
  const query = useVacancy(route.params.vacancyId);
  const vacancy = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      actions={vacancy && <HeaderActions vacancy={vacancy} />}
      footer={vacancy && <MainAction vacancy={vacancy} />}
    >
      <QueryView query={query}>
        {data => <VacancyDetails vacancy={data} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
