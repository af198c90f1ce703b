import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useRecordVisit,
  type Visit,
  type VisitSource,
} from '../../api/businessStatistics';

type TapRecorder = (action: Exclude<Visit['action'], 'view'>) => void;

const TapRecorderContext = createContext<TapRecorder>(() => {});

interface VisitTrackerProps {
  businessId: string;
  source: VisitSource;
  children: ReactNode;
}

/** Counts a view when it appears, and attributes the taps of its children to `source`. */
export function VisitTracker({
  businessId,
  source,
  children,
}: VisitTrackerProps): ReactElement {
  const recordVisit = useRecordVisit(businessId);
  const recordView = useEffectEvent(() =>
    recordVisit({ action: 'view', source }),
  );
  useEffect(() => {
    recordView();
  }, [businessId]);
  return (
    <TapRecorderContext value={action => recordVisit({ action, source })}>
      {children}
    </TapRecorderContext>
  );
}

export function useRecordTap(): TapRecorder {
  return use(TapRecorderContext);
}
