import { useEffect, useState, type ReactElement } from 'react';

import { QuestionView } from '@/components/quiz/QuestionView';
import { listQuizQuestions } from '@/components/quiz/quizQuestions';
import { ResultView } from '@/components/quiz/ResultView';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { computeChronotype } from '@/lib/domain/chronotypeQuiz';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useQuizSave } from '@/lib/hooks/useQuizSave';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';
import { closeScreen } from '@/lib/utils/navigation';

export default function QuizRoute(): ReactElement {
  const requestConfirmation = useConfirmation();
  const questions = listQuizQuestions(useTimeFormat());
  const [answers, setAnswers] = useState<number[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const { submit: saveResult, isSaved } = useQuizSave();

  useDiscardGuard(answers.length > 0 && !isSaved, () =>
    requestConfirmation({
      title: 'Leave the quiz?',
      message: 'Your answers haven’t been saved.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    }),
  );
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  function restartQuiz(): void {
    setAnswers([]);
    setQuestionIndex(0);
  }

  const question = questions[questionIndex];
  return (
    <ScreenContainer>
      {question ? (
        <QuestionView
          question={question}
          questionIndex={questionIndex}
          answer={answers[questionIndex]}
          onAnswer={(answer) =>
            setAnswers([
              ...answers.slice(0, questionIndex),
              answer,
              ...answers.slice(questionIndex + 1),
            ])
          }
          onBack={questionIndex === 0 ? closeScreen : () => setQuestionIndex(questionIndex - 1)}
          onNext={() => setQuestionIndex(questionIndex + 1)}
        />
      ) : (
        <ResultView
          chronotype={computeChronotype(answers)}
          onRetake={restartQuiz}
          onSave={() => saveResult(answers)}
        />
      )}
    </ScreenContainer>
  );
}
