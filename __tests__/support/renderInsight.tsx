import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { CalendarPreferencesContext } from '@/lib/hooks/useClock';

import { flushUpdates } from './renderApp';

/** Renders a part of the Insights tab without the router or the database. */
export async function renderInsight(element: ReactElement, uses24HourClock = true) {
  jest.useFakeTimers();
  render(
    <CalendarPreferencesContext value={{ timeZone: 'UTC', uses24HourClock, firstWeekdayIndex: 1 }}>
      {element}
    </CalendarPreferencesContext>,
  );
  await flushUpdates();
}
