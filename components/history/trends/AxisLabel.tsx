import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';

export function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Typography variant="caption" color="secondaryText" isCompact>
      {text}
    </Typography>
  );
}
