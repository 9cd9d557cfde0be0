import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** An inline action, aligned with the text around it. */
export function LinkButton({ label, onPress, icon }: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color="actionBackground" />}
      <Typography variant="detail" weight="medium" color="actionBackground">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingVertical: SPACING.sm,
    maxWidth: '100%',
  },
});
