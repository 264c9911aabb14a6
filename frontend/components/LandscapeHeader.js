import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../styles/tokens';
import { Landscape } from './Landscape';

/** Artwork that extends behind the status bar and grows with its children. */
export function LandscapeHeader({ seed, focus, minHeight, horizonRatio, children }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(null);
  return (
    <View
      onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
      style={[styles.header, { minHeight: minHeight + insets.top, paddingTop: insets.top + 16 }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Landscape
          seed={seed}
          focus={focus}
          width={width}
          height={measuredHeight || minHeight + insets.top}
          horizonRatio={horizonRatio}
          moonXRatio={0.8}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', gap: 80, padding: SPACING.screen },
});
