import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/constants/layout';
import { RATING_RANGE } from '@/lib/domain/checkIn';
import { useServices } from '@/lib/services/ServicesContext';

import { RatingTrack, TRACK_HEIGHT } from './RatingTrack';
import { SplitRow } from './SplitRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RatingSliderProps {
  label: string;
  /** Defaults to `label`. */
  spokenLabel?: string;
  /** The words for ratings 1 to 5. */
  ratingLabels: readonly string[];
  value: number | null;
  onChange: (value: number) => void;
}

/**
 * The native slider has no unset state, so it only handles the gesture while `RatingTrack` draws
 * the value. Screen readers use the five radio buttons instead.
 */
export function RatingSlider({
  label,
  spokenLabel = label,
  ratingLabels,
  value,
  onChange,
}: RatingSliderProps): ReactElement {
  const { playHaptic } = useServices();

  function selectRating(rating: number): void {
    if (rating === value) return;
    playHaptic();
    onChange(rating);
  }

  return (
    <View role="radiogroup" aria-label={spokenLabel}>
      <SplitRow>
        <Typography variant="label">{label}</Typography>
        {value === null ? (
          <Typography variant="detail" color="secondaryText">
            Not set
          </Typography>
        ) : (
          <Typography variant="detail" weight="medium" color="actionBackground">
            {ratingLabels[value - RATING_RANGE.min]}
          </Typography>
        )}
      </SplitRow>
      <View style={styles.scale}>
        <RatingTrack value={value} />
        {ratingLabels.map((ratingLabel, index) => {
          const rating = index + RATING_RANGE.min;
          const isSelected = rating === value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={`${spokenLabel}, ${rating} of ${RATING_RANGE.max}, ${ratingLabel}`}
              aria-checked={isSelected}
              onPress={() => selectRating(rating)}
              style={styles.rating}
            >
              <Typography
                variant="detail"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'actionBackground' : 'secondaryText'}
                isCompact
              >
                {rating}
              </Typography>
            </Touchable>
          );
        })}
        <View aria-hidden style={styles.gestureArea}>
          <Slider
            testID={`${spokenLabel} slider`}
            minimumValue={RATING_RANGE.min}
            maximumValue={RATING_RANGE.max}
            step={1}
            value={value ?? RATING_RANGE.min}
            tapToSeek
            onValueChange={selectRating}
            // Android sends no `onValueChange` for a tap on the thumb's current position. iOS sends
            // `onSlidingComplete` when a scroll cancels the touch, which would set an unset rating.
            onSlidingComplete={Platform.OS === 'ios' ? undefined : selectRating}
            thumbTintColor="transparent"
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The lower part of the radio buttons is empty, so it may extend into the gap below.
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingTop: TRACK_HEIGHT,
  },
  rating: { alignItems: 'center', justifyContent: 'flex-start', paddingTop: 2 },
  // The opacity hides the native thumb's shadow. iOS ignores touches on views below 0.01.
  gestureArea: { position: 'absolute', top: 0, left: SPACING.sm, right: SPACING.sm, opacity: 0.02 },
  slider: { height: TRACK_HEIGHT },
});
