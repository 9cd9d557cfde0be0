import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '@/components/ui/Toast';
import { ToastContext } from '@/lib/hooks/useToast';

const TOAST_DURATION_MS = 4000;

/** Shows one toast at a time: a new one replaces the current one and restarts the timer. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const displayToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={displayToast}>
      {children}
      {toast && <Toast key={toast.message} message={toast.message} />}
    </ToastContext>
  );
}
