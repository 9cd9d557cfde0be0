import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MODE_LABELS } from '@/lib/constants/labels';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import { CHECK_IN_MODES, type CheckInMode } from '@/lib/domain/checkIn';
import { useColors } from '@/lib/hooks/useColors';
import { openCheckInForm } from '@/lib/utils/navigation';

const MODE_DETAILS: Record<CheckInMode, { icon: IconName; durationMinutes: number }> = {
  quick: { icon: 'flash', durationMinutes: 2 },
  standard: { icon: 'layers-outline', durationMinutes: 5 },
  deep: { icon: 'telescope-outline', durationMinutes: 10 },
};

export function ModeCard({ today }: { today: CalendarDate }): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <View>
        <Typography variant="heading" role="heading">
          How was today?
        </Typography>
        <Typography variant="detail" color="secondaryText">
          No check-in yet
        </Typography>
      </View>
      <View style={styles.buttons}>
        {CHECK_IN_MODES.map((mode) => {
          const { icon, durationMinutes } = MODE_DETAILS[mode];
          const isPrimary = mode === 'quick';
          const color = isPrimary ? 'actionText' : 'primaryText';
          return (
            <Touchable
              key={mode}
              aria-label={`${MODE_LABELS[mode]} check-in, about ${durationMinutes} minutes`}
              onPress={() => openCheckInForm(today, mode)}
              style={[
                styles.button,
                { backgroundColor: isPrimary ? colors.actionBackground : colors.controlBackground },
              ]}
            >
              <Icon name={icon} size={22} color={color} />
              <View style={styles.labels}>
                <Typography variant="label" color={color}>
                  {MODE_LABELS[mode]}
                </Typography>
                <Typography variant="caption" color={color}>
                  about {durationMinutes} min
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  // The minimum width keeps the buttons equal until larger text makes them wrap.
  labels: { minWidth: 80, alignItems: 'center' },
});
