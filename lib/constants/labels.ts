import type { CheckInMode } from '@/lib/domain/checkIn';
import type { Metric } from '@/lib/domain/metrics';

export const MODE_LABELS: Record<CheckInMode, string> = {
  quick: 'Quick',
  standard: 'Standard',
  deep: 'Deep',
};

export const METRIC_LABELS: Record<Metric, string> = {
  sleep: 'Sleep',
  energy: 'Energy',
  mood: 'Mood',
  focus: 'Focus',
  stress: 'Stress',
};

/** The words for ratings 1 to 5. */
export const RATING_LABELS = {
  energy: ['Drained', 'Low', 'Steady', 'High', 'Buzzing'],
  mood: ['Very low', 'Low', 'Okay', 'Good', 'Great'],
  focus: ['Scattered', 'Distracted', 'Okay', 'Focused', 'Sharp'],
  stress: ['None', 'Mild', 'Moderate', 'High', 'Very high'],
  sleepQuality: ['Very poor', 'Poor', 'Fair', 'Good', 'Excellent'],
} as const;

export const SAVE_ERROR_MESSAGE = 'Could not save, try again';

export const NOTIFICATIONS_OFF_MESSAGE = 'Notifications are off in system settings';
