import type { CalendarDate } from '@/lib/domain/calendarDate';

/** One day's habit and the outcome that is compared with it. */
export interface Observation {
  /** The date of the check-in that holds the outcome. */
  date: CalendarDate;
  hasHabit: boolean;
  outcome: number;
}

export function groupOutcomes(observations: Observation[]): {
  withHabit: number[];
  withoutHabit: number[];
} {
  return {
    withHabit: observations.filter(({ hasHabit }) => hasHabit).map(({ outcome }) => outcome),
    withoutHabit: observations.filter(({ hasHabit }) => !hasHabit).map(({ outcome }) => outcome),
  };
}
