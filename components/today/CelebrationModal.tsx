import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ModalContainer } from '@/components/ui/ModalContainer';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/lib/constants/layout';
import { STREAK_GOAL_DAYS } from '@/lib/domain/streak';
import { useModalResult } from '@/lib/hooks/useModalResult';
import { useAnimationDuration } from '@/lib/hooks/useMotion';

import { StreakDial } from './StreakDial';

const RAY_INTERVAL_MS = 45;
const TITLE = 'Three full weeks';

/** Counts from 0 to the number of rays, or starts there under reduce-motion. */
function useFilledRayCount(): number {
  const intervalMs = useAnimationDuration(RAY_INTERVAL_MS);
  const [filledRayCount, setFilledRayCount] = useState(intervalMs === 0 ? STREAK_GOAL_DAYS : 0);

  useEffect(() => {
    if (filledRayCount === STREAK_GOAL_DAYS) return;
    const timer = setTimeout(() => setFilledRayCount(filledRayCount + 1), intervalMs);
    return () => clearTimeout(timer);
  }, [intervalMs, filledRayCount]);

  return filledRayCount;
}

interface CelebrationModalProps {
  streak: number;
  onClose: () => void;
}

export function CelebrationModal({ streak, onClose }: CelebrationModalProps): ReactElement {
  const filledRayCount = useFilledRayCount();
  const { closeWith, modalProps } = useModalResult<'close' | 'insights'>('close', (result) => {
    onClose();
    if (result === 'insights') router.navigate('/insights');
  });

  return (
    <ModalContainer label={TITLE} {...modalProps}>
      <StreakDial streak={streak} filledRayCount={filledRayCount} />
      <Typography variant="title" role="heading" align="center">
        {TITLE}
      </Typography>
      <Typography color="secondaryText" align="center">
        You checked in {streak} days in a row. Your patterns get clearer from here.
      </Typography>
      <View style={{ gap: SPACING.xs }}>
        <Button label="See my insights" onPress={() => closeWith('insights')} />
        <Button variant="text" label="Close" onPress={() => closeWith('close')} />
      </View>
    </ModalContainer>
  );
}
