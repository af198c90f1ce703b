import type { ComponentProps, ReactElement } from 'react';
import { QueryView } from '../../../components/common';
import { Screen } from '../../../components/layout';

interface PendingScreenProps {
  title?: string;
  query: ComponentProps<typeof QueryView>['query'];
}

/** The loading or error state of a screen whose header or footer needs the data. */
export function PendingScreen({
  title,
  query,
}: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
