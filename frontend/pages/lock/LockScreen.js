import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Landscape } from '../../components/Landscape';
import { describeError } from '../../domain/errors';
import { useLockStore } from '../../stores/lockStore';
import { PALETTE, SPACING } from '../../styles/tokens';

export function LockScreen() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isLocked, hasUnlocked, unlockError, unlockApp } = useLockStore((state) => state);

  useEffect(() => {
    if (!hasUnlocked) unlockApp();
  }, [hasUnlocked, unlockApp]);

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    // Android Back would otherwise navigate the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <View style={styles.cover}>
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill}>
        <Landscape
          seed="lock"
          focus="stress"
          width={width}
          height={height}
          horizonRatio={0.5}
          moonXRatio={0.5}
        />
      </View>
      <View style={[styles.content, { paddingBottom: insets.bottom + 32 }]}>
        <AppText variant="display" role="heading" color={PALETTE.white} align="center">
          Stillmere
        </AppText>
        <AppText color={PALETTE.mist} align="center" style={styles.message}>
          {unlockError ? describeError(unlockError) : 'Your journal is for your eyes only.'}
        </AppText>
        {isLocked && (
          <Button label="Unlock" icon="lock-open-outline" variant="accent" onPress={unlockApp} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: PALETTE.navy,
  },
  content: { gap: 4, paddingHorizontal: SPACING.screen },
  message: { marginBottom: 28 },
});
