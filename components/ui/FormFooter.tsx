import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { ButtonRow, type ButtonRowProps } from './ButtonRow';
import { Divider } from './Divider';

export function FormFooter({
  primary,
  secondary,
}: Pick<ButtonRowProps, 'primary' | 'secondary'>): ReactElement {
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
