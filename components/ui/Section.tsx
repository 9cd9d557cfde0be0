import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { SectionLabel } from './SectionLabel';

export function Section({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={{ gap: SPACING.sm }}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}
