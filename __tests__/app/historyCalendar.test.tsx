import { screen, within } from 'expo-router/testing-library';

import { pressButton, pressRadio, pressTab, selectRating } from '../support/actions';
import { createCheckIn } from '../support/checkIns';
import { renderApp, TODAY, YESTERDAY, type AppOptions } from '../support/renderApp';

async function openCalendar(options: AppOptions = {}) {
  const app = await renderApp({ url: '/history', checkIns: [createCheckIn(TODAY)], ...options });
  await pressRadio('Calendar');
  return app;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

describe('days', () => {
  const checkIns = [createCheckIn(YESTERDAY, { energyMorning: 5, mood: 1 })];

  test('a day speaks its energy', async () => {
    await openCalendar({ checkIns });

    expect(getButton('Tuesday 2 June, Energy 3.7 of 5')).toBeOnTheScreen();
  });

  test('a day shows its rounded level as a digit', async () => {
    await openCalendar({ checkIns });

    expect(within(getButton(/^Tuesday 2 June/)).getByText('4')).toBeOnTheScreen();
  });

  test('choosing Mood shows each day’s mood', async () => {
    await openCalendar({ checkIns });

    await pressRadio('Mood');

    expect(getButton('Tuesday 2 June, Mood 1 of 5')).toBeOnTheScreen();
  });

  test('a check-in older than the 7-day window opens in the form', async () => {
    await openCalendar({ checkIns: [createCheckIn('2026-05-04', { mood: 5 })] });
    await pressButton('Previous month');

    await pressButton(/^Monday 4 May/);

    expect(screen.getByRole('radio', { name: /^Mood, 5 of 5/ })).toBeChecked();
  });

  test('an empty day seven days ago opens a new check-in on that date', async () => {
    await openCalendar();
    await pressButton('Previous month');

    await pressButton('Wednesday 27 May, add a check-in');

    expect(screen).toHavePathnameWithParams('/check-in?date=2026-05-27&mode=quick');
  });

  test('an empty day eight days ago is not a button', async () => {
    await openCalendar();

    await pressButton('Previous month');

    expect(screen.getByRole('group', { name: 'Tuesday 26 May, no check-in' })).toBeOnTheScreen();
  });

  test('an empty day after today is not a button', async () => {
    await openCalendar();

    expect(screen.getByRole('group', { name: 'Thursday 4 June' })).toBeOnTheScreen();
  });

  test('an edit shows on return to the calendar', async () => {
    await openCalendar({ checkIns });
    await pressButton(/^Tuesday 2 June/);
    await selectRating('Morning energy', 3);

    await pressButton('Save');
    await pressTab('History');

    expect(getButton('Tuesday 2 June, Energy 3 of 5')).toBeOnTheScreen();
  });
});

test.each([
  [0, 'Su Mo Tu We Th Fr Sa'],
  [1, 'Mo Tu We Th Fr Sa Su'],
  [6, 'Sa Su Mo Tu We Th Fr'],
])('firstWeekdayIndex %i orders the columns %s', async (firstWeekdayIndex, expectedText) => {
  await openCalendar({ preferences: { firstWeekdayIndex } });

  const headers = screen.getAllByText(/^(Mo|Tu|We|Th|Fr|Sa|Su)$/, { includeHiddenElements: true });

  expect(headers.map((header) => header.props.children).join(' ')).toBe(expectedText);
});

describe('month averages', () => {
  test('count only the displayed month', async () => {
    await openCalendar({
      checkIns: [
        createCheckIn('2026-05-31', { wakeTime: '03:00', focus: 1 }),
        createCheckIn(YESTERDAY, { wakeTime: '06:00', focus: 4 }),
        createCheckIn(TODAY, { focus: 5 }),
      ],
    });

    await pressRadio('Focus');

    expect(screen.getByLabelText('Check-ins, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average sleep, 7.5 hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average focus, 4.5 of 5')).toBeOnTheScreen();
  });

  test('are absent in a month without a check-in', async () => {
    await openCalendar({ checkIns: [createCheckIn('2026-05-31')] });

    expect(screen.getByLabelText('Average sleep, none')).toBeOnTheScreen();
  });
});

describe('month navigation', () => {
  const checkIns = [createCheckIn('2017-03-14'), createCheckIn(TODAY)];

  async function pickMarch2017() {
    await pressButton(/choose a month$/);
    await pressRadio('2017');
    await pressRadio('March 2017');
  }

  test('stops at today’s month', async () => {
    await openCalendar();

    expect(getButton('Next month')).toBeDisabled();
  });

  test('stops at the month of the first check-in', async () => {
    await openCalendar({ checkIns: [createCheckIn('2026-04-30')] });

    await pressButton('Previous month');
    await pressButton('Previous month');

    expect(screen.getByText('April 2026')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
  });

  test('reaches a check-in dated in the next month', async () => {
    await openCalendar({ now: '2026-06-30T12:00:00Z', checkIns: [createCheckIn('2026-07-01')] });

    await pressButton('Next month');

    expect(getButton('Wednesday 1 July, Energy 3 of 5')).toBeOnTheScreen();
  });

  test('follows today into a new month', async () => {
    const { advanceMinutes } = await openCalendar({ now: '2026-06-30T23:59:00Z' });

    await advanceMinutes(2);

    expect(getButton('Today, Wednesday 1 July, add a check-in')).toBeOnTheScreen();
  });

  test('the picker reaches a month nine years back in three taps', async () => {
    await openCalendar({ checkIns });

    await pickMarch2017();

    expect(getButton('Tuesday 14 March 2017, Energy 3 of 5')).toBeOnTheScreen();
  });

  test('the picker omits years without a check-in', async () => {
    await openCalendar({ checkIns });

    await pressButton(/choose a month$/);

    expect(screen.getAllByRole('radio', { name: /^\d{4}$/ })).toHaveLength(2);
  });

  test('the picker disables months outside the bounds', async () => {
    await openCalendar({ checkIns });

    await pressButton(/choose a month$/);

    expect(screen.getByRole('radio', { name: 'July 2026' })).toBeDisabled();
  });

  test.each([
    ['This month', 'June 2026'],
    ['Cancel', 'March 2017'],
  ])('%s in the picker of March 2017 leads to %s', async (buttonName, expectedTitle) => {
    await openCalendar({ checkIns });
    await pickMarch2017();
    await pressButton(/choose a month$/);

    await pressButton(buttonName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

test('Try again loads the month that failed to load', async () => {
  const { database } = await openCalendar();
  database.failStatements(/BETWEEN/);
  await pressButton('Previous month');
  database.clearFaults();

  await pressButton('Try again');

  expect(screen.getByText('May 2026')).toBeOnTheScreen();
});
