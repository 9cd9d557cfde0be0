import { answerQuiz, pressButton } from '../support/actions';
import type { ScreenState } from '../support/screenState';

const url = '/quiz?scenario=five-days';

export const QUIZ_STATES: ScreenState[] = [
  {
    name: 'quiz-question',
    url,
    prepare: (page) => page.getByRole('radio').nth(2).click(),
    expectedText: '1 of 5',
  },
  {
    name: 'quiz-last-question',
    url,
    prepare: (page) => answerQuiz(page, [0, 0, 0, 0]),
    expectedText: '5 of 5',
  },
  ...['Lion', 'Bear', 'Wolf', 'Dolphin'].map((name, answer): ScreenState => ({
    name: `quiz-result-${name.toLowerCase()}`,
    url,
    prepare: (page) => answerQuiz(page, Array(5).fill(answer)),
    expectedText: `You’re a ${name}`,
  })),
  {
    name: 'quiz-reminder-offer',
    url: '/quiz?scenario=sixty-days',
    async prepare(page) {
      await answerQuiz(page, [2, 2, 2, 2, 2]);
      await pressButton(page, 'Save result');
    },
    expectedText: 'Remind you at',
  },
  {
    name: 'quiz-leave',
    url,
    async prepare(page) {
      await answerQuiz(page, [1]);
      await pressButton(page, 'Close');
    },
    expectedText: 'Leave the quiz?',
  },
];
