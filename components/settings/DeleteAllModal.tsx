import { useState, type ReactElement } from 'react';

import { ConfirmationModal } from '@/components/ui/ConfirmationModal';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { formatCount } from '@/lib/utils/numberFormat';

const CONFIRMATION_WORD = 'DELETE';
const INPUT_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

interface DeleteAllModalProps {
  entryCount: number;
  onClose: (isConfirmed: boolean) => void;
}

export function DeleteAllModal({ entryCount, onClose }: DeleteAllModalProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <ConfirmationModal
      title="Delete all data?"
      message={`This removes ${formatCount(entryCount, 'check-in')}, any quiz results and your settings. It can’t be undone.`}
      confirmLabel="Delete"
      isDestructive
      isConfirmDisabled={text.trim() !== CONFIRMATION_WORD}
      onClose={onClose}
    >
      <Typography variant="detail" weight="medium">
        {INPUT_LABEL}
      </Typography>
      <TextField
        label={INPUT_LABEL}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmationModal>
  );
}
