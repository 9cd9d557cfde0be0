import {
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { ReduceMotionContext } from '@/lib/hooks/useMotion';

export interface ScrollContentHandle {
  scrollToView(view: HostInstance): void;
}

interface ScrollContentProps extends PropsWithChildren {
  ref?: Ref<ScrollContentHandle>;
  style?: StyleProp<ViewStyle>;
}

/** A screen's padded, scrolling column. It brings the focused input into view above the keyboard. */
export function ScrollContent({ ref, style, children }: ScrollContentProps): ReactElement {
  const isMotionReduced = use(ReduceMotionContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback(
    (view: HostInstance) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - SPACING.xxxl),
          animated: !isMotionReduced,
        });
      });
    },
    [isMotionReduced],
  );
  useImperativeHandle(ref, () => ({ scrollToView }), [scrollToView]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (focusedInput) scrollToView(focusedInput);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
