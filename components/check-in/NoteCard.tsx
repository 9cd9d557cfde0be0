import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { LinkButton } from '@/components/ui/LinkButton';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { MAX_NOTE_LENGTH } from '@/lib/domain/checkIn';

import { useFormField } from './CheckInFormContext';
import { FieldContainer } from './FieldContainer';

export function NoteCard(): ReactElement {
  const { value: note, setValue: setNote, isInvalid } = useFormField('note');
  const [isOpen, setIsOpen] = useState(false);

  if (note === null && !isOpen) {
    return <LinkButton icon="add" label="Add a note" onPress={() => setIsOpen(true)} />;
  }

  // The input has no `maxLength`, which would cut pasted text without notice.
  const noteLength = note?.length ?? 0;
  return (
    <Card>
      <CardHeader
        icon="document-text"
        tone="neutral"
        title="Note"
        trailing={
          <Typography
            variant="caption"
            color={noteLength > MAX_NOTE_LENGTH ? 'dangerText' : 'secondaryText'}
          >
            {noteLength} / {MAX_NOTE_LENGTH}
          </Typography>
        }
      />
      <FieldContainer name="note" isInvalid={isInvalid}>
        <TextField
          label="Note"
          placeholder="Anything worth remembering?"
          value={note ?? ''}
          onChangeText={(text) => {
            setIsOpen(true);
            setNote(text || null);
          }}
          autoFocus={isOpen}
          multiline
          style={styles.input}
        />
      </FieldContainer>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
});
