import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';

import { CheckInLoader } from '@/components/check-in/CheckInLoader';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { CHECK_IN_MODES } from '@/lib/domain/checkIn';
import { calendarDateSchema } from '@/lib/domain/valueSchemas';

const parametersSchema = v.object({
  date: v.optional(calendarDateSchema),
  mode: v.optional(v.picklist(CHECK_IN_MODES), 'quick'),
});

export default function CheckInRoute(): ReactElement {
  const currentParameters = useLocalSearchParams();
  // A link that arrives while the form is open must not replace the user's input.
  const [parameters] = useState(() => v.safeParse(parametersSchema, currentParameters));

  if (!parameters.success) return <NotFoundScreen />;
  return <CheckInLoader requestedDate={parameters.output.date} mode={parameters.output.mode} />;
}
