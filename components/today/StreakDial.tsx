import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { STREAK_GOAL_DAYS } from '@/lib/domain/streak';
import { useColors } from '@/lib/hooks/useColors';

const RAY_WIDTH = 7;
const INNER_RADIUS = 92;
const OUTER_RADIUS = 112;
const CENTER = OUTER_RADIUS + RAY_WIDTH / 2;
const WIDTH = CENTER * 2;
const HEIGHT = CENTER + RAY_WIDTH / 2;

const RAYS = Array.from({ length: STREAK_GOAL_DAYS }, (_, index) => {
  const angle = (Math.PI * index) / (STREAK_GOAL_DAYS - 1);
  return {
    x1: CENTER - INNER_RADIUS * Math.cos(angle),
    y1: CENTER - INNER_RADIUS * Math.sin(angle),
    x2: CENTER - OUTER_RADIUS * Math.cos(angle),
    y2: CENTER - OUTER_RADIUS * Math.sin(angle),
  };
});

interface StreakDialProps {
  streak: number;
  /** Defaults to `streak`. */
  filledRayCount?: number;
}

export function StreakDial({ streak, filledRayCount = streak }: StreakDialProps): ReactElement {
  const colors = useColors();
  const isGoalReached = streak >= STREAK_GOAL_DAYS;

  return (
    <View
      accessible
      role="img"
      aria-label={`Streak, ${streak} of ${STREAK_GOAL_DAYS} days${isGoalReached ? ', goal reached' : ''}`}
      style={styles.dial}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        {RAYS.map((ray, index) => (
          <Line
            key={index}
            {...ray}
            stroke={index < filledRayCount ? colors.energyFill : colors.controlBackground}
            strokeWidth={RAY_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {/* The counter must fit inside the rays, so it does not follow the system's font scale. */}
      <View style={styles.counter}>
        <Typography
          variant={streak < 1000 ? 'display' : 'title'}
          weight="bold"
          allowFontScaling={false}
        >
          {streak}
          <Typography
            variant={streak < 100 ? 'heading' : 'label'}
            weight="medium"
            color="secondaryText"
            allowFontScaling={false}
          >
            {` / ${STREAK_GOAL_DAYS}${isGoalReached ? ' ✓' : ''}`}
          </Typography>
        </Typography>
        <Typography variant="detail" color="secondaryText" allowFontScaling={false}>
          day streak
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  counter: { position: 'absolute', bottom: 0, alignItems: 'center' },
});
