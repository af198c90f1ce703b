import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VacancySummary } from '../../../../api/vacancies';
import { AppText, Avatar, Badge } from '../../../../components/common';
import { MetaLine } from '../../../located';
import { ContentRow } from '../../../../components/place';
import { useAppNavigation } from '../../../../navigation/types';
import { useMarketText } from '../../useMarketText';
import { VacancySalary } from './VacancySalary';

interface VacancyRowProps {
  vacancy: VacancySummary & { distanceM?: number };
  /** Replaces opening the vacancy. */
  onPress?(): void;
}

export function VacancyRow({
  vacancy,
  onPress,
}: VacancyRowProps): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { formatSalary } = useMarketText();
  return (
    <ContentRow
      label={`${vacancy.title}, ${formatSalary(vacancy)}, ${vacancy.businessName}`}
      leading={<Avatar name={vacancy.businessName} size={48} isSquare />}
      trailing={
        vacancy.status === 'closed' && (
          <Badge label={t('vacancy.closed')} tone="neutral" />
        )
      }
      onPress={
        onPress ?? (() => navigation.push('Vacancy', { vacancyId: vacancy.id }))
      }
    >
      <AppText variant="heading" numberOfLines={2}>
        {vacancy.title}
      </AppText>
      <VacancySalary vacancy={vacancy} variant="body" />
      <MetaLine
        distanceM={vacancy.distanceM}
        parts={[
          vacancy.businessName,
          t(`vacancy.types.${vacancy.employmentType}`),
        ]}
      />
    </ContentRow>
  );
}
