import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useWidgetStore } from '../../stores/widgetStore';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { buildWidgetContent, EMPTY_WIDGET_CONTENT } from '../../widgets/widgetContent';
import { HomeScreenPicture } from './HomeScreenPicture';

const IOS_STEPS = [
  'Touch and hold an empty spot on your Home Screen.',
  'Tap Edit, then Add Widget. On older iPhones, tap +.',
  'Search for Stillmere and choose a size.',
];
const ANDROID_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets and find Stillmere.',
  'Drag the widget into place. Touch and hold it to resize.',
];

export function WidgetHelpScreen() {
  const colors = useColors();
  const snapshot = useWidgetStore((state) => state.snapshot);
  const content = snapshot ? buildWidgetContent(snapshot, snapshot.days[0]) : EMPTY_WIDGET_CONTENT;
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;

  return (
    <Screen>
      <StackHeader title="Widgets" />
      <ScreenScrollView>
        <HomeScreenPicture content={content} />
        <AppText color="textMuted">
          See your streak and today’s affirmation at a glance. One tap starts your suggested
          session.
        </AppText>
        <Card style={styles.steps}>
          <AppText variant="heading" role="heading">
            Add a widget
          </AppText>
          {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <View style={[styles.stepNumber, { backgroundColor: colors.selectedBackground }]}>
                <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </AppText>
              </View>
              <AppText style={styles.stepText}>{step}</AppText>
            </View>
          ))}
        </Card>
        <AppText variant="caption" color="textMuted" align="center">
          Widgets never show your journal or moods.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.gap },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  stepNumber: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  stepText: { flex: 1 },
});
