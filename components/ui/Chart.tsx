import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useElementWidth } from '@/lib/hooks/useElementWidth';

interface ChartProps {
  height: number;
  children: (width: number) => ReactNode;
}

/** An SVG canvas as wide as its parent. It draws once that width is measured. */
export function Chart({ height, children }: ChartProps): ReactElement {
  const { width, onLayout } = useElementWidth();
  return (
    <View onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
