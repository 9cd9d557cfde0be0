import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/device/createDeviceServices';

import { pressButton } from '../../support/actions';
import { flushUpdates, renderApp } from '../../support/renderApp';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../support/notificationsMock').notificationsMock,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';

function getPickerOptions() {
  return jest.mocked(isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

/** The date is a clock-change day in the device's zone. */
async function openPicker(fieldName: RegExp) {
  await renderApp({
    url: '/check-in',
    now: '2026-03-29T12:00:00Z',
    preferences: { timeZone: 'Europe/Berlin', uses24HourClock: false },
    settings: { appearance: 'dark' },
    services: { Picker: createDeviceServices().Picker },
  });
  await pressButton(fieldName);
}

async function emitPickerEvent(handlerName: string, ...values: unknown[]) {
  act(() => getPickerOptions()[handlerName](...values));
  await flushUpdates();
}

async function selectInstant(instant: string) {
  await emitPickerEvent('onValueChange', {}, new Date(instant));
  if (isIos) await pressButton('Done');
}

test('opens a time on a fixed date in UTC', async () => {
  await openPicker(/^Bedtime/);

  expect(getPickerOptions()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2001-01-15T23:00:00Z'),
  });
});

test('keeps 02:30 on a clock-change day', async () => {
  await openPicker(/^Bedtime/);

  await selectInstant('2001-01-15T02:30:00Z');

  expect(screen.getByText('2:30 AM')).toBeOnTheScreen();
});

test('limits the date to today and the seven days before', async () => {
  await openPicker(/^Date/);

  expect(getPickerOptions()).toMatchObject({
    mode: 'date',
    timeZoneName: 'Europe/Berlin',
    minimumDate: new Date('2026-03-22T00:00:00+01:00'),
    maximumDate: new Date('2026-03-29T23:59:00+02:00'),
  });
});

test('sets the picked date', async () => {
  await openPicker(/^Date/);

  await selectInstant('2026-03-28T00:30:00+01:00');

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('refuses a date that a picker returns outside the range', async () => {
  await openPicker(/^Date/);

  await selectInstant('2026-03-30T12:00:00Z');

  expect(
    screen.getByRole('alert', { name: 'Choose today or one of the 7 days before' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
});

if (isIos) {
  test('Done accepts the start value when the wheel did not move', async () => {
    await openPicker(/^Bedtime/);

    await pressButton('Done');

    expect(screen.getByText('11:00 PM')).toBeOnTheScreen();
  });

  test('Cancel drops the pending value', async () => {
    await openPicker(/^Bedtime/);
    await emitPickerEvent('onValueChange', {}, new Date('2001-01-15T02:30:00Z'));

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Bedtime, not set' })).toBeOnTheScreen();
  });

  test('follows the app’s appearance', async () => {
    await openPicker(/^Bedtime/);

    expect(getPickerOptions().themeVariant).toBe('dark');
  });
} else {
  test('follows the phone’s 12-hour setting', async () => {
    await openPicker(/^Bedtime/);

    expect(getPickerOptions().is24Hour).toBe(false);
  });

  test('opens again after a dismissal', async () => {
    jest.mocked(DateTimePickerAndroid.open).mockClear();
    await openPicker(/^Bedtime/);
    await emitPickerEvent('onDismiss');

    await pressButton('Bedtime, not set');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });

  test('reports an error', async () => {
    await openPicker(/^Bedtime/);

    await emitPickerEvent('onError', new Error('Injected failure'));

    expect(
      screen.getByRole('alert', { name: 'Could not open the picker, try again' }),
    ).toBeOnTheScreen();
  });
}
