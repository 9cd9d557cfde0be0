import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import { SplitRow } from './SplitRow';
import { Typography } from './Typography';

/** Explains the colours of `getLevelColors`. Screen readers hear the cells' values instead. */
export function LevelLegend(): ReactElement {
  const colors = useColors();
  const renderSwatch = (backgroundColor: string): ReactElement => (
    <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
  );
  const renderLabel = (label: string): ReactElement => (
    <Typography variant="caption" color="secondaryText" isCompact>
      {label}
    </Typography>
  );

  return (
    <SplitRow aria-hidden>
      <View style={styles.group}>
        {renderLabel('Low')}
        {colors.levelFills.map(renderSwatch)}
        {renderLabel('High')}
      </View>
      <View style={styles.group}>
        {renderSwatch(colors.missingFill)}
        {renderLabel('No check-in')}
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 14, height: 10, borderRadius: 3 },
});
