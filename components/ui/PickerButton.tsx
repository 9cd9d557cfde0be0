import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PickerRequest } from '@/lib/services/services';
import { useServices } from '@/lib/services/ServicesContext';

import { Touchable } from './Touchable';

interface PickerButtonProps extends PropsWithChildren {
  spokenLabel: string;
  request: PickerRequest;
  onChange: (value: string) => void;
  style: StyleProp<ViewStyle>;
}

/** A button that opens the platform's date or time picker. */
export function PickerButton({
  spokenLabel,
  request,
  onChange,
  style,
  children,
}: PickerButtonProps): ReactElement {
  const { Picker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closePicker(value: string | null): void {
    setIsOpen(false);
    if (value !== null) onChange(value);
  }

  return (
    <View>
      <Touchable aria-label={spokenLabel} onPress={openPicker} style={style}>
        {children}
      </Touchable>
      {isOpen && <Picker request={request} onClose={closePicker} />}
    </View>
  );
}
