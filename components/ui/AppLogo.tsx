import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

interface AppLogoProps {
  size: number;
  borderRadius: number;
}

/** The artwork of assets/app-icon.svg. Its colours are the same in both themes. */
export function AppLogo({ size, borderRadius }: AppLogoProps): ReactElement {
  return (
    <View aria-hidden style={{ borderRadius, overflow: 'hidden' }}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Rect width={120} height={120} fill="#1F6B66" />
        <Path
          d="M85.7 57.7L93.3 55.2 M75.9 44.2L80.6 37.7 M60 39V31 M44.1 44.2L39.4 37.7 M34.3 57.7L26.7 55.2"
          stroke="#F9D183"
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={60} cy={66} r={19} fill="#F0B04E" />
        <Path d="M0 92C24 92 36 72 60 72s36 20 60 20v28H0z" fill="#98CFB2" />
      </Svg>
    </View>
  );
}
