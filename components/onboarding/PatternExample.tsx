import type { ReactElement } from 'react';

import { PatternCard } from '@/components/insights/patterns/PatternCard';
import type { Comparison } from '@/lib/domain/insights/comparison';
import { DEFAULT_CAFFEINE_CUTOFF_TIME } from '@/lib/domain/insights/patterns';

const EXAMPLE_COMPARISON: Comparison = {
  kind: 'consistent',
  withHabit: { dayCount: 14, mean: 408 },
  withoutHabit: { dayCount: 26, mean: 456 },
};

export function PatternExample(): ReactElement {
  return (
    <PatternCard
      isExample
      patternId="caffeineSleep"
      caffeineCutoffTime={DEFAULT_CAFFEINE_CUTOFF_TIME}
      comparison={EXAMPLE_COMPARISON}
    />
  );
}
