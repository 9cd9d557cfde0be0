import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { METRIC_LABELS } from '@/lib/constants/labels';
import type { CheckIn } from '@/lib/domain/checkIn';
import { computeMetricAverage, type Metric } from '@/lib/domain/metrics';
import type { Statistic } from '@/lib/utils/checkInStatistics';
import { getMeasure } from '@/lib/utils/measures';

function createAverageStatistic(checkIns: CheckIn[], metric: Metric): Statistic {
  const label = `Average ${METRIC_LABELS[metric].toLowerCase()}`;
  const average = computeMetricAverage(checkIns, metric);
  if (average === null) return { label, value: '–', spokenValue: 'none' };
  return {
    label,
    value: getMeasure(metric).format(average),
    spokenValue: getMeasure(metric).formatSpoken(average),
  };
}

interface MonthStatisticsProps {
  checkIns: CheckIn[];
  metric: Metric;
}

export function MonthStatistics({ checkIns, metric }: MonthStatisticsProps): ReactElement {
  const countText = String(checkIns.length);
  const countLabel = checkIns.length === 1 ? 'Check-in' : 'Check-ins';
  return (
    <Card>
      <StatisticRow
        statistics={[
          { label: countLabel, value: countText, spokenValue: countText },
          createAverageStatistic(checkIns, 'sleep'),
          createAverageStatistic(checkIns, metric),
        ]}
      />
    </Card>
  );
}
