import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { LoadingState } from '@/components/ui/LoadingState';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { countRestoredCheckIns, type RestorePlan } from '@/lib/export/restore';
import type { RestoreState } from '@/lib/hooks/useRestore';
import { formatCount, formatInteger } from '@/lib/utils/numberFormat';

import { describeProblem } from './problemMessages';
import { RestorePreview } from './RestorePreview';

const PROGRESS_SEGMENT_COUNT = 10;

interface RestoreStepProps {
  state: RestoreState;
  onChooseFile: () => void;
  onConfirm: (plan: RestorePlan) => void;
}

export function RestoreStep({ state, onChooseFile, onConfirm }: RestoreStepProps): ReactElement {
  const downloadBadge = <IconBadge icon="download-outline" size="large" />;
  const checkmarkBadge = <IconBadge icon="checkmark" size="large" />;
  const historyButton = (
    <Button label="See my history" onPress={() => router.dismissTo('/history')} />
  );

  switch (state.step) {
    case 'start':
      return (
        <EmptyState
          illustration={downloadBadge}
          title="Bring your check-ins back"
          message="Choose a JSON file that Daycrest exported. You’ll see what will change before anything does."
        >
          <Button label="Choose a file" onPress={onChooseFile} />
        </EmptyState>
      );
    case 'reading':
      return <LoadingState />;
    case 'rejected': {
      const { title, message } = describeProblem(state.problem);
      return (
        <EmptyState
          illustration={<IconBadge icon="document-outline" tone="energy" size="large" />}
          title={title}
          message={`${message} Nothing was changed.`}
          isAnnounced
        >
          <Button label="Choose a file" onPress={onChooseFile} />
        </EmptyState>
      );
    }
    case 'upToDate':
      return (
        <EmptyState
          illustration={checkmarkBadge}
          title="Nothing to restore"
          message="This export holds nothing newer than what’s on this phone."
          isAnnounced
        >
          {historyButton}
          <Button variant="text" label="Choose another file" onPress={onChooseFile} />
        </EmptyState>
      );
    case 'preview':
      return <RestorePreview plan={state.plan} onConfirm={() => onConfirm(state.plan)} />;
    case 'writing': {
      const totalCount = countRestoredCheckIns(state.plan);
      return (
        <EmptyState
          illustration={downloadBadge}
          title="Restoring…"
          message={`${formatInteger(state.writtenCount)} of ${formatCount(totalCount, 'check-in')}`}
        >
          <SegmentedProgress
            label="Restore progress"
            value={Math.floor(
              (state.writtenCount / Math.max(1, totalCount)) * PROGRESS_SEGMENT_COUNT,
            )}
            segmentCount={PROGRESS_SEGMENT_COUNT}
            height={10}
          />
        </EmptyState>
      );
    }
    case 'done': {
      const restoredCount = countRestoredCheckIns(state.plan);
      return (
        <EmptyState
          illustration={checkmarkBadge}
          title={
            restoredCount > 0
              ? `${formatCount(restoredCount, 'check-in')} restored`
              : 'Restore complete'
          }
          message="This phone now has everything that was new in your export."
          isAnnounced
        >
          {historyButton}
        </EmptyState>
      );
    }
  }
}
