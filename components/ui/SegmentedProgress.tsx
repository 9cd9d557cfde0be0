import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

import { Chart } from './Chart';

interface SegmentedProgressProps {
  label: string;
  value: number;
  segmentCount: number;
  height: number;
}

export function SegmentedProgress({
  label,
  value,
  segmentCount,
  height,
}: SegmentedProgressProps): ReactElement {
  const colors = useColors();

  function renderSegments(width: number): ReactElement[] {
    const segmentStep = (width + SPACING.xs) / segmentCount;
    return Array.from({ length: segmentCount }, (_, index) => (
      <Rect
        key={index}
        x={index * segmentStep}
        width={segmentStep - SPACING.xs}
        height={height}
        rx={height / 2}
        fill={index < value ? colors.actionBackground : colors.divider}
      />
    ));
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={value}
    >
      <Chart height={height}>{renderSegments}</Chart>
    </View>
  );
}
