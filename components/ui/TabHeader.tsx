import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
}

export function TabHeader({ title, subtitle }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {subtitle && (
          <Typography variant="detail" color="secondaryText" isCompact>
            {subtitle}
          </Typography>
        )}
        <Typography variant="title" role="heading">
          {title}
        </Typography>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        color="secondaryText"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits both lines, so the title stays in position when the subtitle loads.
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: 76,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
});
