import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 400;

/**
 * Covers its children briefly after it mounts, so that the second half of a double tap cannot press a
 * control that has just appeared under the finger.
 */
export function TapGuard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.container, style]}>
      {children}
      {isGuarded && <View testID="tap guard" collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
