import { useState, type ReactElement } from 'react';

import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Insights } from '@/lib/domain/insights/insights';

import { EnergyHeatmapCard } from './EnergyHeatmapCard';
import { PatternCard } from './patterns/PatternCard';
import { PatternHelpModal } from './patterns/PatternHelpModal';
import { PatternsHeader } from './patterns/PatternsHeader';
import { PeakEnergyCard } from './PeakEnergyCard';
import { SleepConsistencyCard } from './SleepConsistencyCard';

export function UnlockedInsights({ insights }: { insights: Insights }): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <ScrollContent>
        <PeakEnergyCard insight={insights.peakEnergy} />
        <SleepConsistencyCard insight={insights.sleepConsistency} />
        <EnergyHeatmapCard columns={insights.heatmapColumns} />
        <PatternsHeader onHelpPress={() => setIsHelpOpen(true)} />
        {insights.patterns.map(({ patternId, comparison }) => (
          <PatternCard
            key={patternId}
            patternId={patternId}
            comparison={comparison}
            caffeineCutoffTime={insights.caffeineCutoffTime}
          />
        ))}
      </ScrollContent>
      {isHelpOpen && <PatternHelpModal onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
