import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import type { MeanComparison } from '@/lib/domain/insights/comparison';
import { formatCount } from '@/lib/utils/numberFormat';

import { MeanBars } from '../MeanBars';
import type { PatternContent } from './patternContent';

interface PatternResultProps {
  comparison: MeanComparison;
  content: PatternContent;
}

function ComparisonSentence({ comparison, content }: PatternResultProps): ReactElement {
  const { habit, outcome, measure, comparatives, nextDayCheckIn } = content;
  const outcomeTime = nextDayCheckIn ? ' that night' : '';
  if (comparison.kind === 'noDifference') {
    return (
      <Typography>
        {habit} shows no clear difference yet in {outcome}
        {outcomeTime}.
      </Typography>
    );
  }

  const difference = comparison.withHabit.mean - comparison.withoutHabit.mean;
  const comparative = difference > 0 ? comparatives.positive : comparatives.negative;
  return (
    <Typography>
      {habit} tends to go with{' '}
      <Typography weight="semibold">
        {measure.formatDifference(Math.abs(difference))} {comparative} {outcome}
      </Typography>
      {outcomeTime}.{comparison.kind === 'earlyHint' && ' This could still be chance.'}
    </Typography>
  );
}

export function PatternResult({ comparison, content }: PatternResultProps): ReactElement {
  const bars = (['withHabit', 'withoutHabit'] as const).map((group) => ({
    label: content[group].label,
    detail: formatCount(comparison[group].dayCount, 'day'),
    mean: comparison[group].mean,
    isMuted: group === 'withoutHabit',
  }));
  return (
    <>
      <ComparisonSentence comparison={comparison} content={content} />
      <MeanBars bars={bars} measure={content.measure} color={content.barColor} />
    </>
  );
}
