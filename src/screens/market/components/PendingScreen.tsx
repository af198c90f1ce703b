import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '../../../components/common';
import { Screen } from '../../../components/layout';

/** The loading and error states of an editor whose initial values have not arrived. */
export function PendingScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult<unknown>;
}): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
