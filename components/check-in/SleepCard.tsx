import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { LinkButton } from '@/components/ui/LinkButton';
import { Tag } from '@/components/ui/Tag';
import { TimeField } from '@/components/ui/TimeField';
import { SPACING } from '@/lib/constants/layout';
import { addDays } from '@/lib/domain/calendarDate';
import { computeSleepMinutes } from '@/lib/domain/sleep';
import { useToday } from '@/lib/hooks/useClock';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';
import { formatWeekday } from '@/lib/utils/dateFormat';
import { formatHours } from '@/lib/utils/numberFormat';

import { useCheckInFormContext } from './CheckInFormContext';
import { FieldContainer } from './FieldContainer';
import { useTimeFieldProps } from './useTimeFieldProps';

/** Describes the night that ended on the check-in's date. */
export function SleepCard(): ReactElement {
  const today = useToday();
  const timeFormat = useTimeFormat();
  const { date, storedCheckIn, recentCheckIns } = useCheckInFormContext().source;
  const bedTime = useTimeFieldProps('bedTime');
  const wakeTime = useTimeFieldProps('wakeTime');

  const nightName = date === today ? 'Last' : formatWeekday(addDays(date, -1));
  const lastCheckIn = storedCheckIn ? undefined : recentCheckIns[0];
  const sleepMinutes =
    bedTime.value && wakeTime.value
      ? computeSleepMinutes({ bedTime: bedTime.value, wakeTime: wakeTime.value })
      : null;

  return (
    <Card>
      <CardHeader
        icon="moon"
        tone="sleep"
        title={`${nightName} night’s sleep`}
        trailing={sleepMinutes !== null && <Tag tone="sleep" label={formatHours(sleepMinutes)} />}
      />
      <View style={styles.tiles}>
        <FieldContainer name="bedTime" isInvalid={bedTime.isInvalid} style={styles.tile}>
          <TimeField label="Bedtime" icon="bed-outline" {...bedTime} />
        </FieldContainer>
        <FieldContainer name="wakeTime" isInvalid={wakeTime.isInvalid} style={styles.tile}>
          <TimeField label="Wake time" icon="sunny-outline" {...wakeTime} />
        </FieldContainer>
      </View>
      {lastCheckIn && (
        <View style={styles.shortcut}>
          <LinkButton
            icon="refresh"
            label={`Same as last time (${timeFormat.formatRange(lastCheckIn.bedTime, lastCheckIn.wakeTime)})`}
            onPress={() => {
              bedTime.onChange(lastCheckIn.bedTime);
              wakeTime.onChange(lastCheckIn.wakeTime);
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, maxWidth: '100%' },
  shortcut: { marginVertical: -SPACING.sm },
});
