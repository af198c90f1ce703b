import type { SpeechOptions, SpeechSynthesizer } from '../platform';

/** A `prompt` pauses a `story`. */
export type SpeechPriority = 'prompt' | 'story';
export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

interface Utterance {
  text: string;
  options: SpeechOptions;
  resolve(outcome: SpeechOutcome): void;
}

/**
 * The app's one voice. It holds at most one utterance of each priority, so nothing piles up: a new
 * one replaces the old. A story's utterance that a prompt interrupts is spoken again from its start
 * afterwards, so a story player passes one sentence at a time.
 */
export class SpeechQueue {
  private readonly pending = new Map<SpeechPriority, Utterance>();
  private current: Utterance | undefined;
  private playbackId = 0;

  constructor(private readonly synthesizer: SpeechSynthesizer) {}

  speak(
    priority: SpeechPriority,
    text: string,
    options: SpeechOptions,
  ): Promise<SpeechOutcome> {
    return new Promise(resolve => {
      this.settle(priority, 'stopped');
      this.pending.set(priority, { text, options, resolve });
      void this.playNext();
    });
  }

  stop(priority: SpeechPriority): void {
    this.settle(priority, 'stopped');
    void this.playNext();
  }

  private settle(priority: SpeechPriority, outcome: SpeechOutcome): void {
    this.pending.get(priority)?.resolve(outcome);
    this.pending.delete(priority);
  }

  private async playNext(): Promise<void> {
    const priority = this.pending.has('prompt') ? 'prompt' : 'story';
    const utterance = this.pending.get(priority);
    if (utterance === this.current) {
      return;
    }
    const playbackId = ++this.playbackId;
    const wasSpeaking = this.current !== undefined;
    this.current = utterance;
    if (wasSpeaking) {
      await this.synthesizer.stop();
    }
    if (!utterance || playbackId !== this.playbackId) {
      return;
    }
    const outcome = await this.synthesizer
      .speak(utterance.text, utterance.options)
      .catch(() => 'failed' as const);
    if (playbackId === this.playbackId) {
      this.current = undefined;
      this.settle(priority, outcome);
      await this.playNext();
    }
  }
}

const queues = new WeakMap<SpeechSynthesizer, SpeechQueue>();

/** Everything that speaks must share this queue. */
export function getSpeechQueue(synthesizer: SpeechSynthesizer): SpeechQueue {
  const queue = queues.get(synthesizer) ?? new SpeechQueue(synthesizer);
  queues.set(synthesizer, queue);
  return queue;
}
