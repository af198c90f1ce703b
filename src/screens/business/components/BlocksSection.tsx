import type { ReactElement } from 'react';
import type { BusinessSummary } from '../../../api/businesses';
import { PageBlocks } from '../../../components/page';
import { useRecordTap } from '../visitTracking';

export function BlocksSection({
  business,
}: {
  business: BusinessSummary;
}): ReactElement {
  const recordTap = useRecordTap();
  return (
    <PageBlocks
      owner={{ ownerKind: 'business', ownerId: business.id }}
      onLinkPress={() => recordTap('contact')}
    />
  );
}
