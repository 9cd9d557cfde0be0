import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationModal } from '@/components/ui/ConfirmationModal';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { MIN_CONSISTENT_DAY_COUNT, type Evidence } from '@/lib/domain/insights/evidence';

import { EvidenceTag } from './EvidenceTag';

const EXPLANATIONS: { evidence: Evidence; text: string }[] = [
  {
    evidence: 'consistent',
    text: `Each side has at least ${MIN_CONSISTENT_DAY_COUNT} days, and the gap stands out from your usual ups and downs, even allowing for weekends.`,
  },
  {
    evidence: 'earlyHint',
    text: 'There is a gap, but it could still be chance. More check-ins will tell.',
  },
];

export function PatternHelpModal({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <ConfirmationModal
      title="How to read these"
      message="Each card compares your days with a habit and without it. It shows what goes together, not what causes what."
      confirmLabel="Got it"
      cancelLabel={null}
      onClose={onClose}
    >
      {EXPLANATIONS.map(({ evidence, text }) => (
        <View key={evidence} style={styles.explanation}>
          <EvidenceTag evidence={evidence} />
          <Typography variant="detail" color="secondaryText">
            {text}
          </Typography>
        </View>
      ))}
    </ConfirmationModal>
  );
}

const styles = StyleSheet.create({ explanation: { alignItems: 'flex-start', gap: SPACING.xs } });
