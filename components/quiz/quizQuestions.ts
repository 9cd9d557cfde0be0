import type { Chronotype } from '@/lib/domain/chronotypeResult';
import type { TimeFormat } from '@/lib/hooks/useTimeFormat';

export interface QuizQuestion {
  prompt: string;
  options: Record<Chronotype, string>;
}

/** The natural wake time must stay first, because the first answer breaks ties. */
export function listQuizQuestions({ format }: TimeFormat): QuizQuestion[] {
  return [
    {
      prompt: 'With no alarm and no plans, when do you wake up?',
      options: {
        lion: `Before ${format('06:30')}, ready to go`,
        bear: `Between ${format('06:30')} and ${format('08:30')}`,
        wolf: `After ${format('08:30')}, and slowly`,
        dolphin: 'It varies, and I wake often',
      },
    },
    {
      prompt: 'You have one hard task to do. When would you do it?',
      options: {
        lion: 'First thing in the morning',
        bear: 'Late morning or around noon',
        wolf: 'In the evening or at night',
        dolphin: 'Whenever a burst of energy comes',
      },
    },
    {
      prompt: 'How does your first hour of the day usually feel?',
      options: {
        lion: 'Clear-headed and hungry',
        bear: 'A bit hazy, then fine',
        wolf: 'Foggy, and I’d rather be asleep',
        dolphin: 'Tired, but my mind is already busy',
      },
    },
    {
      prompt: `It’s ${format('22:00')} on a free evening. How are you doing?`,
      options: {
        lion: 'Asleep, or wishing I were',
        bear: 'Starting to slow down',
        wolf: 'Wide awake and full of ideas',
        dolphin: 'Worn out, yet restless',
      },
    },
    {
      prompt: 'Which sounds most like your nights?',
      options: {
        lion: 'I drop off early, even on weekends',
        bear: 'I sleep soundly for about eight hours',
        wolf: 'I can’t fall asleep before midnight',
        dolphin: 'I sleep lightly, and any noise wakes me',
      },
    },
  ];
}
