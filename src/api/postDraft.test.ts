import {
  createPostRequest,
  EMPTY_DRAFT,
  findPollProblem,
  findTextProblem,
} from './postDraft';

const location = { lat: 41.9, lng: 41.78 };

it.each([
  ['post', ' ', 0, false, 'empty'],
  ['post', '', 1, false, null],
  ['post', '', 1, true, 'pollQuestion'],
  ['pulse', '', 1, false, 'textRequired'],
  ['pulse', '🌊'.repeat(280), 0, false, null],
  ['pulse', 'a'.repeat(281), 0, false, 'tooLong'],
])(
  'checks the text of a %s, case %#',
  (kind, text, mediaCount, hasPoll, expectedProblem) => {
    expect(findTextProblem(kind, text, mediaCount, hasPoll)).toBe(
      expectedProblem,
    );
  },
);

it.each([
  [['Tea', ' '], 'pollOptions'],
  [['Tea', 'tea '], 'pollRepeat'],
  [['Tea', '', 'Coffee'], null],
])('checks the poll options %j', (pollOptions, expectedProblem) => {
  expect(findPollProblem({ ...EMPTY_DRAFT, pollOptions })).toBe(
    expectedProblem,
  );
});

it('sends no location unless the author shares it', () => {
  expect(
    createPostRequest({ ...EMPTY_DRAFT, text: 'Hi' }, location).location,
  ).toBeNull();
});

it("sends a tagged place instead of the author's location", () => {
  const draft = {
    ...EMPTY_DRAFT,
    sharesLocation: true,
    place: { id: 'place-1' },
  };
  expect(createPostRequest(draft, location)).toMatchObject({
    placeId: 'place-1',
    location: null,
  });
});
