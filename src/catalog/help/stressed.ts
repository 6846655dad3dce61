import { defineHelpCards } from './defineHelpCards';

export const STRESSED_CARDS = defineHelpCards('stressed', [
  { id: 'stressed-breathe', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  { id: 'stressed-steady', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  {
    id: 'stressed-ask-support',
    stage: 'open',
    helpfulObservations: ['askedFirst', 'heardNeed'],
    hasScript: true,
  },
  {
    id: 'stressed-ask-next-hour',
    stage: 'open',
    helpfulObservations: ['askedFirst', 'heardNeed'],
    hasScript: true,
  },
  {
    id: 'stressed-follow-answer',
    stage: 'respond',
    helpfulObservations: ['helpedAsAsked'],
    hasScript: true,
  },
  {
    id: 'stressed-take-task',
    stage: 'respond',
    topics: ['belongings'],
    helpfulObservations: ['helpedAsAsked'],
    hasScript: true,
  },
  {
    id: 'stressed-meal',
    stage: 'respond',
    topics: ['food'],
    helpfulObservations: ['helpedAsAsked'],
    hasScript: true,
  },
  {
    id: 'stressed-postpone',
    stage: 'close',
    topics: ['futurePlans'],
    helpfulObservations: ['heardNeed'],
    hasScript: true,
  },
  { id: 'stressed-ask-later', stage: 'close', helpfulObservations: ['heardNeed'], hasScript: true },
]);
