import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { Typography } from './Typography';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Typography
      variant="caption"
      weight="medium"
      color="secondaryText"
      role="heading"
      style={styles.label}
    >
      {label}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.8, paddingHorizontal: SPACING.xs },
});
