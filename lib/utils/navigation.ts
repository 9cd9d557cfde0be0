import { router } from 'expo-router';

import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckInMode } from '@/lib/domain/checkIn';

/** `mode` applies only when `date` has no check-in. */
export function openCheckInForm(date: CalendarDate, mode: CheckInMode = 'quick'): void {
  router.navigate({ pathname: '/check-in', params: { date, mode } });
}

export function returnToToday(): void {
  router.dismissTo('/');
}

/** A screen that a link opened has no previous screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else returnToToday();
}
