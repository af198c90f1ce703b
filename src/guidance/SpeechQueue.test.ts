import { SpeechQueue, type SpeechPriority } from './SpeechQueue';
import {
  FakeSpeechSynthesizer,
  flushPromises,
} from './test/FakeSpeechSynthesizer';

function createQueue() {
  const synthesizer = new FakeSpeechSynthesizer();
  const queue = new SpeechQueue(synthesizer);
  const speak = (priority: SpeechPriority, text: string) =>
    queue.speak(priority, text, { language: 'en' });
  return { synthesizer, queue, speak };
}

it('pauses a story for a turn prompt and resumes it', async () => {
  const { synthesizer, speak } = createQueue();
  const story = speak('story', 'The tower was built in 1890.');
  speak('prompt', 'Turn left');
  await synthesizer.finishUtterance();
  await synthesizer.finishUtterance();
  expect(synthesizer.spokenTexts).toEqual([
    'The tower was built in 1890.',
    'Turn left',
    'The tower was built in 1890.',
  ]);
  expect(await story).toBe('finished');
});

it('holds a story until the prompt has ended', async () => {
  const { synthesizer, speak } = createQueue();
  speak('prompt', 'Turn left');
  speak('story', 'The tower');
  await flushPromises();
  expect(synthesizer.spokenTexts).toEqual(['Turn left']);
  await synthesizer.finishUtterance();
  expect(synthesizer.spokenTexts).toEqual(['Turn left', 'The tower']);
});

it('speaks only the newest of the prompts that arrive during another', async () => {
  const { synthesizer, speak } = createQueue();
  speak('prompt', 'Head north');
  speak('prompt', 'Turn left');
  speak('prompt', 'Turn right');
  await synthesizer.finishUtterance();
  expect(synthesizer.spokenTexts).toEqual(['Head north', 'Turn right']);
});

it('does not resume a story that was stopped while paused', async () => {
  const { synthesizer, queue, speak } = createQueue();
  const story = speak('story', 'The tower');
  const prompt = speak('prompt', 'Turn left');
  queue.stop('story');
  await synthesizer.finishUtterance();
  expect([await story, await prompt]).toEqual(['stopped', 'finished']);
  expect(synthesizer.spokenTexts).toEqual(['The tower', 'Turn left']);
});

it('continues after a failed utterance', async () => {
  const { synthesizer, speak } = createQueue();
  const prompt = speak('prompt', 'Turn left');
  speak('story', 'The tower');
  await synthesizer.failUtterance();
  expect(await prompt).toBe('failed');
  expect(synthesizer.spokenTexts).toEqual(['Turn left', 'The tower']);
});
