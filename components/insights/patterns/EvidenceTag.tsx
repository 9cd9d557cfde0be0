import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { Evidence } from '@/lib/domain/insights/evidence';

export function EvidenceTag({ evidence }: { evidence: Evidence }): ReactElement {
  return evidence === 'consistent' ? (
    <Tag label="Consistent" tone="accent" />
  ) : (
    <Tag label="Early hint" />
  );
}
