import type { PropsWithChildren, ReactElement } from 'react';

import { useModalResult } from '@/lib/hooks/useModalResult';
import type { PickerProps } from '@/lib/services/services';

import { ButtonRow } from './ButtonRow';
import { ModalContainer } from './ModalContainer';
import { Typography } from './Typography';

interface PickerSheetProps extends PropsWithChildren {
  title: string;
  /** The value that Done reports. Null disables Done. */
  pendingValue: string | null;
  onClose: PickerProps['onClose'];
}

export function PickerSheet({
  title,
  pendingValue,
  onClose,
  children,
}: PickerSheetProps): ReactElement {
  const { closeWith, modalProps } = useModalResult<string | null>(null, onClose);
  return (
    <ModalContainer label={title} placement="bottom" {...modalProps}>
      <Typography variant="heading" role="heading" align="center">
        {title}
      </Typography>
      {children}
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: () => closeWith(null) }}
        primary={{
          label: 'Done',
          isDisabled: pendingValue === null,
          onPress: () => closeWith(pendingValue),
        }}
      />
    </ModalContainer>
  );
}
