import { createRequiredContext } from '@/lib/utils/requiredContext';

type DisplayToast = (message: string) => void;

export const [ToastContext, useToast] = createRequiredContext<DisplayToast>('ToastContext');
