import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { Divider } from './Divider';

interface FormFooterProps {
  primary: ButtonProps;
  secondary: ButtonProps;
}

export function FormFooter({ primary, secondary }: FormFooterProps): ReactElement {
  return (
    <View>
      <Divider />
      <View style={styles.buttons}>
        <ButtonRow primary={primary} secondary={secondary} primaryFlexGrow={5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
