import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { LevelLegend } from '@/components/ui/LevelLegend';
import { Typography } from '@/components/ui/Typography';
import type { HeatmapColumn } from '@/lib/domain/insights/energyHeatmap';

import { HeatmapGrid } from './HeatmapGrid';

export function EnergyHeatmapCard({ columns }: { columns: HeatmapColumn[] }): ReactElement {
  const isEmpty = columns.every(({ cells }) => cells.every(({ energy }) => energy === null));
  return (
    <Card>
      <CardHeader icon="grid" tone="energy" title={`Energy, last ${columns.length} days`} />
      <HeatmapGrid columns={columns} />
      <LevelLegend />
      {isEmpty && (
        <Typography variant="detail" color="secondaryText">
          Log your energy today, in any mode, to start filling this in.
        </Typography>
      )}
    </Card>
  );
}
