import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
  /** The primary button's share of the free width, where the secondary button's is 1. */
  primaryFlexGrow?: number;
}

/** The buttons stack, with the primary one on top, when their labels do not fit side by side. */
export function ButtonRow({
  primary,
  secondary,
  primaryFlexGrow = 1,
}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && (
        <Button isCompact variant="secondary" {...secondary} style={styles.secondary} />
      )}
      <Button isCompact {...primary} style={{ flexGrow: primaryFlexGrow }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  secondary: { flexGrow: 1 },
});
