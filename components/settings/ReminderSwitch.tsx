import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListItem } from '@/components/ui/ListItem';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { NOTIFICATIONS_OFF_MESSAGE } from '@/lib/constants/labels';
import { RADIUS, SPACING } from '@/lib/constants/layout';
import type { ClockTime } from '@/lib/domain/clockTime';
import { useColors } from '@/lib/hooks/useColors';
import { useReminderControls } from '@/lib/hooks/useReminderControls';
import { useToast } from '@/lib/hooks/useToast';
import { useServices } from '@/lib/services/ServicesContext';

export function ReminderSwitch({ reminderTime }: { reminderTime: ClockTime }): ReactElement {
  const colors = useColors();
  const { openSystemSettings } = useServices();
  const displayToast = useToast();
  const { isOn, isBlocked, enableReminder, disableReminder } = useReminderControls();

  return (
    <View>
      <Touchable
        role="switch"
        aria-label="Daily reminder"
        aria-checked={isOn}
        onPress={() => (isOn ? disableReminder() : enableReminder(reminderTime))}
      >
        <ListItem
          leading={<Icon name="notifications-outline" />}
          title="Daily reminder"
          subtitle="Skipped once you’ve checked in"
          trailing={<SwitchIndicator isOn={isOn} />}
        />
      </Touchable>
      {isBlocked && (
        <View style={[styles.notice, { backgroundColor: colors.energyBackground }]}>
          <Typography variant="detail" color="energyText">
            {NOTIFICATIONS_OFF_MESSAGE}
          </Typography>
          <LinkButton
            icon="open-outline"
            label="Open system settings"
            onPress={() =>
              openSystemSettings().catch(() => displayToast('Could not open system settings'))
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginBottom: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
