import type { EventSummary } from '../../../api/events';
import { useNow } from '../../../hooks/useNow';
import { getEventPhase, type EventPhase } from '../eventTimes';

export const PHASE_CHECK_INTERVAL_MS = 30_000;

export function useEventPhase(event: EventSummary): EventPhase {
  return getEventPhase(event, useNow(PHASE_CHECK_INTERVAL_MS));
}
