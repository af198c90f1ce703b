import type { ReactElement } from 'react';
import type { ListingSummary } from '../../../../api/listings';
import { useFormatEstimate } from '../../../../components/money';
import type { AppTextProps } from '../../../../components/common';
import { PriceText } from '../../components/PriceText';
import { useMarketText } from '../../useMarketText';

export function ListingPrice({
  listing,
  variant,
}: { listing: ListingSummary } & Pick<AppTextProps, 'variant'>): ReactElement {
  const { formatPrice } = useMarketText();
  const formatEstimate = useFormatEstimate();
  return (
    <PriceText
      price={formatPrice(listing)}
      estimate={formatEstimate(listing.price)}
      variant={variant}
    />
  );
}
