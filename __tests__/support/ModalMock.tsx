import { useEffect, useEffectEvent } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's mock, this calls `onDismiss` once it is hidden, as the iOS modal does. */
export default function ModalMock({ visible, onDismiss, children }: ModalProps) {
  const handleHide = useEffectEvent(() => {
    if (Platform.OS === 'ios') onDismiss?.();
  });
  useEffect(() => {
    if (!visible) handleHide();
  }, [visible]);

  return visible ? <View>{children}</View> : null;
}
