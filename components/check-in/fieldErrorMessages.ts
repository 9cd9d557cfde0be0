import { COUNT_RANGES, MAX_NOTE_LENGTH, type AnswerField } from '@/lib/domain/checkIn';

function formatCountError(field: keyof typeof COUNT_RANGES, noun: string): string {
  const { min, max } = COUNT_RANGES[field];
  return `Enter ${min} to ${max} ${noun}, as a whole number`;
}

export const FIELD_ERROR_MESSAGES: Record<AnswerField, string> = {
  bedTime: 'Add bedtime',
  wakeTime: 'Add wake time',
  energyMorning: 'Rate your morning energy',
  energyAfternoon: 'Rate your afternoon energy',
  energyEvening: 'Rate your evening energy',
  mood: 'Rate your mood',
  focus: 'Rate your focus',
  meals: formatCountError('meals', 'meals'),
  caffeineCount: formatCountError('caffeineCount', 'drinks'),
  lastCaffeineTime: 'Add the time of your last drink',
  morningLight: 'Choose yes or no for daylight',
  exerciseMinutes: formatCountError('exerciseMinutes', 'minutes'),
  stress: 'Rate your stress',
  peakEnergyTime: 'Add the time your energy peaked',
  slump: 'Choose how strong your slump was',
  slumpTime: 'Check the time of your slump',
  sleepQuality: 'Rate your sleep quality',
  note: `Keep your note to ${MAX_NOTE_LENGTH} characters of plain text`,
};
