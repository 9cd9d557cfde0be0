import { useState } from 'react';

interface ModalResult<Result> {
  /** Starts hiding the modal. `onClose` receives `result` once it is hidden. */
  closeWith: (result: Result) => void;
  modalProps: { isVisible: boolean; onDismiss: () => void; onHidden: () => void };
}

/** Holds the state of a modal that opens on mount and reports one result. */
export function useModalResult<Result>(
  dismissedResult: Result,
  onClose: (result: Result) => void,
): ModalResult<Result> {
  const [outcome, setOutcome] = useState<{ result: Result } | null>(null);
  // The first result is final: a second tap during the fade-out changes nothing.
  const closeWith = (result: Result): void => setOutcome((current) => current ?? { result });

  return {
    closeWith,
    modalProps: {
      isVisible: outcome === null,
      onDismiss: () => closeWith(dismissedResult),
      onHidden: () => onClose(outcome ? outcome.result : dismissedResult),
    },
  };
}
