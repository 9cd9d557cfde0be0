import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import type { IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { ColorName, Tone } from '@/lib/constants/colors';
import { METRIC_LABELS } from '@/lib/constants/labels';
import type { Metric } from '@/lib/domain/metrics';
import type { TrendPeriod } from '@/lib/domain/trendPeriod';
import type { TrendSeries } from '@/lib/domain/trendSeries';
import { getMeasure } from '@/lib/utils/measures';

import { TrendChart } from './TrendChart';

const METRIC_STYLES: Record<Metric, { icon: IconName; tone: Tone; color: ColorName }> = {
  sleep: { icon: 'moon', tone: 'sleep', color: 'sleepFill' },
  energy: { icon: 'flash', tone: 'energy', color: 'energyFill' },
  mood: { icon: 'happy', tone: 'accent', color: 'actionBackground' },
  focus: { icon: 'locate', tone: 'accent', color: 'actionBackground' },
  stress: { icon: 'pulse', tone: 'neutral', color: 'secondaryText' },
};

interface TrendCardProps {
  series: TrendSeries;
  period: TrendPeriod;
}

export function TrendCard({ series, period }: TrendCardProps): ReactElement {
  const { icon, tone, color } = METRIC_STYLES[series.metric];
  return (
    <Card>
      <CardHeader
        icon={icon}
        tone={tone}
        title={METRIC_LABELS[series.metric]}
        trailing={
          <Typography variant="detail" color="secondaryText">
            average{' '}
            <Typography variant="detail" weight="semibold">
              {getMeasure(series.metric).format(series.periodAverage)}
            </Typography>
          </Typography>
        }
      />
      <TrendChart series={series} period={period} color={color} />
    </Card>
  );
}
