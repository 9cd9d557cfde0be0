import type { ComponentProps, ReactElement } from 'react';

import { Typography } from './Typography';

export function AxisLabel(props: ComponentProps<typeof Typography>): ReactElement {
  return <Typography variant="caption" color="secondaryText" isCompact {...props} />;
}
