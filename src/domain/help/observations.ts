/**
 * Answers to "What did you notice?". Each describes the user's own behavior or what was said,
 * never the partner's mood. Ids are permanent: Help memories and backups store them.
 */
export const OBSERVATIONS = [
  'slowingDownHelped',
  'pausingHelped',
  'askedFirst',
  'listenedFully',
  'checkedUnderstanding',
  'heardNeed',
  'tookResponsibility',
  'apologized',
  'agreedNextStep',
  'acceptedAnswer',
  'gaveSpace',
  'helpedAsAsked',
  'hardToStayCalm',
  'hardToWait',
  'advisedTooSoon',
  'gotDefensive',
  'notTalkedYet',
] as const;
export type Observation = (typeof OBSERVATIONS)[number];
