import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/lib/constants/layout';
import { TYPE_SCALE } from '@/lib/constants/typography';
import type { ClockTime } from '@/lib/domain/clockTime';
import { useCalendarPreferences } from '@/lib/hooks/useClock';
import { useColors } from '@/lib/hooks/useColors';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';

import { Icon, type IconName } from './Icon';
import { PickerButton } from './PickerButton';
import { Typography } from './Typography';

interface TimeFieldProps {
  label: string;
  /** With an icon, the field is a large tile that shows its own label. */
  icon?: IconName;
  value: ClockTime | null;
  /** The time at which the picker opens while `value` is null. */
  suggestedValue: ClockTime;
  isInvalid?: boolean;
  onChange: (value: ClockTime) => void;
}

export function TimeField({
  label,
  icon,
  value,
  suggestedValue,
  isInvalid = false,
  onChange,
}: TimeFieldProps): ReactElement {
  const colors = useColors();
  const timeFormat = useTimeFormat();
  const formattedTime = value && timeFormat.format(value);
  const { uses24HourClock } = useCalendarPreferences();
  // Only a 24-hour time fits a tile at the larger size.
  const tileVariant = value && uses24HourClock ? 'title' : 'heading';
  const unsetColor = isInvalid ? 'dangerText' : 'actionBackground';

  return (
    <PickerButton
      spokenLabel={`${label}, ${formattedTime ?? 'not set'}`}
      request={{ mode: 'time', title: label, value: value ?? suggestedValue }}
      onChange={onChange}
      style={[
        styles.field,
        icon && styles.tile,
        isInvalid
          ? { backgroundColor: colors.dangerBackground, borderColor: colors.dangerText }
          : { backgroundColor: colors.controlBackground, borderColor: colors.controlBackground },
      ]}
    >
      {icon && (
        <View style={styles.label}>
          <Icon name={icon} size={16} />
          <Typography variant="detail" color="secondaryText">
            {label}
          </Typography>
        </View>
      )}
      <Typography
        variant={icon ? tileVariant : 'label'}
        style={icon && styles.tileValue}
        color={value ? 'primaryText' : unsetColor}
        isCompact={!icon}
      >
        {formattedTime ?? 'Set time'}
      </Typography>
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  tile: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  tileValue: { lineHeight: TYPE_SCALE.title.lineHeight },
  // The minimum width keeps adjacent tiles equal until their text needs more.
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 96 },
});
