import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';

/** A headline value such as "78 / 100". */
export function Fraction({ value, total }: { value: number; total: number }): ReactElement {
  return (
    <Typography variant="display" aria-label={`${value} of ${total}`}>
      {value}
      <Typography variant="heading" weight="regular" color="secondaryText" isCompact>
        {` / ${total}`}
      </Typography>
    </Typography>
  );
}
