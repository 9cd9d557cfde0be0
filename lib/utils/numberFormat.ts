import { RATING_RANGE } from '@/lib/domain/checkIn';
import { MINUTES_PER_HOUR } from '@/lib/domain/clockTime';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

function roundToTenthsOfHour(minutes: number): number {
  return Math.round((minutes * 10) / MINUTES_PER_HOUR) / 10;
}

/** Returns "7.5 h" or "8 h", with a no-break space. */
export function formatHours(minutes: number): string {
  return `${roundToTenthsOfHour(minutes)}\u00A0h`;
}

/** Returns "7.5 hours", for screen readers. */
export function formatSpokenHours(minutes: number): string {
  return formatCount(roundToTenthsOfHour(minutes), 'hour');
}

/** Returns "48 min", "2 h" or "1 h 59 min", with no-break spaces. `minutes` must be whole. */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const remainderText = `${minutes % MINUTES_PER_HOUR}\u00A0min`;
  if (hours === 0) return remainderText;
  return minutes % MINUTES_PER_HOUR === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h ${remainderText}`;
}

/** Returns "3.7" or "3.0". */
export function formatAverageRating(rating: number): string {
  return (Math.round(rating * 10) / 10).toFixed(1);
}

/** Returns "3.7 of 5" or "3 of 5", for screen readers. */
export function formatSpokenRating(rating: number): string {
  return `${Number(formatAverageRating(rating))} of ${RATING_RANGE.max}`;
}

/** Returns "3,650". */
export function formatInteger(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "1 day" or "3,650 days". The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  return `${NUMBER_FORMAT.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
