import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import type { AnswerField } from '@/lib/domain/checkIn';

import { useCheckInFormContext } from './CheckInFormContext';
import { FIELD_ERROR_MESSAGES } from './fieldErrorMessages';

interface FieldContainerProps extends PropsWithChildren {
  name: AnswerField;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows a field's error message under it, and registers its view as a scroll target. */
export function FieldContainer({
  name,
  isInvalid,
  style,
  children,
}: FieldContainerProps): ReactElement {
  const { fieldViews } = useCheckInFormContext();
  return (
    <View
      ref={(view) => {
        fieldViews.set(name, view);
      }}
      collapsable={false}
      style={[styles.field, style]}
    >
      {children}
      {isInvalid && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={18} color="dangerText" />
          <Typography variant="detail" color="dangerText">
            {FIELD_ERROR_MESSAGES[name]}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
