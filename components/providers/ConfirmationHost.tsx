import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ConfirmationModal } from '@/components/ui/ConfirmationModal';
import { ConfirmationContext, type ConfirmationRequest } from '@/lib/hooks/useConfirmation';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

/** Shows one dialog at a time. A request during another one, such as a double tap, is declined. */
export function ConfirmationHost({ children }: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const isOpenRef = useRef(false);

  const requestConfirmation = useCallback(async (request: ConfirmationRequest) => {
    if (isOpenRef.current) return false;
    isOpenRef.current = true;
    const isConfirmed = await new Promise<boolean>((resolve) => setPending({ request, resolve }));
    isOpenRef.current = false;
    setPending(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmationModal {...pending.request} onClose={pending.resolve} />}
    </ConfirmationContext>
  );
}
