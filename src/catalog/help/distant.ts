import { defineHelpCards } from './defineHelpCards';

export const DISTANT_CARDS = defineHelpCards('distant', [
  { id: 'distant-breathe', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  { id: 'distant-facts', stage: 'settle', helpfulObservations: ['slowingDownHelped'] },
  { id: 'distant-ask-once', stage: 'open', helpfulObservations: ['askedFirst'], hasScript: true },
  {
    id: 'distant-message',
    stage: 'open',
    topics: ['messaging'],
    helpfulObservations: ['askedFirst'],
    hasScript: true,
  },
  {
    id: 'distant-company',
    stage: 'open',
    topics: ['goingOut'],
    helpfulObservations: ['askedFirst'],
    hasScript: true,
  },
  {
    id: 'distant-accept-answer',
    stage: 'respond',
    helpfulObservations: ['acceptedAnswer'],
    hasScript: true,
  },
  {
    id: 'distant-follow-pace',
    stage: 'respond',
    helpfulObservations: ['acceptedAnswer'],
    hasScript: true,
  },
  { id: 'distant-leave-room', stage: 'close', helpfulObservations: ['gaveSpace'] },
  { id: 'distant-own-day', stage: 'close', helpfulObservations: ['gaveSpace'] },
]);
