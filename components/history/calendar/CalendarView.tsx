import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LevelLegend } from '@/components/ui/LevelLegend';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { METRIC_LABELS } from '@/lib/constants/labels';
import { getMonthStart, type CalendarDate } from '@/lib/domain/calendarDate';
import { clampMonth, getMonthBounds, type CalendarMonth } from '@/lib/domain/calendarMonth';
import type { Metric } from '@/lib/domain/metrics';
import { useToday } from '@/lib/hooks/useClock';
import { useMonthCheckIns } from '@/lib/hooks/useMonthCheckIns';

import { MonthGrid } from './MonthGrid';
import { MonthNavigation } from './MonthNavigation';
import { MonthStatistics } from './MonthStatistics';

const METRIC_CHOICES = (['energy', 'mood', 'focus'] as const).map((metric) => ({
  value: metric,
  label: METRIC_LABELS[metric],
}));

export function CalendarView({ loggedDates }: { loggedDates: CalendarDate[] }): ReactElement {
  const today = useToday();
  const [metric, setMetric] = useState<Metric>('energy');
  // Null follows today's month, also across midnight.
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth | null>(null);
  const bounds = getMonthBounds(loggedDates, today);
  const month = clampMonth(selectedMonth ?? getMonthStart(today), bounds);
  const monthQuery = useMonthCheckIns(month);

  return (
    <QueryContent query={monthQuery}>
      {({ month: loadedMonth, checkIns }) => (
        <ScrollContent>
          <Card>
            <MonthNavigation
              month={month}
              bounds={bounds}
              loggedDates={loggedDates}
              onChange={setSelectedMonth}
            />
            <MonthGrid month={loadedMonth} checkIns={checkIns} metric={metric} />
            <LevelLegend />
            <ChoiceGroup
              label="Colour days by"
              choices={METRIC_CHOICES}
              value={metric}
              onChange={setMetric}
            />
          </Card>
          <MonthStatistics checkIns={checkIns} metric={metric} />
          <Typography variant="caption" color="secondaryText" align="center">
            The small number is that day’s {METRIC_LABELS[metric].toLowerCase()}, 1–5.
          </Typography>
        </ScrollContent>
      )}
    </QueryContent>
  );
}
