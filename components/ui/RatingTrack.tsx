import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '@/lib/constants/layout';
import { RATING_RANGE } from '@/lib/domain/checkIn';
import { useColors } from '@/lib/hooks/useColors';

export const TRACK_HEIGHT = 32;

const LINE_HEIGHT = 6;
const THUMB_SIZE = 24;
const STEP_COUNT = RATING_RANGE.max - RATING_RANGE.min;
const RATINGS = Array.from({ length: STEP_COUNT + 1 }, (_, index) => index + RATING_RANGE.min);

function toOffset(rating: number): DimensionValue {
  return `${((rating - RATING_RANGE.min) / STEP_COUNT) * 100}%`;
}

export function RatingTrack({ value }: { value: number | null }): ReactElement {
  const colors = useColors();
  const fillStyle = { backgroundColor: colors.actionBackground };

  return (
    <View style={[styles.line, { backgroundColor: colors.controlBackground }]}>
      {RATINGS.filter((rating) => rating > (value ?? 0)).map((rating) => (
        <View
          key={rating}
          style={[styles.tick, { left: toOffset(rating), backgroundColor: colors.controlOutline }]}
        />
      ))}
      {value !== null && (
        <>
          <View style={[styles.fill, fillStyle, { width: toOffset(value) }]} />
          <View style={[styles.thumb, fillStyle, { left: toOffset(value) }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: (TRACK_HEIGHT - LINE_HEIGHT) / 2,
    left: MIN_TARGET_SIZE / 2,
    right: MIN_TARGET_SIZE / 2,
    height: LINE_HEIGHT,
    borderRadius: RADIUS.full,
  },
  fill: { height: LINE_HEIGHT, borderRadius: RADIUS.full },
  tick: {
    position: 'absolute',
    width: LINE_HEIGHT,
    height: LINE_HEIGHT,
    marginLeft: -LINE_HEIGHT / 2,
    borderRadius: RADIUS.full,
  },
  thumb: {
    position: 'absolute',
    top: (LINE_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.full,
  },
});
