import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { SkeletonList } from './Skeleton';
import { ErrorState, isAccessError, StaleDataNotice } from './StateViews';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch(): unknown;
  };
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** Shows a query's loading, error or offline state, or its data. Cached data is hidden once access to it is lost. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  if (data === undefined || isAccessError(error)) {
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      <StaleDataNotice error={error} />
      {children(data)}
    </>
  );
}
