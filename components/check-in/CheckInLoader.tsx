import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { CheckInMode } from '@/lib/domain/checkIn';
import { BACKFILL_DAY_COUNT, isSelectableDate } from '@/lib/domain/checkInDates';
import { useCheckInFormSource } from '@/lib/hooks/useCheckInFormSource';
import { useToday } from '@/lib/hooks/useClock';

import { CheckInForm } from './CheckInForm';

interface CheckInLoaderProps {
  /** Defaults to today. */
  requestedDate?: CalendarDate;
  mode: CheckInMode;
}

export function CheckInLoader({ requestedDate, mode }: CheckInLoaderProps): ReactElement {
  // An open form keeps its date across midnight.
  const [openingDate] = useState(useToday());
  const { data: source, isError, refetch } = useCheckInFormSource(requestedDate ?? openingDate);

  if (!source) {
    return (
      <ScreenContainer>
        <StackHeader title="Check-in" exit="close" />
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </ScreenContainer>
    );
  }
  if (!source.storedCheckIn && !isSelectableDate(source.date, openingDate)) {
    return (
      <NotFoundScreen
        title="No check-in on that day"
        message={`You can add one for today or any of the ${BACKFILL_DAY_COUNT} days before.`}
      />
    );
  }
  return <CheckInForm initialSource={source} initialMode={mode} />;
}
