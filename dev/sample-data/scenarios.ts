import { addDays, type CalendarDate } from '@/lib/domain/calendarDate';
import { REMINDER_GROUP_ID } from '@/lib/notifications/reminderScheduler';

import { createSampleId, generateCheckIns } from './generateCheckIns';
import { INSIGHT_SCENARIOS } from './insightScenarios';
import type { DatabaseSeed, Scenario } from './seedDatabase';

/** A person who has taken the quiz, has seen the celebration and exported yesterday. */
function createEstablishedSeed(today: CalendarDate, count: number, gapRate: number): DatabaseSeed {
  const timestamp = `${addDays(today, -1)}T20:00:00.000Z`;
  return {
    checkIns: generateCheckIns({ count, endDate: today, gapRate }),
    chronotypeResults: [
      { id: createSampleId(1), type: 'bear', answers: [1, 1, 0, 1, 2], takenAt: timestamp },
    ],
    settings: {
      celebratedAt: timestamp,
      lastExportedAt: timestamp,
      reminderEnabled: true,
      notificationId: REMINDER_GROUP_ID,
    },
  };
}

/** The values of the preview's `?scenario=` parameter. */
export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': () => ({ settings: { onboardingDone: false } }),
  empty: () => ({}),
  'one-day': (today) => ({ checkIns: generateCheckIns({ count: 1, endDate: today }) }),
  'five-days': (today) => ({ checkIns: generateCheckIns({ count: 5, endDate: today }) }),
  locked: (today) => ({ checkIns: generateCheckIns({ count: 6, endDate: addDays(today, -1) }) }),
  celebration: (today) => ({ checkIns: generateCheckIns({ count: 21, endDate: today }) }),
  'quick-only': (today) => ({
    checkIns: generateCheckIns({ count: 32, endDate: today, modes: ['quick'], gapRate: 0.15 }),
  }),
  'thirty-days': (today) => createEstablishedSeed(today, 30, 0),
  'sixty-days': (today) => createEstablishedSeed(today, 60, 0.08),
  'one-year': (today) => createEstablishedSeed(today, 365, 0),
  'ten-years': (today) => createEstablishedSeed(today, 3650, 0),
  ...INSIGHT_SCENARIOS,
};
