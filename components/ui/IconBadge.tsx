import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/lib/constants/colors';
import { RADIUS } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
}

const ICON_SIZES = { regular: 20, large: 40 };

export function IconBadge({
  icon,
  tone = 'accent',
  size = 'regular',
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 36, height: 36, borderRadius: RADIUS.control },
  large: { width: 88, height: 88, borderRadius: RADIUS.full },
});
