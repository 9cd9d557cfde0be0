/** react-native-modal 14 prints these deprecation warnings whenever a modal opens. */
const KNOWN_WARNINGS = [
  /^InteractionManager has been deprecated/,
  /^Accessing element\.ref was removed/,
];

export function isKnownWarning(message: unknown): boolean {
  return KNOWN_WARNINGS.some((pattern) => pattern.test(String(message)));
}

export function filterKnownWarnings(): void {
  for (const level of ['warn', 'error'] as const) {
    const writeToConsole = console[level];
    console[level] = (...values: unknown[]) => {
      if (!isKnownWarning(values[0])) writeToConsole(...values);
    };
  }
}
