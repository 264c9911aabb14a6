import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { InstructionsCard } from '../../components/InstructionsCard';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useWidgetStore } from '../../stores/widgetStore';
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
        <InstructionsCard title="Add a widget" steps={steps} />
        <AppText variant="caption" color="textMuted" align="center">
          Widgets never show your journal or moods.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
