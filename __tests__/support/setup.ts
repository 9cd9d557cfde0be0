import { format } from 'node:util';

import * as fc from 'fast-check';

import { isKnownWarning } from '@/dev/knownWarnings';

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./ModalMock'));

fc.configureGlobal({ seed: 20260603 });

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      if (!isKnownWarning(values[0])) consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
