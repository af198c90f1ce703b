/** Shared by the app's forms and the server's schemas. */
export const COURSE_LIMITS = {
  titleLength: 120,
  descriptionLength: 2000,
  lessonCount: 100,
  bodyLength: 10_000,
  promptLength: 2000,
  answerLength: 5000,
  feedbackLength: 2000,
};
