import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';
import { Screen } from './Screen';
import { showToast } from './ToastHost';

/** Shows the finished fraction of an operation, and keeps the user there to see its result. */
export function ProgressScreen({ title, progress }) {
  const colors = useColors();
  const percent = Math.floor(progress * 100);
  usePreventRemove(true, () => showToast('Almost there. This only takes a moment.'));

  return (
    <Screen>
      <View style={styles.content}>
        <View accessible role="progressbar" aria-label={title} aria-valuenow={percent}>
          <ProgressRing
            size={148}
            strokeWidth={8}
            progress={progress}
            color={colors.primary}
            trackColor={colors.border}
          >
            <AppText variant="display">{percent}%</AppText>
          </ProgressRing>
        </View>
        <AppText variant="title" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          Please keep Stillmere open.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.screen,
  },
  title: { marginTop: SPACING.screen },
});
