import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SplitRow } from '@/components/ui/SplitRow';
import { SPACING } from '@/lib/constants/layout';
import { PATTERN_DAY_COUNT } from '@/lib/domain/insights/patterns';

export function PatternsHeader({ onHelpPress }: { onHelpPress: () => void }): ReactElement {
  return (
    <SplitRow style={styles.header}>
      <SectionLabel label={`Patterns · last ${PATTERN_DAY_COUNT} days`} />
      <View style={styles.link}>
        <LinkButton label="How to read these" onPress={onHelpPress} />
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  // The link's 44-point target already separates the row from the cards below it.
  header: { marginBottom: -SPACING.sm, rowGap: 0 },
  link: { maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
