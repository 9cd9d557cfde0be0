import { useRef, useState } from 'react';

import { SAVE_ERROR_MESSAGE } from '@/lib/constants/labels';

import { useToast } from './useToast';

export interface Submission<Input> {
  submit: (input: Input) => Promise<void>;
  isSaved: boolean;
}

/**
 * Runs `save` until it first resolves true, ignoring calls while it runs so that a double tap saves
 * once. `save` resolves false when the user backs out. A rejection shows the save error.
 */
export function useSubmission<Input>(save: (input: Input) => Promise<boolean>): Submission<Input> {
  const displayToast = useToast();
  const isLockedRef = useRef(false);
  const [isSaved, setIsSaved] = useState(false);

  async function submit(input: Input): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const hasSaved = await save(input).catch(() => {
      displayToast(SAVE_ERROR_MESSAGE);
      return false;
    });
    isLockedRef.current = hasSaved;
    setIsSaved(hasSaved);
  }

  return { submit, isSaved };
}
