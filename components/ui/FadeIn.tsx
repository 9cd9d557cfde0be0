import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { FADE_DURATION_MS } from '@/lib/constants/layout';
import { useAnimationDuration } from '@/lib/hooks/useMotion';

interface FadeInProps extends ViewProps {
  delayMs?: number;
}

export function FadeIn({ delayMs = 0, style, ...viewProps }: FadeInProps): ReactElement {
  const duration = useAnimationDuration(FADE_DURATION_MS);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration,
      delay: delayMs,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [delayMs, duration, opacity]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
