import type { SpeechSynthesizer } from '../../../src/platform';
import { recordDeviceEvent, type SimulatedDevice } from '../../simulatedDevice';

/** Faster than a voice, to keep up with simulated driving. */
const DURATION_PER_CHARACTER_MS = 12;

/** Records each phrase as a device event instead of playing it. */
export function createSimulatedSpeechSynthesizer(
  device: SimulatedDevice,
): SpeechSynthesizer {
  const stopCallbacks = new Set<() => void>();
  return {
    hasVoice: async language =>
      device.getState().voiceLanguages.includes(language.split('-')[0]),
    speak(text, { rate = 1 }) {
      recordDeviceEvent(device, { kind: 'speech', text });
      return new Promise(resolve => {
        const stopUtterance = (): void => resolve('stopped');
        stopCallbacks.add(stopUtterance);
        setTimeout(
          () => {
            stopCallbacks.delete(stopUtterance);
            resolve('finished');
          },
          (text.length * DURATION_PER_CHARACTER_MS) / rate,
        );
      });
    },
    stop: async () => stopCallbacks.forEach(stopUtterance => stopUtterance()),
  };
}
