import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SKY_COLORS } from '../styles/tokens';
import { LightStatusBar } from './LightStatusBar';

/** Scrolls content that starts with a LandscapeHeader, and keeps the status bar readable. */
export function LandscapeScrollView({ focus, children }) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.fill}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 12)}
      >
        {children}
      </ScrollView>
      {isScrolled && (
        <View
          style={[styles.backdrop, { height: insets.top, backgroundColor: SKY_COLORS[focus][0] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
