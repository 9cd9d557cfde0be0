import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

interface ScreenContainerProps extends PropsWithChildren {
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
}

/** Keeps a screen clear of the system bars and the keyboard. Android is edge-to-edge too. */
export function ScreenContainer({ isTab = false, children }: ScreenContainerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the inset is not added on top of it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { backgroundColor: colors.screenBackground }]}
    >
      <View
        role="main"
        style={[styles.content, { paddingTop: insets.top, paddingBottom: bottomInset }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
