import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';

import { addDays } from '@/lib/domain/calendarDate';
import { formatCalendarDate } from '@/lib/utils/dateFormat';

import { fillQuickFields, pressButton, pressTab, selectRating } from '../support/actions';
import { createCheckIn } from '../support/checkIns';
import { createExportText } from '../support/exports';
import { flushUpdates, renderApp, TODAY } from '../support/renderApp';

const HOUR_MS = 3_600_000;

/** Zones without clock changes, so that the model needs no time zone database. */
const UTC_OFFSET_HOURS = { UTC: 0, 'Pacific/Kiritimati': 14, 'Pacific/Pago_Pago': -11 };

/** What the app should hold, without SQL, caching or the app's own streak rule. */
class ReferenceModel {
  entries = new Map<string, { mood: number; updatedAt: string }>();
  now = new Date(`${TODAY}T12:00:00Z`);
  timeZone = 'UTC';

  get today() {
    return new Date(this.now.getTime() + UTC_OFFSET_HOURS[this.timeZone] * HOUR_MS)
      .toISOString()
      .slice(0, 10);
  }

  get streak() {
    const endDate = this.entries.has(this.today) ? this.today : addDays(this.today, -1);
    let dayCount = 0;
    while (this.entries.has(addDays(endDate, -dayCount))) dayCount++;
    return dayCount;
  }

  get dates() {
    return [...this.entries.keys()].sort();
  }
}

async function openRoute(url: string) {
  act(() => router.navigate(url));
  await flushUpdates();
}

/** Each step drives the real screens, updates the model and ends on Today. */
const STEPS = {
  /** A save, a backfill or an edit, depending on the date. */
  async save(_app, model: ReferenceModel, { dayOffset, mood }) {
    const date = addDays(model.today, dayOffset);
    await openRoute(`/check-in?date=${date}`);
    if (!model.entries.has(date)) await fillQuickFields();
    await selectRating('Mood', mood);
    await pressButton('Save');
    model.entries.set(date, { mood, updatedAt: model.now.toISOString() });
  },

  async delete(_app, model: ReferenceModel, { rowIndex }) {
    const date = model.dates.reverse()[rowIndex];
    if (!date) return;
    await pressTab('History');
    await pressButton(`Delete ${formatCalendarDate(date, model.today)}`);
    await pressButton('Delete');
    await pressTab('Today');
    model.entries.delete(date);
  },

  async restore(app, model: ReferenceModel, { dayOffsets, mood, ageHours }) {
    const updatedAt = new Date(model.now.getTime() - ageHours * HOUR_MS).toISOString();
    const dates = dayOffsets.map((dayOffset) => addDays(model.today, dayOffset));
    app.fileService.pickedText = await createExportText({
      checkIns: dates.map((date) => createCheckIn(date, { mood, updatedAt })),
    });
    const winningDates = dates.filter(
      (date) => updatedAt > (model.entries.get(date)?.updatedAt ?? ''),
    );
    await openRoute('/restore');
    await pressButton('Choose a file');
    if (winningDates.length > 0) await pressButton('Restore');
    await pressButton('Back');
    for (const date of winningDates) model.entries.set(date, { mood, updatedAt });
  },

  async advanceClock(app, model: ReferenceModel, { hourCount }) {
    model.now = new Date(model.now.getTime() + hourCount * HOUR_MS);
    await app.resumeApp(model.now.toISOString());
  },

  async changeZone(app, model: ReferenceModel, { timeZone }) {
    model.timeZone = timeZone;
    app.clock.preferences = { ...app.clock.preferences, timeZone };
    await app.resumeApp();
  },
};

const mood = fc.integer({ min: 1, max: 5 });
const stepArbitrary = fc.oneof(
  fc.record({ name: fc.constant('save'), dayOffset: fc.constantFrom(0, -1), mood }),
  fc.record({ name: fc.constant('save'), dayOffset: fc.integer({ min: -7, max: 0 }), mood }),
  fc.record({ name: fc.constant('delete'), rowIndex: fc.nat(3) }),
  fc.record({
    name: fc.constant('restore'),
    dayOffsets: fc.subarray([-9, -3, -2, -1, 0, 1]),
    mood,
    ageHours: fc.nat(30),
  }),
  fc.record({ name: fc.constant('advanceClock'), hourCount: fc.integer({ min: 1, max: 40 }) }),
  fc.record({
    name: fc.constant('changeZone'),
    timeZone: fc.constantFrom(...Object.keys(UTC_OFFSET_HOURS)),
  }),
);

test.each(
  fc.sample(fc.array(stepArbitrary, { minLength: 20, maxLength: 20 }), 10).map((steps) => [steps]),
)(
  'random sequence %# leaves the app equal to the reference model after every step',
  async (steps) => {
    const app = await renderApp({ settings: { celebratedAt: '2026-01-01T00:00:00.000Z' } });
    const model = new ReferenceModel();

    for (const step of steps) {
      await STEPS[step.name](app, model, step);

      expect(await app.database.readCheckIns()).toMatchObject(
        model.dates.map((date) => ({ date, ...model.entries.get(date) })),
      );
      expect(screen.getByLabelText(new RegExp(`^Streak, ${model.streak} of 21`))).toBeOnTheScreen();
      expect(
        screen.getByText(model.entries.has(model.today) ? 'Checked in' : 'No check-in yet'),
      ).toBeOnTheScreen();
    }
  },
);
