import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingKind } from '../../../../api/listings';
import { Chip } from '../../../../components/common';
import { AmountFilterChip } from '../../components/AmountFilterChip';
import { updateFilter, useFilter } from '../../filterStore';

const DEALS = ['rent', 'sale'] as const;
const MINIMUM_ROOM_COUNTS = [2, 3];

export function ListingFilters({ kind }: { kind: ListingKind }): ReactElement {
  const { t } = useTranslation('market');
  const filter = useFilter(kind);
  return (
    <>
      <AmountFilterChip
        title={t('listing.price')}
        minimumLabel={t('filters.minimumPrice')}
        maximumLabel={t('filters.maximumPrice')}
        value={{
          minimum: filter.minimumPrice,
          maximum: filter.maximumPrice,
          currency: filter.currency,
        }}
        onChange={({ minimum, maximum, currency }) =>
          updateFilter(kind, {
            minimumPrice: minimum,
            maximumPrice: maximum,
            currency,
          })
        }
      />
      {DEALS.map(deal => (
        <Chip
          key={deal}
          label={t(`filters.deals.${deal}`)}
          isSelected={filter.deal === deal}
          onPress={() =>
            updateFilter(kind, {
              deal: filter.deal === deal ? undefined : deal,
            })
          }
        />
      ))}
      {kind === 'home' &&
        MINIMUM_ROOM_COUNTS.map(roomCount => (
          <Chip
            key={roomCount}
            label={t('filters.minimumRoomCount', { roomCount })}
            isSelected={filter.minimumRoomCount === roomCount}
            onPress={() =>
              updateFilter(kind, {
                minimumRoomCount:
                  filter.minimumRoomCount === roomCount ? undefined : roomCount,
              })
            }
          />
        ))}
    </>
  );
}
