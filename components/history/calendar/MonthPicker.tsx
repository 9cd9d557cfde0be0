import { useState, type ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Divider } from '@/components/ui/Divider';
import { ModalContainer } from '@/components/ui/ModalContainer';
import { Typography } from '@/components/ui/Typography';
import { getMonthStart, type CalendarDate } from '@/lib/domain/calendarDate';
import {
  clampMonth,
  getYearStart,
  listMonthsOfYear,
  listYearStarts,
  type CalendarMonth,
  type MonthBounds,
} from '@/lib/domain/calendarMonth';
import { useToday } from '@/lib/hooks/useClock';
import { useModalResult } from '@/lib/hooks/useModalResult';
import { formatMonth, formatMonthAndYear, formatYear } from '@/lib/utils/dateFormat';

import { MonthPickerGrid } from './MonthPickerGrid';

interface MonthPickerProps {
  month: CalendarMonth;
  bounds: MonthBounds;
  loggedDates: CalendarDate[];
  /** Called once the sheet is hidden, with null on cancel. */
  onClose: (month: CalendarMonth | null) => void;
}

const TITLE = 'Go to month';

/** Omits years without a check-in, so that one far-off date adds one option and not hundreds. */
export function MonthPicker({
  month,
  bounds,
  loggedDates,
  onClose,
}: MonthPickerProps): ReactElement {
  const today = useToday();
  const { closeWith, modalProps } = useModalResult<CalendarMonth | null>(null, onClose);
  const [selectedYearStart, setSelectedYearStart] = useState(getYearStart(month));
  const yearStarts = listYearStarts([...loggedDates, bounds.minMonth, month, today]);

  return (
    <ModalContainer label={TITLE} placement="bottom" {...modalProps}>
      <Typography variant="heading" role="heading" align="center">
        {TITLE}
      </Typography>
      <MonthPickerGrid
        label="Year"
        choices={yearStarts.map((value) => ({ value, label: formatYear(value) }))}
        value={selectedYearStart}
        onChange={setSelectedYearStart}
      />
      <Divider />
      <MonthPickerGrid
        label="Month"
        choices={listMonthsOfYear(selectedYearStart).map((value) => ({
          value,
          label: formatMonth(value, 3),
          spokenLabel: formatMonthAndYear(value),
          isDisabled: clampMonth(value, bounds) !== value,
        }))}
        value={month}
        onChange={closeWith}
      />
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: () => closeWith(null) }}
        primary={{
          label: 'This month',
          variant: 'secondary',
          onPress: () => closeWith(getMonthStart(today)),
        }}
      />
    </ModalContainer>
  );
}
