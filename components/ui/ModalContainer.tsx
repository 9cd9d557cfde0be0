import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_DURATION_MS, RADIUS, SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';
import { useAnimationDuration } from '@/lib/hooks/useMotion';

import { TapGuard } from './TapGuard';

interface ModalContainerProps extends PropsWithChildren {
  label: string;
  placement?: 'center' | 'bottom';
  isVisible: boolean;
  /** Called for a press on the backdrop, Android's back button and the iOS escape gesture. */
  onDismiss: () => void;
  /** Navigate or open another modal only from here: iOS presents one modal at a time. */
  onHidden: () => void;
}

const MAX_MODAL_WIDTH = 420;

/** The only wrapper of react-native-modal. */
export function ModalContainer({
  label,
  placement = 'center',
  isVisible,
  onDismiss,
  onHidden,
  children,
}: ModalContainerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = Math.max(1, useAnimationDuration(FADE_DURATION_MS));

  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropOpacity={0.6}
      backdropTransitionInTiming={durationMs}
      // A longer backdrop transition flickers when the modal hides.
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      // The default backdrop is an unlabelled button for screen readers.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={{ flex: 1, backgroundColor: colors.backdrop }}
        />
      }
      onBackButtonPress={onDismiss}
      // `onModalHide` precedes the native dismissal on iOS, which then refuses the next modal.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      style={styles.modal}
    >
      <TapGuard style={styles.guard}>
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <View
            style={[
              styles.safeArea,
              styles[placement],
              { paddingTop: insets.top + SPACING.md, paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            <View
              onAccessibilityEscape={onDismiss}
              style={[
                styles.surface,
                { backgroundColor: colors.cardBackground, borderColor: colors.divider },
              ]}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={
                  placement === 'center' ? styles.dialogContent : styles.sheetContent
                }
              >
                {children}
              </ScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
      </TapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  guard: { flex: 1 },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  safeArea: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  bottom: { justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_MODAL_WIDTH,
    borderWidth: 1,
    borderRadius: RADIUS.modal,
    overflow: 'hidden',
  },
  dialogContent: { gap: SPACING.md, padding: SPACING.xl },
  sheetContent: { gap: SPACING.md, padding: SPACING.lg },
});
