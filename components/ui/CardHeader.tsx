import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/constants/colors';
import { SPACING } from '@/lib/constants/layout';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { SplitRow } from './SplitRow';
import { Typography } from './Typography';

interface CardHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  trailing?: ReactNode;
}

export function CardHeader({ icon, tone, title, trailing }: CardHeaderProps): ReactElement {
  return (
    <SplitRow>
      <View style={styles.title}>
        <IconBadge icon={icon} tone={tone} />
        <Typography variant="subheading" role="heading">
          {title}
        </Typography>
      </View>
      {trailing}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, maxWidth: '100%' },
});
