import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Typography } from '@/components/ui/Typography';
import type { RestorePlan } from '@/lib/export/restore';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useToday } from '@/lib/hooks/useClock';
import { formatShortDate } from '@/lib/utils/dateFormat';
import { closeScreen } from '@/lib/utils/navigation';
import { formatCount, formatInteger } from '@/lib/utils/numberFormat';

interface RestorePreviewProps {
  plan: RestorePlan;
  onConfirm: () => void;
}

export function RestorePreview({ plan, onConfirm }: RestorePreviewProps): ReactElement {
  const today = useToday();
  const { newCheckIns, replacingCheckIns, unchangedCount, newChronotypeResults } = plan;
  const counts = {
    New: newCheckIns.length,
    Replaced: replacingCheckIns.length,
    Unchanged: unchangedCount,
  };
  const replacedDates = replacingCheckIns.map(({ date }) => date).sort();
  useAnnouncement('Review what will change');

  return (
    <>
      <ScrollContent>
        <Card>
          <CardHeader icon="calendar" title="Check-ins in this export" />
          <StatisticRow
            statistics={Object.entries(counts).map(([label, count]) => ({
              label,
              value: formatInteger(count),
              spokenValue: formatCount(count, 'check-in'),
            }))}
          />
        </Card>
        {replacedDates.length > 0 && (
          <Card>
            <CardHeader icon="swap-horizontal" tone="energy" title="Days that will be replaced" />
            <Typography variant="detail" color="secondaryText">
              The export has a more recent version of these days than this phone.
            </Typography>
            <Typography variant="label">
              {replacedDates
                .map((date) => formatShortDate(date, today).replaceAll(' ', '\u00A0'))
                .join(', ')}
            </Typography>
          </Card>
        )}
        {newChronotypeResults.length > 0 && (
          <ListCard>
            <ListItem
              leading={<IconBadge icon="paw" tone="sleep" />}
              title={formatCount(newChronotypeResults.length, 'new quiz result')}
              subtitle="The latest sets your chronotype"
            />
          </ListCard>
        )}
        <Typography variant="caption" color="secondaryText" align="center">
          Your other check-ins and your settings stay as they are.
        </Typography>
      </ScrollContent>
      <FormFooter
        secondary={{ label: 'Cancel', onPress: closeScreen }}
        primary={{ label: 'Restore', onPress: onConfirm }}
      />
    </>
  );
}
