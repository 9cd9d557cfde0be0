import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SplitRow } from '@/components/ui/SplitRow';
import { TimeField } from '@/components/ui/TimeField';
import { Typography } from '@/components/ui/Typography';

import { FieldContainer } from './FieldContainer';
import { useTimeFieldProps, type TimeFieldName } from './useTimeFieldProps';

interface TimeRowProps {
  name: TimeFieldName;
  label: string;
  isOptional?: boolean;
}

export function TimeRow({ name, label, isOptional = false }: TimeRowProps): ReactElement {
  const field = useTimeFieldProps(name);
  return (
    <FieldContainer name={name} isInvalid={field.isInvalid}>
      <SplitRow>
        <Typography variant="label">
          {label}
          {isOptional && field.value === null && (
            <Typography variant="detail" color="secondaryText">
              {' optional'}
            </Typography>
          )}
        </Typography>
        <View style={styles.controls}>
          {isOptional && field.value !== null && (
            <IconButton
              icon="close-circle-outline"
              label={`Clear ${label.toLowerCase()}`}
              size={20}
              color="secondaryText"
              onPress={() => field.onChange(null)}
            />
          )}
          <TimeField label={label} {...field} />
        </View>
      </SplitRow>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center' } });
