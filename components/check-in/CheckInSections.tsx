import { memo, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MODE_LABELS } from '@/lib/constants/labels';
import { CHECK_IN_MODES, includesMode } from '@/lib/domain/checkIn';

import { CaffeineCard } from './CaffeineCard';
import { useFormField } from './CheckInFormContext';
import { DayCard } from './DayCard';
import { EnergyCard } from './EnergyCard';
import { HabitsCard } from './HabitsCard';
import { NoteCard } from './NoteCard';
import { RhythmCard } from './RhythmCard';
import { SleepCard } from './SleepCard';

const MODE_CHOICES = CHECK_IN_MODES.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }));

/** Memoised, because the form re-renders whenever another field becomes dirty. */
export const CheckInSections = memo(function CheckInSections(): ReactElement {
  const { value: mode, setValue: setMode } = useFormField('mode');
  return (
    <>
      <SegmentedControl
        label="Check-in mode"
        choices={MODE_CHOICES}
        value={mode}
        onChange={setMode}
      />
      <SleepCard />
      <EnergyCard />
      <DayCard />
      {includesMode(mode, 'standard') && (
        <>
          <CaffeineCard />
          <HabitsCard />
        </>
      )}
      {includesMode(mode, 'deep') && <RhythmCard />}
      <NoteCard />
    </>
  );
});
