import { computeChronotype } from '@/lib/domain/chronotypeQuiz';
import { CHRONOTYPES } from '@/lib/domain/chronotypeResult';
import { findCurrentPeriod, getChronotypeSchedule } from '@/lib/domain/chronotypeSchedule';

test('all 1,024 answer combinations give a type that has the most answers', () => {
  const combinations = Array.from({ length: 1024 }, (_, index) =>
    [...index.toString(4).padStart(5, '0')].map(Number),
  );

  const counterexamples = combinations.filter((answers) => {
    const counts = CHRONOTYPES.map(
      (_, typeIndex) => answers.filter((answer) => answer === typeIndex).length,
    );
    return counts[CHRONOTYPES.indexOf(computeChronotype(answers))] !== Math.max(...counts);
  });

  expect(counterexamples).toEqual([]);
});

test('the first answer breaks a tie', () => {
  expect(computeChronotype([3, 1, 1, 3, 0])).toBe('dolphin');
});

test('the earliest tied answer wins when the first answer is not among the tied', () => {
  expect(computeChronotype([0, 1, 2, 1, 2])).toBe('bear');
});

test.each([
  ['lion', '05:30', '08:00', '12:00', '12:00', '20:30', '21:30', '19:30'],
  ['bear', '07:00', '10:00', '14:00', '14:00', '22:00', '23:00', '21:00'],
  ['wolf', '07:30', '17:00', '21:00', '15:00', '23:00', '00:00', '22:00'],
  ['dolphin', '06:30', '15:00', '21:00', '13:00', '22:30', '23:30', '21:30'],
] as const)(
  'has the times of a %s',
  (
    chronotype,
    wakeTime,
    focusStartTime,
    focusEndTime,
    caffeineCutoffTime,
    windDownTime,
    bedTime,
    suggestedReminderTime,
  ) => {
    expect(getChronotypeSchedule(chronotype)).toEqual({
      wakeTime,
      focusStartTime,
      focusEndTime,
      caffeineCutoffTime,
      windDownTime,
      bedTime,
      suggestedReminderTime,
    });
  },
);

test.each([
  ['07:29', 'bed'],
  ['07:30', 'wake'],
  ['08:30', null],
  ['15:00', 'caffeineCutoff'],
  ['17:00', 'focus'],
  ['21:00', 'caffeineCutoff'],
  ['23:59', 'windDown'],
  ['00:00', 'bed'],
])('the period of a wolf at %s is %s', (time, expected) => {
  expect(findCurrentPeriod(getChronotypeSchedule('wolf'), time)).toBe(expected);
});
