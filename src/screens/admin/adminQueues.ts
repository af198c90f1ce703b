import type { Schema } from '../../api/httpClient';
import type { IconName } from '../../components/common';
import type { AppNavigation } from '../../navigation/types';
import type { AccentName } from '../../styles';

interface AdminQueue {
  icon: IconName;
  accent: AccentName;
  open(navigation: AppNavigation): void;
}

/** The title of a queue is `admin:queues.<kind>`. The server gives their order and counts. */
export const ADMIN_QUEUES: Record<Schema<'ModerationQueueKind'>, AdminQueue> = {
  suggestions: {
    icon: 'map-outline',
    accent: 'teal',
    open: navigation => navigation.navigate('SuggestionQueue'),
  },
  claims: {
    icon: 'storefront-outline',
    accent: 'blue',
    open: navigation => navigation.navigate('ClaimQueue'),
  },
  reports: {
    icon: 'flag-outline',
    accent: 'coral',
    open: navigation => navigation.navigate('ReportQueue'),
  },
};

export function countWaitingItems(queues: { waitingCount: number }[]): number {
  return queues.reduce((sum, queue) => sum + queue.waitingCount, 0);
}
