import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FocusPicker } from '../../components/FocusPicker';
import { HealthSyncRow } from '../../components/HealthSyncRow';
import { useAction } from '../../components/hooks/useAction';
import { LandscapeHeader } from '../../components/LandscapeHeader';
import { LandscapeScrollView } from '../../components/LandscapeScrollView';
import { useServices } from '../../stores/context';
import { useSettingsStore } from '../../stores/settingsStore';
import { PALETTE, SPACING } from '../../styles/tokens';

export function OnboardingScreen({ navigation }) {
  const { healthSink } = useServices();
  const insets = useSafeAreaInsets();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [focus, setFocus] = useState(null);
  const continueAction = useAction(() => updateSettings({ focus, onboarded: true }));
  const artworkFocus = focus ?? 'stress';

  return (
    <View style={styles.screen}>
      <LandscapeScrollView focus={artworkFocus}>
        <LandscapeHeader seed="welcome" focus={artworkFocus} minHeight={200} horizonRatio={0.88}>
          <View style={styles.brand}>
            <AppText variant="display" role="heading" color={PALETTE.white}>
              Stillmere
            </AppText>
            <AppText color={PALETTE.white} maxFontSizeMultiplier={1.2}>
              A quiet place that’s only yours. No account, no ads.
            </AppText>
          </View>
        </LandscapeHeader>
        <View style={styles.content}>
          <AppText variant="title" role="heading">
            What would help most?
          </AppText>
          <FocusPicker value={focus} onChange={setFocus} />
          {healthSink.isAvailable() && (
            <Card style={styles.healthCard}>
              <HealthSyncRow />
            </Card>
          )}
          <Button
            label="Restore from a backup"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Restore')}
          />
        </View>
      </LandscapeScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
        <ErrorText message={continueAction.errorMessage} />
        <Button
          label="Continue"
          disabled={!focus}
          isBusy={continueAction.isRunning}
          onPress={continueAction.run}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: { gap: 2, maxWidth: 230 },
  content: { gap: SPACING.gap, padding: SPACING.screen, paddingBottom: 0 },
  healthCard: { padding: 0 },
  footer: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 8 },
});
