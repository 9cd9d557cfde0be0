import type { Chronotype } from '@/lib/domain/chronotypeResult';

interface ChronotypeProfile {
  name: string;
  tagline: string;
  description: string;
}

export const CHRONOTYPE_PROFILES: Record<Chronotype, ChronotypeProfile> = {
  lion: {
    name: 'Lion',
    tagline: 'Up with the first light',
    description:
      'You wake early and do your best thinking before lunch. Keep your evenings light and unhurried.',
  },
  bear: {
    name: 'Bear',
    tagline: 'In step with the sun',
    description:
      'Your energy rises and sets with the sun. Put your hardest work in the late morning, before the afternoon dip.',
  },
  wolf: {
    name: 'Wolf',
    tagline: 'Brightest after dark',
    description:
      'You start slowly and hit your stride late in the day. Keep your hardest work for the evening.',
  },
  dolphin: {
    name: 'Dolphin',
    tagline: 'A light sleeper, sharp in bursts',
    description:
      'You sleep lightly and your energy comes in waves. Regular times and a calm last hour suit you best.',
  },
};
