import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileService } from '@/dev/fakes/FakeFileService';
import { FakePicker } from '@/dev/fakes/FakePicker';
import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';
import { createSampleId } from '@/dev/sample-data/generateCheckIns';
import type { DatabaseSeed } from '@/dev/sample-data/seedDatabase';
import type { CalendarPreferences, Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/ServicesContext';

import { TestDatabase } from './TestDatabase';

/** A Wednesday. */
export const TODAY = '2026-06-03';
export const YESTERDAY = '2026-06-02';

export interface AppOptions extends DatabaseSeed {
  url?: string;
  /** An ISO instant. Defaults to noon UTC on `TODAY`. */
  now?: string;
  /** Defaults to UTC, the 24-hour clock and Monday. */
  preferences?: Partial<CalendarPreferences>;
  /** Replaces the seed. */
  database?: TestDatabase;
  reminderScheduler?: FakeReminderScheduler;
  fileService?: FakeFileService;
  services?: Partial<Services>;
}

/** Runs the timers and promises that an interaction starts: queries, fades and navigation. */
export async function flushUpdates() {
  for (let round = 0; round < 9; round++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

let idCount = 0;

/** Renders the real routes on real SQLite, with fakes for the other services. */
export async function renderApp(options: AppOptions = {}) {
  jest.useRealTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  const database = options.database ?? (await TestDatabase.create(options));
  const clock = new FakeClock(new Date(options.now ?? `${TODAY}T12:00:00Z`), {
    timeZone: 'UTC',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
    ...options.preferences,
  });
  const reminderScheduler = options.reminderScheduler ?? new FakeReminderScheduler();
  const fileService = options.fileService ?? new FakeFileService();
  const services: Services = {
    openConnection: database.openConnection,
    clock,
    generateId: () => createSampleId(1_000_000 + idCount++),
    reminderScheduler,
    fileService,
    openSystemSettings: jest.fn(async () => {}),
    Picker: FakePicker,
    playHaptic: jest.fn(),
    applyNativeAppearance: jest.fn(),
    ...options.services,
  };

  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('./app', { initialUrl: options.url ?? '/', wrapper: Wrapper });
  await flushUpdates();

  /** Sends the app to the foreground, at the ISO instant `now` if given. */
  async function resumeApp(now?: string) {
    if (now) clock.instant = new Date(now);
    act(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('active')),
    );
    await flushUpdates();
  }

  /** Lets `minuteCount` minutes pass while the app stays open. */
  async function advanceMinutes(minuteCount: number) {
    clock.instant = new Date(clock.instant.getTime() + minuteCount * 60_000);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();
  }

  /** Restarts the app on the same database. */
  function relaunchApp() {
    screen.unmount();
    return renderApp({
      database,
      reminderScheduler,
      fileService,
      now: clock.instant.toISOString(),
      preferences: clock.preferences,
    });
  }

  return {
    database,
    clock,
    reminderScheduler,
    fileService,
    services,
    resumeApp,
    advanceMinutes,
    relaunchApp,
  };
}
