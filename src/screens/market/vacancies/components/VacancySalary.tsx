import type { ReactElement } from 'react';
import type { VacancySummary } from '../../../../api/vacancies';
import type { AppTextProps } from '../../../../components/common';
import { PriceText } from '../../components/PriceText';
import { useMarketText } from '../../useMarketText';

export function VacancySalary({
  vacancy,
  variant,
}: { vacancy: VacancySummary } & Pick<AppTextProps, 'variant'>): ReactElement {
  const { formatSalary, formatSalaryEstimate } = useMarketText();
  return (
    <PriceText
      price={formatSalary(vacancy)}
      estimate={formatSalaryEstimate(vacancy)}
      variant={variant}
    />
  );
}
