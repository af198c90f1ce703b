import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { createRoutesRequest } from '../api/routes';
import { tripOutboxHandler, type FinishedTrip } from '../api/trips';
import { confirmAction, showErrorToast, showToast } from '../components/common';
import { useLocationAccess } from '../hooks/useUserLocation';
import { navigationRef } from '../navigation/navigationRef';
import { useOutbox } from '../offline/outbox';
import { useMapData } from '../offline/useMapDataQuery';
import { usePlatform } from '../platform';
import type { RouteRequest } from '@okolo/map-core/routing';
import { getDestination } from './activeTrip';
import { getSpeechQueue } from './SpeechQueue';
import { TripAnnouncer } from './TripAnnouncer';
import { TripController } from './TripController';
import {
  useRoutePreferencesStore,
  useStoredTripStore,
  useTripStore,
} from './tripStores';
import { useInstructionLocale, useIsVoiceMissing } from './useVoice';

/** An older interrupted trip is saved as stopped without a question. */
const MAX_RESUME_DELAY_MS = 6 * 3600 * 1000;

const useControllerStore = create<{ controller: TripController | null }>(
  () => ({ controller: null }),
);

export function getTripController(): TripController {
  const { controller } = useControllerStore.getState();
  if (!controller) {
    throw new Error('getTripController requires useTripServices to be mounted');
  }
  return controller;
}

function useControllerLifetime(): void {
  const { clock, locationProvider, speechSynthesizer, tripBackgroundService } =
    usePlatform();
  const locale = useInstructionLocale();
  const isVoiceMissing = useIsVoiceMissing();
  const mapData = useMapData();
  const outbox = useOutbox();

  const getLocale = useEffectEvent(() => locale);
  const isVoiceEnabled = useEffectEvent(
    () => !isVoiceMissing && !useRoutePreferencesStore.getState().isMuted,
  );
  const saveTrip = useEffectEvent((trip: FinishedTrip) =>
    outbox.enqueue(tripOutboxHandler, trip).catch(showErrorToast),
  );
  const loadRoutes = useEffectEvent(
    (request: RouteRequest, signal: AbortSignal) =>
      mapData.load(createRoutesRequest(request, locale.language), signal),
  );

  useEffect(() => {
    const announcer = new TripAnnouncer({
      speechQueue: getSpeechQueue(speechSynthesizer),
      backgroundService: tripBackgroundService,
      getLocale: () => getLocale(),
      isVoiceEnabled: () => isVoiceEnabled(),
      onBackgroundFailure: () =>
        showToast(getLocale().t('navigation.backgroundFailed')),
    });
    const controller = new TripController({
      clock,
      locationProvider,
      announcer,
      computeRoute: async (request, signal) =>
        (await loadRoutes(request, signal)).value[0],
      saveTrip: trip => saveTrip(trip),
    });
    useControllerStore.setState({ controller });
    return () => controller.suspend();
  }, [clock, locationProvider, speechSynthesizer, tripBackgroundService]);
}

/** Runs the active trip, ends it when location is turned off, and offers to resume an interrupted one. Mounted once. */
export function useTripServices(): void {
  const { clock } = usePlatform();
  const { t } = useInstructionLocale();
  const locationStatus = useLocationAccess().status;
  useControllerLifetime();

  const offerResume = useEffectEvent(async () => {
    const { trip } = useStoredTripStore.getState();
    if (!trip || useTripStore.getState().trip) {
      return;
    }
    const isAccepted =
      locationStatus === 'on' &&
      clock.now() - trip.locationReceivedAtMs <= MAX_RESUME_DELAY_MS &&
      (await confirmAction({
        title: t('resume.title'),
        message: t('resume.message', {
          destination:
            getDestination(trip.plan).displayName?.primary ?? t('mapPoint'),
        }),
        confirmLabel: t('resume.confirm'),
        cancelLabel: t('resume.cancel'),
      }));
    if (useStoredTripStore.getState().trip !== trip) {
      return;
    }
    if (isAccepted) {
      getTripController().resume(trip);
      navigationRef.navigate('Navigation');
    } else {
      getTripController().discard(trip);
    }
  });

  useEffect(() => {
    if (locationStatus === 'off') {
      getTripController().finish('locationOff');
    }
    if (locationStatus !== 'checking') {
      void offerResume();
    }
  }, [locationStatus]);
}
