import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { RestoreStep } from '@/components/restore/RestoreStep';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRestore } from '@/lib/hooks/useRestore';

export default function RestoreRoute(): ReactElement {
  const { state, chooseFile, confirmRestore } = useRestore();
  // The screen stays open until it can show the transaction's result.
  usePreventRemove(state.step === 'writing', () => {});

  return (
    <ScreenContainer>
      <StackHeader title="Restore" exit="back" />
      <RestoreStep state={state} onChooseFile={chooseFile} onConfirm={confirmRestore} />
    </ScreenContainer>
  );
}
