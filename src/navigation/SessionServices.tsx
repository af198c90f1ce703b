import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountSynchronization } from '../api/account';
import { useCourseUpdates } from '../api/courses';
import { useSavedPlaceSynchronization } from '../api/savedPlaces';
import { useMessageEvents } from '../api/messages';
import { useBusinessEvents } from '../api/businessEvents';
import { useTripServices } from '../guidance/useTripServices';
import { useIsForeground } from '../hooks/useIsForeground';
import { useForegroundLocationTracking } from '../hooks/useUserLocation';
import { useEventReminders } from '../notifications/useEventReminders';
import { useOfflineServices } from '../offline/useOfflineServices';
import { useSocialServices } from '../screens/feed/useSocialServices';

/** Work that runs for as long as a user is signed in, whichever screen is open. */
export function SessionServices(): null {
  const isForeground = useIsForeground();
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useAccountSynchronization();
  useForegroundLocationTracking();
  useOfflineServices();
  useSavedPlaceSynchronization();
  useTripServices();
  useBusinessEvents();
  useSocialServices();
  useMessageEvents();
  useEventReminders();
  useCourseUpdates();
  return null;
}
