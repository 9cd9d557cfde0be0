/** Browser tests set `window.previewFaults` to reach the error and loading states. */
export interface PreviewFaults {
  /** Statements that match this regular expression reject. */
  failingStatements?: string;
  /** Statements that match this regular expression never settle. */
  pendingStatements?: string;
  // The following are read at launch.
  isPermissionDenied?: boolean;
  isDatabaseNewer?: boolean;
  /** Opening a picker throws a rendering error. */
  isPickerBroken?: boolean;
}

declare global {
  interface Window {
    previewFaults?: PreviewFaults;
  }
}

export async function applyStatementFaults(sql: string): Promise<void> {
  const { failingStatements, pendingStatements } = window.previewFaults ?? {};
  if (failingStatements && new RegExp(failingStatements).test(sql)) {
    throw new Error(`Injected failure: sql matches failingStatements ${failingStatements}`);
  }
  if (pendingStatements && new RegExp(pendingStatements).test(sql)) await new Promise(() => {});
}
