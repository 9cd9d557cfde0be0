import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import type { ConfirmationRequest } from '@/lib/hooks/useConfirmation';
import { useModalResult } from '@/lib/hooks/useModalResult';

import { ButtonRow } from './ButtonRow';
import { ModalContainer } from './ModalContainer';
import { Typography } from './Typography';

interface ConfirmationModalProps extends ConfirmationRequest, PropsWithChildren {
  isConfirmDisabled?: boolean;
  onClose: (isConfirmed: boolean) => void;
}

/** Opens on mount. A dialog without `children` is opened through `useConfirmation` instead. */
export function ConfirmationModal({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  onClose,
  children,
}: ConfirmationModalProps): ReactElement {
  const { closeWith, modalProps } = useModalResult<boolean>(false, onClose);
  return (
    <ModalContainer label={title} {...modalProps}>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      <Typography color="secondaryText">{message}</Typography>
      {children}
      <View style={styles.buttons}>
        <ButtonRow
          secondary={
            cancelLabel === null
              ? undefined
              : { label: cancelLabel, onPress: () => closeWith(false) }
          }
          primary={{
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
            isDisabled: isConfirmDisabled,
            onPress: () => closeWith(true),
          }}
        />
      </View>
    </ModalContainer>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACING.sm } });
