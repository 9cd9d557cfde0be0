import { CHRONOTYPES, type Chronotype } from './chronotypeResult';

/**
 * Returns the type with the most `answers`. Among tied types the one answered earliest wins, so
 * the first answer, the natural wake time, decides whenever its type is among them.
 */
export function computeChronotype(answers: number[]): Chronotype {
  const countAnswers = (answer: number): number =>
    answers.filter((other) => other === answer).length;
  const winningAnswer = answers.reduce((best, answer) =>
    countAnswers(answer) > countAnswers(best) ? answer : best,
  );
  const chronotype = CHRONOTYPES[winningAnswer];
  if (!chronotype) throw new RangeError(`answers [${answers}] must be indices from 0 to 3`);
  return chronotype;
}
