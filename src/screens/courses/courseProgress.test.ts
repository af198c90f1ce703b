import { findNextLesson } from './courseProgress';

function createLesson(id: string, fields = {}) {
  return {
    id,
    isCompleted: true,
    hasAssignment: false,
    submissionStatus: null,
    ...fields,
  };
}

it.each([
  ['an incomplete lesson', { isCompleted: false }, 'first'],
  [
    'a failed assignment',
    { hasAssignment: true, submissionStatus: 'failed' },
    'first',
  ],
  ['an assignment added after completion', { hasAssignment: true }, 'first'],
  [
    'the lesson after a pending answer',
    { hasAssignment: true, submissionStatus: 'submitted' },
    'second',
  ],
])('continues at %s', (_name, fields, expectedId) => {
  expect(
    findNextLesson([
      createLesson('first', fields),
      createLesson('second', { isCompleted: false }),
    ])?.id,
  ).toBe(expectedId);
});

it('has no next lesson when all are completed', () => {
  expect(findNextLesson([createLesson('first')])).toBeUndefined();
});
