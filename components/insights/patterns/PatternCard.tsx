import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Tag } from '@/components/ui/Tag';
import type { ClockTime } from '@/lib/domain/clockTime';
import type { Comparison } from '@/lib/domain/insights/comparison';
import type { PatternId } from '@/lib/domain/insights/patterns';
import { useTimeFormat } from '@/lib/hooks/useTimeFormat';

import { EvidenceTag } from './EvidenceTag';
import { getPatternContent } from './patternContent';
import { PatternProgress } from './PatternProgress';
import { PatternResult } from './PatternResult';

interface PatternCardProps {
  patternId: PatternId;
  comparison: Comparison;
  caffeineCutoffTime: ClockTime;
  /** Shows an "Example" tag in place of the evidence label. */
  isExample?: boolean;
}

export function PatternCard({
  patternId,
  comparison,
  caffeineCutoffTime,
  isExample = false,
}: PatternCardProps): ReactElement {
  const { format } = useTimeFormat();
  const content = getPatternContent(patternId, format(caffeineCutoffTime));
  const { kind } = comparison;
  const evidenceTag = (kind === 'consistent' || kind === 'earlyHint') && (
    <EvidenceTag evidence={kind} />
  );

  return (
    <Card>
      <CardHeader
        icon={content.icon}
        tone={content.tone}
        title={content.title}
        trailing={isExample ? <Tag label="Example" /> : evidenceTag}
      />
      {kind === 'insufficient' ? (
        <PatternProgress comparison={comparison} content={content} />
      ) : (
        <PatternResult comparison={comparison} content={content} />
      )}
    </Card>
  );
}
