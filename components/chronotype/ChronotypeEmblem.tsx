import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { Chronotype } from '@/lib/domain/chronotypeResult';

/** Drawn on a 120 × 120 canvas, in the same colours for both themes. */
const ARTWORK: Record<Chronotype, ReactElement> = {
  lion: (
    <>
      <Circle cx={60} cy={60} r={60} fill="#FCE8C2" />
      <Path
        d="M 71.4 25.8 A12.5 12.5 0 0 1 89.9 39.2 A12.5 12.5 0 0 1 97.0 61.0 A12.5 12.5 0 0 1 89.9 82.7 A12.5 12.5 0 0 1 71.4 96.2 A12.5 12.5 0 0 1 48.6 96.2 A12.5 12.5 0 0 1 30.1 82.8 A12.5 12.5 0 0 1 23.0 61.0 A12.5 12.5 0 0 1 30.1 39.3 A12.5 12.5 0 0 1 48.6 25.8 A12.5 12.5 0 0 1 71.4 25.8 Z"
        fill="#C9752A"
      />
      <Circle cx={41} cy={42} r={7} fill="#F2B95F" />
      <Circle cx={79} cy={42} r={7} fill="#F2B95F" />
      <Rect x={35} y={37} width={50} height={51} rx={24} fill="#F2B95F" />
      <Ellipse cx={60} cy={73} rx={14} ry={11} fill="#FFF4DD" />
      <Circle cx={49} cy={57} r={2.8} fill="#2B2521" />
      <Circle cx={71} cy={57} r={2.8} fill="#2B2521" />
      <Path
        d="M55 66h10l-5 5.5z"
        fill="#2B2521"
        stroke="#2B2521"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M60 72q0 5-6 5M60 72q0 5 6 5"
        fill="none"
        stroke="#2B2521"
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  ),
  bear: (
    <>
      <Circle cx={60} cy={60} r={60} fill="#DCEEE2" />
      <Circle cx={35} cy={37} r={12} fill="#8F6244" />
      <Circle cx={85} cy={37} r={12} fill="#8F6244" />
      <Circle cx={35} cy={37} r={6} fill="#D7AE88" />
      <Circle cx={85} cy={37} r={6} fill="#D7AE88" />
      <Ellipse cx={60} cy={64} rx={35} ry={32} fill="#A47351" />
      <Ellipse cx={60} cy={75} rx={16} ry={13} fill="#F1DCC3" />
      <Circle cx={46} cy={58} r={3} fill="#2B2521" />
      <Circle cx={74} cy={58} r={3} fill="#2B2521" />
      <Ellipse cx={60} cy={70} rx={6} ry={4.2} fill="#2B2521" />
      <Path
        d="M60 74q0 6-6 6M60 74q0 6 6 6"
        fill="none"
        stroke="#2B2521"
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  ),
  wolf: (
    <>
      <Circle cx={60} cy={60} r={60} fill="#E0E3F6" />
      <Path
        d="M31 22l20 16h18l20-16 2 32 8 14-20 14-19 15-19-15-20-14 8-14z"
        fill="#66709B"
        stroke="#66709B"
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d="M34 30l11 10-11 7zM86 30L75 40l11 7z"
        fill="#C5CAE8"
        stroke="#C5CAE8"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M24 69q20-9 29 2l7 8 7-8q9-11 29-2L78 82 60 97 42 82z"
        fill="#F5F6FC"
        stroke="#F5F6FC"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={46} cy={58} r={3} fill="#1E2136" />
      <Circle cx={74} cy={58} r={3} fill="#1E2136" />
      <Path
        d="M55 78h10l-5 6z"
        fill="#1E2136"
        stroke="#1E2136"
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </>
  ),
  dolphin: (
    <>
      <Circle cx={60} cy={60} r={60} fill="#D8EDF5" />
      <Path d="M56 35q9-14 24-13-5 7-3 18z" fill="#2F7897" />
      <Path
        d="M13 60q4-5 10-7C26 38 42 31 58 33c24 3 38 22 36 47q9 3 12 12-9 0-15-4-5 6-14 7 1-9 8-14C80 67 68 61 52 62 38 63 26 65 16 64q-5-1-3-4z"
        fill="#3F93B5"
      />
      <Path
        d="M16 64q16-8 34-8c18 0 31 9 35 25C80 67 68 62 52 63 38 64 26 66 16 64z"
        fill="#F2FAFD"
      />
      <Path d="M47 57q1 13 13 18-1-9 1-17z" fill="#2F7897" />
      <Circle cx={36} cy={49} r={2.6} fill="#14303C" />
      <Path
        d="M28 92q6-6 12 0t12 0 12 0"
        fill="none"
        stroke="#8CC5DB"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  ),
};

interface ChronotypeEmblemProps {
  chronotype: Chronotype;
  size: number;
}

export function ChronotypeEmblem({ chronotype, size }: ChronotypeEmblemProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        {ARTWORK[chronotype]}
      </Svg>
    </View>
  );
}
