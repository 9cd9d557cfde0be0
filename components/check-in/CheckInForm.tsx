import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

import { FormFooter } from '@/components/ui/FormFooter';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { ScrollContent, type ScrollContentHandle } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  ANSWER_FIELDS,
  type AnswerField,
  type CheckInFormValues,
  type CheckInMode,
} from '@/lib/domain/checkIn';
import { useCheckInEditor } from '@/lib/hooks/useCheckInEditor';
import { useCheckInSave } from '@/lib/hooks/useCheckInSave';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import type { CheckInFormSource } from '@/lib/queries/checkInFormSource';
import { closeScreen, returnToToday } from '@/lib/utils/navigation';

import { CheckInFormContext } from './CheckInFormContext';
import { CheckInSections } from './CheckInSections';
import { DateSelector } from './DateSelector';
import { FIELD_ERROR_MESSAGES } from './fieldErrorMessages';
import { LateNightOffer } from './LateNightOffer';

interface CheckInFormProps {
  initialSource: CheckInFormSource;
  initialMode: CheckInMode;
}

export function CheckInForm({ initialSource, initialMode }: CheckInFormProps): ReactElement {
  const { form, source, hasEdits, confirmDiscard, changeDate } = useCheckInEditor(
    initialSource,
    initialMode,
  );
  const scrollContentRef = useRef<ScrollContentHandle>(null);
  const [fieldViews] = useState(() => new Map<AnswerField, View | null>());
  const context = useMemo(() => ({ form, source, fieldViews }), [form, source, fieldViews]);

  function scrollToField(field: AnswerField): void {
    const view = fieldViews.get(field);
    if (view) scrollContentRef.current?.scrollToView(view);
  }

  const { submit: saveCheckIn, isSaved } = useCheckInSave(source.date, () =>
    scrollToField('bedTime'),
  );
  useDiscardGuard(hasEdits && !isSaved, confirmDiscard);
  // An effect, so that the discard guard is off before the navigation starts.
  useEffect(() => {
    if (isSaved) returnToToday();
  }, [isSaved]);

  function reportFirstError(errors: FieldErrors<CheckInFormValues>): void {
    const field = ANSWER_FIELDS.find((candidate) => errors[candidate]);
    if (!field) return;
    scrollToField(field);
    AccessibilityInfo.announceForAccessibility(`Not saved. ${FIELD_ERROR_MESSAGES[field]}`);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveCheckIn, reportFirstError)();
  }

  return (
    <ScreenContainer>
      <StackHeader
        title="Check-in"
        exit="close"
        trailing={<DateSelector source={source} onChange={changeDate} />}
      />
      <ScrollContent ref={scrollContentRef}>
        {!source.storedCheckIn && (
          <LateNightOffer
            date={source.date}
            loggedDates={source.recentCheckIns.map((checkIn) => checkIn.date)}
            onAccept={changeDate}
          />
        )}
        <CheckInFormContext value={context}>
          <CheckInSections />
        </CheckInFormContext>
      </ScrollContent>
      <FormFooter
        secondary={{ label: 'Cancel', onPress: closeScreen }}
        primary={{ label: 'Save', onPress: submitForm }}
      />
    </ScreenContainer>
  );
}
