import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import type { Trends } from '@/lib/queries/trends';

import { TrendCard } from './TrendCard';

export function TrendCardList({ trends }: { trends: Trends }): ReactElement {
  const { period, seriesList } = trends;
  const hasAverageLine = seriesList.some((series) => series.averageSegments.length > 0);

  return (
    <ScrollContent>
      {period.dayCount < period.requestedDayCount && (
        <Typography variant="caption" color="secondaryText" align="center">
          This is your whole history so far.
        </Typography>
      )}
      {seriesList.map((series) => (
        <TrendCard key={series.metric} series={series} period={period} />
      ))}
      <Typography variant="caption" color="secondaryText" align="center">
        Dots are single days.{' '}
        {hasAverageLine
          ? 'The line is your 7-day average.'
          : 'Your 7-day average appears as a line after a few days in a row.'}
      </Typography>
    </ScrollContent>
  );
}
