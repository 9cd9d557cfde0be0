import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

/** Shows the state of a row with the role `switch`. The row, not this 30-point track, is the target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        isOn
          ? { alignItems: 'flex-end', backgroundColor: colors.actionBackground }
          : { backgroundColor: colors.controlOutline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.cardBackground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
