import type { SpeechSynthesizer } from '../../platform';

export const flushPromises = async () => {
  for (let count = 0; count < 20; count++) {
    await Promise.resolve();
  }
};

/** An utterance lasts until the test ends it. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];
  private current: {
    resolve(outcome: 'finished' | 'stopped'): void;
    reject(error: Error): void;
  } | null = null;

  hasVoice = async () => true;

  speak(text: string) {
    this.spokenTexts.push(text);
    return new Promise<'finished' | 'stopped'>((resolve, reject) => {
      this.current = { resolve, reject };
    });
  }

  async stop() {
    this.current?.resolve('stopped');
  }

  async finishUtterance() {
    await flushPromises();
    this.current?.resolve('finished');
    await flushPromises();
  }

  async failUtterance() {
    await flushPromises();
    this.current?.reject(new Error('synthesis failed'));
    await flushPromises();
  }
}
