import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CHRONOTYPE_PROFILES } from '@/components/chronotype/chronotypeProfiles';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { TimeField } from '@/components/ui/TimeField';
import type { Chronotype } from '@/lib/domain/chronotypeResult';
import type { ClockTime } from '@/lib/domain/clockTime';
import { useSettingsChange } from '@/lib/hooks/useSettings';

import { ReminderSwitch } from './ReminderSwitch';

interface RoutineSectionProps {
  reminderTime: ClockTime;
  chronotype: Chronotype | null;
}

export function RoutineSection({ reminderTime, chronotype }: RoutineSectionProps): ReactElement {
  const changeSettings = useSettingsChange();
  return (
    <Section label="Your routine">
      <ListCard>
        <ReminderSwitch reminderTime={reminderTime} />
        <ListItem
          leading={<Icon name="time-outline" />}
          title="Time"
          trailing={
            <TimeField
              label="Reminder time"
              value={reminderTime}
              suggestedValue={reminderTime}
              onChange={(time) => changeSettings({ reminderTime: time })}
            />
          }
        />
        <ListItem
          leading={<Icon name="paw-outline" />}
          title="Chronotype"
          subtitle={
            chronotype
              ? `${CHRONOTYPE_PROFILES[chronotype].name} · Retake the quiz`
              : 'Take the quiz'
          }
          onPress={() => router.navigate('/quiz')}
        />
      </ListCard>
    </Section>
  );
}
