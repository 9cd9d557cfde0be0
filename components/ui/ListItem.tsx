import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListItemProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListItem({
  leading,
  title,
  subtitle,
  trailing,
  onPress,
}: ListItemProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="label">{title}</Typography>
        {subtitle && (
          <Typography variant="detail" color="secondaryText">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}. ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
