import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Typography } from '@/components/ui/Typography';
import { toClockTime } from '@/lib/domain/clockTime';
import type { Daypart } from '@/lib/domain/insights/dayparts';
import type { PeakDaypart, PeakEnergyInsight, PeakWindow } from '@/lib/domain/insights/peakEnergy';
import { useCalendarPreferences } from '@/lib/hooks/useClock';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';
import { RATING_MEASURE } from '@/lib/utils/measures';
import { formatCount } from '@/lib/utils/numberFormat';

import { DAYPART_LABELS } from './daypartLabels';
import { MeanBars } from './MeanBars';
import { PeakWindowChart } from './PeakWindowChart';

function describeMissingSamples(missingSampleCount: number): string {
  return `Log peak time in Deep mode on ${formatCount(missingSampleCount, 'more day')} to see your best two hours.`;
}

/** Returns "Morning", "Morning and evening" or "Morning, afternoon and evening". */
function formatDayparts(dayparts: Daypart[]): string {
  const names = dayparts.map((daypart, index) => (index === 0 ? DAYPART_LABELS[daypart] : daypart));
  return names.length === 1 ? names.join() : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

function WindowContent({ peakWindow }: { peakWindow: PeakWindow }): ReactElement {
  const { startMinutes, endMinutes, sampleMinutes, isDispersed } = peakWindow;
  const { formatRange } = useTimeFormat();
  const { uses24HourClock } = useCalendarPreferences();
  return (
    <>
      <View>
        <Typography variant={uses24HourClock ? 'display' : 'title'} weight="bold">
          {formatRange(toClockTime(startMinutes), toClockTime(endMinutes))}
        </Typography>
        <Typography variant="detail" color="secondaryText">
          From {formatCount(sampleMinutes.length, 'Deep check-in')}
          {isDispersed && '. Your peak varies a lot, so take this as a rough guide.'}
        </Typography>
      </View>
      <PeakWindowChart peakWindow={peakWindow} />
    </>
  );
}

function DaypartContent({ peakDaypart }: { peakDaypart: PeakDaypart }): ReactElement {
  const { dayparts, checkInCount, missingSampleCount } = peakDaypart;
  const highestDayparts = dayparts
    .filter(({ isHighest }) => isHighest)
    .map(({ daypart }) => daypart);
  const isTie = highestDayparts.length > 1;
  return (
    <>
      <View>
        <Typography variant={isTie ? 'heading' : 'display'} weight="bold">
          {formatDayparts(highestDayparts)}
        </Typography>
        <Typography variant="detail" color="secondaryText">
          {isTie ? 'Tied for highest energy' : 'Highest energy'} over{' '}
          {formatCount(checkInCount, 'check-in')}
        </Typography>
      </View>
      <MeanBars
        bars={dayparts.map(({ daypart, meanEnergy, isHighest }) => ({
          label: DAYPART_LABELS[daypart],
          mean: meanEnergy,
          isMuted: !isHighest,
        }))}
        measure={RATING_MEASURE}
        color="energyFill"
      />
      <Typography variant="detail" color="secondaryText">
        {describeMissingSamples(missingSampleCount)}
      </Typography>
    </>
  );
}

export function PeakEnergyCard({ insight }: { insight: PeakEnergyInsight }): ReactElement {
  return (
    <Card>
      <CardHeader icon="flash" tone="energy" title="Peak-energy window" />
      {insight.kind === 'window' && <WindowContent peakWindow={insight} />}
      {insight.kind === 'daypart' && <DaypartContent peakDaypart={insight} />}
      {insight.kind === 'insufficient' && (
        <Typography color="secondaryText">
          {describeMissingSamples(insight.missingSampleCount)}
        </Typography>
      )}
    </Card>
  );
}
