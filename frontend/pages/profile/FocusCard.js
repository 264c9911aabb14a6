import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FocusPicker } from '../../components/FocusPicker';
import { useAction } from '../../components/hooks/useAction';
import { Icon } from '../../components/Icon';
import { SessionArt } from '../../components/SessionArt';
import { Sheet } from '../../components/Sheet';
import { FOCUS_LABELS } from '../../domain/focus';
import { useSettingsStore } from '../../stores/settingsStore';
import { SPACING } from '../../styles/tokens';

export function FocusCard() {
  const focus = useSettingsStore((state) => state.settings.focus);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isChoosing, setIsChoosing] = useState(false);
  const changeAction = useAction(async (chosenFocus) => {
    await updateSettings({ focus: chosenFocus });
    setIsChoosing(false);
  });

  // After all data is deleted, Profile renders without a focus until its transition ends.
  if (!focus) return null;
  return (
    <>
      <Card
        label="Your focus"
        accessibilityHint={FOCUS_LABELS[focus]}
        onPress={() => setIsChoosing(true)}
        style={styles.card}
      >
        <SessionArt seed={focus} focus={focus} size={72} isRound />
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted">
            Your focus
          </AppText>
          <AppText variant="title">{FOCUS_LABELS[focus]}</AppText>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
      {isChoosing && (
        <Sheet title="What would help most?" onClose={() => setIsChoosing(false)}>
          <FocusPicker value={focus} onChange={changeAction.run} />
          <ErrorText message={changeAction.errorMessage} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  text: { flex: 1 },
});
