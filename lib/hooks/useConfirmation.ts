import { createRequiredContext } from '@/lib/utils/requiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button, for a message that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves once the dialog is hidden, when it is safe to navigate or to open another modal. */
type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext');
