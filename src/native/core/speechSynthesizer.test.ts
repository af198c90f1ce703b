import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { createNativeSpeechSynthesizer } from './speechSynthesizer';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn(async () => 'utterance-1'),
  stop: jest.fn(),
  getAvailableVoices: async () => [
    { language: 'ru_RU' },
    { language: 'kab-DZ' },
  ],
  onFinish: jest.fn(),
  onStopped: jest.fn(),
  onError: jest.fn(),
}));

function emitEvent(name: 'onFinish' | 'onStopped' | 'onError') {
  void jest.mocked(Speech[name]).mock.calls[0][0]({ id: 'utterance-1' });
}

function startUtterance() {
  const synthesizer = createNativeSpeechSynthesizer();
  return {
    synthesizer,
    outcome: synthesizer.speak('Turn left', { language: 'en' }),
  };
}

const waitUntilQueued = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['onFinish', 'finished'],
  ['onStopped', 'stopped'],
] as const)('resolves %s as %s', async (eventName, expected) => {
  const { outcome } = startUtterance();
  await waitUntilQueued();
  emitEvent(eventName);
  expect(await outcome).toBe(expected);
});

it('resolves when the event precedes the utterance id', async () => {
  const { outcome } = startUtterance();
  emitEvent('onFinish');
  expect(await outcome).toBe('finished');
});

it('rejects after a synthesis error', async () => {
  const { outcome } = startUtterance();
  await waitUntilQueued();
  emitEvent('onError');
  await expect(outcome).rejects.toThrow(
    'speech synthesis failed for language en',
  );
});

it('resolves a stopped utterance that receives no event', async () => {
  const { synthesizer, outcome } = startUtterance();
  await waitUntilQueued();
  await synthesizer.stop();
  expect(await outcome).toBe('stopped');
});

it.each([
  ['ios', 0.5],
  ['android', 1],
] as const)('passes the normal rate on %s as %d', (platformName, rate) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  startUtterance();
  expect(Speech.speak).toHaveBeenCalledWith('Turn left', {
    language: 'en',
    rate,
    ducking: true,
    silentMode: 'ignore',
  });
});

it.each([
  ['ru', true],
  ['ru-BY', true],
  ['ka', false],
])('matches %s to a voice by base language: %s', async (language, expected) => {
  expect(await createNativeSpeechSynthesizer().hasVoice(language)).toBe(
    expected,
  );
});
