import { impactAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createDeviceServices } from '@/lib/services/device/createDeviceServices';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../support/notificationsMock').notificationsMock,
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const services = createDeviceServices();

test('opens a new database connection rather than a cached one', async () => {
  await services.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('daycrest.db', { useNewConnection: true });
});

test.each([
  [
    { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: 1 },
    { timeZone: 'America/New_York', uses24HourClock: false, firstWeekdayIndex: 0 },
  ],
  [
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
    { timeZone: 'Europe/Berlin', uses24HourClock: true, firstWeekdayIndex: 1 },
  ],
])('the clock reads the current calendar %j', (calendar, expected) => {
  jest.mocked(getCalendars).mockReturnValue([calendar]);

  expect(services.clock.getCalendarPreferences()).toEqual(expected);
});

test.each([
  ['GMT+08:00', 'Etc/GMT-8'],
  ['GMT-03:00', 'Etc/GMT+3'],
])('the clock names the offset %s as %s', (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);

  expect(services.clock.getCalendarPreferences().timeZone).toBe(expected);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the appearance %s as the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.applyNativeAppearance(appearance, '#131A1A');

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('applies the window background', () => {
  services.applyNativeAppearance('light', '#F7F5F0');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F7F5F0');
});

test('plays a light haptic and ignores its failure', () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('Injected failure'));

  services.playHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
