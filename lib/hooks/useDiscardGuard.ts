import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** While `hasEdits`, every way out of the screen waits for `confirmDiscard` to resolve true. */
export function useDiscardGuard(hasEdits: boolean, confirmDiscard: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(hasEdits, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
