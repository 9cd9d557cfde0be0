import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { CHRONOTYPES, QUIZ_QUESTION_COUNT } from '@/lib/domain/chronotypeResult';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { QuizOption } from './QuizOption';
import type { QuizQuestion } from './quizQuestions';

interface QuestionViewProps {
  question: QuizQuestion;
  questionIndex: number;
  answer: number | undefined;
  onAnswer: (answer: number) => void;
  onBack: () => void;
  onNext: () => void;
}

export function QuestionView({
  question,
  questionIndex,
  answer,
  onAnswer,
  onBack,
  onNext,
}: QuestionViewProps): ReactElement {
  const positionText = `${questionIndex + 1} of ${QUIZ_QUESTION_COUNT}`;
  useAnnouncement(question.prompt);

  return (
    <>
      <StackHeader
        title="Chronotype quiz"
        exit="close"
        trailing={
          <Typography variant="detail" color="secondaryText" isCompact>
            {positionText}
          </Typography>
        }
      />
      {/* The key resets the scroll position and replays the fade for each question. */}
      <ScrollContent key={questionIndex}>
        <SegmentedProgress
          label={`Question ${positionText}`}
          value={questionIndex + 1}
          segmentCount={QUIZ_QUESTION_COUNT}
          height={6}
        />
        <FadeIn>
          <Typography variant="title" role="heading" style={styles.prompt}>
            {question.prompt}
          </Typography>
          <View role="radiogroup" aria-label={question.prompt} style={styles.options}>
            {CHRONOTYPES.map((chronotype, index) => (
              <QuizOption
                key={chronotype}
                label={question.options[chronotype]}
                isSelected={answer === index}
                onPress={() => onAnswer(index)}
              />
            ))}
          </View>
        </FadeIn>
      </ScrollContent>
      <FormFooter
        secondary={{ label: 'Back', onPress: onBack }}
        primary={{ label: 'Next', isDisabled: answer === undefined, onPress: onNext }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.xs },
  options: { gap: SPACING.md },
});
