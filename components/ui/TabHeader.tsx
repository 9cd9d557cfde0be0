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
      {subtitle && (
        <Typography variant="detail" color="secondaryText" isCompact style={styles.subtitle}>
          {subtitle}
        </Typography>
      )}
      <View style={styles.titleRow}>
        <Typography variant="title" role="heading">
          {title}
        </Typography>
        <IconButton
          icon="settings-outline"
          label="Settings"
          color="secondaryText"
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits both lines, so the title stays in position when the subtitle loads.
  header: {
    justifyContent: 'flex-end',
    minHeight: 76,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.md,
  },
  subtitle: { marginBottom: -SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
