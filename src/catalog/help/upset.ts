import { defineHelpCards } from './defineHelpCards';

export const UPSET_CARDS = defineHelpCards('upset', [
  { id: 'upset-breathe', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  { id: 'upset-nothing-to-fix', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  { id: 'upset-ask', stage: 'open', helpfulObservations: ['listenedFully'], hasScript: true },
  { id: 'upset-attention', stage: 'open', helpfulObservations: ['listenedFully'], hasScript: true },
  {
    id: 'upset-reflect',
    stage: 'reflect',
    helpfulObservations: ['checkedUnderstanding'],
    hasScript: true,
  },
  {
    id: 'upset-check',
    stage: 'reflect',
    helpfulObservations: ['checkedUnderstanding'],
    hasScript: true,
  },
  { id: 'upset-ask-need', stage: 'respond', helpfulObservations: ['heardNeed'], hasScript: true },
  {
    id: 'upset-acknowledge',
    stage: 'respond',
    helpfulObservations: ['heardNeed'],
    hasScript: true,
  },
  {
    id: 'upset-hug',
    stage: 'respond',
    topics: ['touch'],
    helpfulObservations: ['heardNeed'],
    hasScript: true,
  },
]);
