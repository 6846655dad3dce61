import { defineHelpCards } from './defineHelpCards';

export const ARGUED_CARDS = defineHelpCards('argued', [
  { id: 'argued-breathe', stage: 'settle', helpfulObservations: ['pausingHelped'] },
  { id: 'argued-relax', stage: 'settle', helpfulObservations: ['pausingHelped'] },
  { id: 'argued-pause', stage: 'open', helpfulObservations: ['pausingHelped'], hasScript: true },
  { id: 'argued-calm-down', stage: 'reflect', helpfulObservations: ['pausingHelped'] },
  { id: 'argued-no-venting', stage: 'reflect', helpfulObservations: ['pausingHelped'] },
  {
    id: 'argued-listen-first',
    stage: 'respond',
    helpfulObservations: ['listenedFully'],
    hasScript: true,
  },
  {
    id: 'argued-own-part',
    stage: 'respond',
    helpfulObservations: ['tookResponsibility'],
    hasScript: true,
  },
  {
    id: 'argued-next-step',
    stage: 'close',
    helpfulObservations: ['agreedNextStep'],
    hasScript: true,
  },
  {
    id: 'argued-next-time',
    stage: 'close',
    topics: ['pastConflict'],
    helpfulObservations: ['agreedNextStep'],
    hasScript: true,
  },
]);
