import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { CalendarPreferencesContext, TimeOfDayContext, TodayContext } from '@/lib/hooks/useClock';
import { useForegroundListener } from '@/lib/hooks/useForegroundListener';
import { readClock } from '@/lib/services/readClock';
import { useServices } from '@/lib/services/ServicesContext';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Reads the clock at the start of every minute and on each return to the foreground. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [clockState, setClockState] = useState(() => readClock(clock));

  useForegroundListener(() => setClockState(readClock(clock)));
  useEffect(() => {
    const elapsedMs = clock.getInstant().getTime() % MILLISECONDS_PER_MINUTE;
    const timer = setTimeout(
      () => setClockState(readClock(clock)),
      MILLISECONDS_PER_MINUTE - elapsedMs,
    );
    return () => clearTimeout(timer);
  }, [clock, clockState]);

  const { timeZone, uses24HourClock, firstWeekdayIndex } = clockState;
  const preferences = useMemo(
    () => ({ timeZone, uses24HourClock, firstWeekdayIndex }),
    [timeZone, uses24HourClock, firstWeekdayIndex],
  );

  return (
    <CalendarPreferencesContext value={preferences}>
      <TodayContext value={clockState.date}>
        <TimeOfDayContext value={clockState.time}>{children}</TimeOfDayContext>
      </TodayContext>
    </CalendarPreferencesContext>
  );
}
