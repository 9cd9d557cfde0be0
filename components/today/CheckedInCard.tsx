import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Tag } from '@/components/ui/Tag';
import { MODE_LABELS } from '@/lib/constants/labels';
import type { CheckIn } from '@/lib/domain/checkIn';
import { listCheckInStatistics } from '@/lib/utils/checkInStatistics';
import { openCheckInForm } from '@/lib/utils/navigation';

export function CheckedInCard({ checkIn }: { checkIn: CheckIn }): ReactElement {
  return (
    <Card>
      <CardHeader
        icon="checkmark"
        title="Checked in"
        trailing={<Tag label={MODE_LABELS[checkIn.mode]} />}
      />
      <StatisticRow statistics={listCheckInStatistics(checkIn)} />
      <Button
        variant="secondary"
        icon="create-outline"
        label="Edit"
        onPress={() => openCheckInForm(checkIn.date)}
      />
    </Card>
  );
}
