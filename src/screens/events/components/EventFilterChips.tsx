import { EVENT_CATEGORIES } from '@okolo/map-core/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  OptionSheet,
  type SheetOption,
} from '../../../components/common';
import { RadiusSheet } from '../../../components/place/RadiusSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { CATEGORY_APPEARANCES } from '../eventAppearance';
import { useEventFilterStore } from '../eventFilterStore';
import { EVENT_PERIODS } from '../eventTimes';

const setFilter = useEventFilterStore.setState;

/** The first option is the default. With another one, the chip is highlighted and shows that option. */
function OptionChip({
  title,
  options,
}: {
  title: string;
  options: SheetOption[];
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.slice(1).find(option => option.isSelected);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={Boolean(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function EventFilterChips(): ReactElement {
  const { t } = useTranslation('events');
  const { formatDistance } = useFormatters();
  const filter = useEventFilterStore();
  const [isRadiusOpen, setIsRadiusOpen] = useState(false);

  function closeRadiusSheet(radiusM: number): void {
    setIsRadiusOpen(false);
    setFilter({ radiusM });
  }

  return (
    <>
      <OptionChip
        title={t('filters.date')}
        options={EVENT_PERIODS.map(period => ({
          label: t(`periods.${period}`),
          isSelected: period === filter.period,
          onSelect: () => setFilter({ period }),
        }))}
      />
      <OptionChip
        title={t('filters.category')}
        options={[undefined, ...EVENT_CATEGORIES].map(category => ({
          label: category
            ? t(`categories.${category}`)
            : t('filters.anyCategory'),
          icon: category ? CATEGORY_APPEARANCES[category].icon : 'apps',
          isSelected: category === filter.category,
          onSelect: () => setFilter({ category }),
        }))}
      />
      <Chip
        label={formatDistance(filter.radiusM)}
        trailingIcon="chevron-down"
        onPress={() => setIsRadiusOpen(true)}
      />
      <Chip
        label={t('filters.nearestFirst')}
        isSelected={filter.order === 'distance'}
        onPress={() =>
          setFilter({ order: filter.order === 'date' ? 'distance' : 'date' })
        }
      />
      {isRadiusOpen && (
        <RadiusSheet
          title={t('filters.distance')}
          initialRadiusM={filter.radiusM}
          onClose={closeRadiusSheet}
        />
      )}
    </>
  );
}
