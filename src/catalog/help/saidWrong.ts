import { defineHelpCards } from './defineHelpCards';

export const SAID_WRONG_CARDS = defineHelpCards('saidWrong', [
  { id: 'said-wrong-breathe', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  { id: 'said-wrong-steady', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  {
    id: 'said-wrong-ask-impact',
    stage: 'open',
    helpfulObservations: ['listenedFully'],
    hasScript: true,
  },
  {
    id: 'said-wrong-listen',
    stage: 'open',
    helpfulObservations: ['listenedFully'],
    hasScript: true,
  },
  {
    id: 'said-wrong-reflect',
    stage: 'reflect',
    helpfulObservations: ['listenedFully'],
    hasScript: true,
  },
  {
    id: 'said-wrong-apologize',
    stage: 'respond',
    helpfulObservations: ['apologized'],
    hasScript: true,
  },
  {
    id: 'said-wrong-take-responsibility',
    stage: 'respond',
    helpfulObservations: ['apologized'],
    hasScript: true,
  },
  {
    id: 'said-wrong-offer-fix',
    stage: 'close',
    helpfulObservations: ['agreedNextStep'],
    hasScript: true,
  },
  {
    id: 'said-wrong-one-change',
    stage: 'close',
    helpfulObservations: ['agreedNextStep'],
    hasScript: true,
  },
]);
