import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Tag } from '@/components/ui/Tag';
import { Typography } from '@/components/ui/Typography';
import { toClockTime } from '@/lib/domain/clockTime';
import {
  CONSISTENCY_CHECK_IN_COUNT,
  MAX_CONSISTENCY_SCORE,
  type ConsistencyScore,
  type SleepConsistencyInsight,
} from '@/lib/domain/insights/sleepConsistency';
import { useTimeFormat, type TimeFormat } from '@/lib/hooks/useTimeFormat';
import { formatCount, formatDuration } from '@/lib/utils/numberFormat';

import { Fraction } from './Fraction';
import { WakeTimeChart } from './WakeTimeChart';

function describeWakeTimes(consistency: ConsistencyScore, { format }: TimeFormat): string {
  const { meanMinutes, deviationMinutes, spansLateNightBoundary } = consistency;
  if (spansLateNightBoundary) return `Times before ${format('04:00')} count as late at night`;
  const meanTime = format(toClockTime(Math.round(meanMinutes)));
  const roundedDeviation = Math.round(deviationMinutes);
  return roundedDeviation === 0
    ? `You wake around ${meanTime} every day`
    : `You wake around ${meanTime}, give or take ${formatDuration(roundedDeviation)}`;
}

function describeMissingWakeTimes(missingCount: number, result: string): string {
  return `Log your wake time in any mode on ${formatCount(missingCount, 'more day')} to see your ${result}.`;
}

function TrendTag({ scoreChange }: { scoreChange: number }): ReactElement {
  const baseline = `the ${CONSISTENCY_CHECK_IN_COUNT} check-ins before`;
  if (scoreChange > 0) {
    return <Tag tone="accent" icon="trending-up" label={`Up ${scoreChange} on ${baseline}`} />;
  }
  if (scoreChange < 0) {
    return <Tag icon="trending-down" label={`Down ${-scoreChange} on ${baseline}`} />;
  }
  return <Tag icon="arrow-forward" label={`Same as ${baseline}`} />;
}

function ScoreContent({ consistency }: { consistency: ConsistencyScore }): ReactElement {
  const { score, trend } = consistency;
  const timeFormat = useTimeFormat();
  return (
    <>
      <View>
        <Fraction value={score} total={MAX_CONSISTENCY_SCORE} />
        <Typography variant="detail" color="secondaryText">
          {describeWakeTimes(consistency, timeFormat)}
        </Typography>
      </View>
      <WakeTimeChart consistency={consistency} />
      {trend.kind === 'change' ? (
        <View style={styles.trend}>
          <TrendTag scoreChange={trend.scoreChange} />
        </View>
      ) : (
        <Typography variant="detail" color="secondaryText">
          {describeMissingWakeTimes(trend.missingCount, 'trend')}
        </Typography>
      )}
    </>
  );
}

export function SleepConsistencyCard({
  insight,
}: {
  insight: SleepConsistencyInsight;
}): ReactElement {
  return (
    <Card>
      <CardHeader icon="moon" tone="sleep" title="Sleep consistency" />
      {insight.kind === 'score' ? (
        <ScoreContent consistency={insight} />
      ) : (
        <Typography color="secondaryText">
          {describeMissingWakeTimes(insight.missingCount, 'score')} Check-ins dated after today
          count once their day comes.
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ trend: { alignItems: 'flex-start' } });
