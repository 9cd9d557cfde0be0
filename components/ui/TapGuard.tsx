import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 400;

/**
 * Ignores touches briefly after it mounts, so that the second half of a double tap cannot press a
 * control that has just appeared under the finger.
 */
export function TapGuard({ style, ...viewProps }: ViewProps): ReactElement {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[style, isGuarded ? styles.guarded : styles.unguarded]} {...viewProps} />;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'box-only' },
  unguarded: { pointerEvents: 'box-none' },
});
