import type { TripBackgroundService } from '../platform/trip';
import { getDestination, type ActiveTrip } from './activeTrip';
import {
  formatPrompt,
  formatWrittenInstruction,
  type InstructionLocale,
} from './instructions';
import type { Prompt } from './prompts';
import type { SpeechQueue } from './SpeechQueue';

export interface AnnouncerDependencies {
  speechQueue: SpeechQueue;
  backgroundService: TripBackgroundService;
  getLocale(): InstructionLocale;
  isVoiceEnabled(): boolean;
  onBackgroundFailure(): void;
}

/** A trip's output away from the screen: the voice and the ongoing notification. */
export class TripAnnouncer {
  private noticeTitle: string | null = null;
  private hasBackgroundFailed = false;

  constructor(private readonly dependencies: AnnouncerDependencies) {}

  announceProgress(
    trip: ActiveTrip,
    prompt: Prompt | null,
    isReroute: boolean,
  ): void {
    const locale = this.dependencies.getLocale();
    if (prompt) {
      const instruction = formatPrompt(locale, trip.route.steps, prompt);
      this.speak(
        isReroute ? locale.t('prompt.rerouted', { instruction }) : instruction,
      );
    }
    this.showNotice(trip, locale);
  }

  announceRerouteFailure(): void {
    this.speak(this.dependencies.getLocale().t('prompt.offRoute'));
  }

  /** The arrival prompt is allowed to finish. */
  announceEnd(hasArrived: boolean): void {
    if (!hasArrived) {
      this.dependencies.speechQueue.stop('prompt');
    }
    this.noticeTitle = null;
    this.hasBackgroundFailed = false;
    void this.dependencies.backgroundService.stop();
  }

  private speak(text: string): void {
    const { speechQueue, isVoiceEnabled, getLocale } = this.dependencies;
    if (isVoiceEnabled()) {
      void speechQueue.speak('prompt', text, {
        language: getLocale().language,
      });
    }
  }

  private showNotice(
    { route, guidance, plan }: ActiveTrip,
    locale: InstructionLocale,
  ): void {
    const { t } = locale;
    const title = formatWrittenInstruction(
      locale,
      route.steps[guidance.stepIndex],
    );
    if (title === this.noticeTitle) {
      return;
    }
    this.noticeTitle = title;
    const body = getDestination(plan).displayName?.primary ?? t('mapPoint');
    this.dependencies.backgroundService
      .show({ channelName: t('navigation.title'), title, body })
      .catch(() => {
        if (!this.hasBackgroundFailed) {
          this.hasBackgroundFailed = true;
          this.dependencies.onBackgroundFailure();
        }
      });
  }
}
