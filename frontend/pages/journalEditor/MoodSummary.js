import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { MoodFace } from '../../components/MoodFace';
import { Touchable } from '../../components/Touchable';
import { MOOD_LABELS } from '../../domain/mood';
import { formatEmotions } from '../../domain/timeline';
import { useTodayStore } from '../../stores/todayStore';
import { SPACING } from '../../styles/tokens';

/** A saved mood entry as one control. actionLabel starts its accessible name. */
export function MoodSummary({ moodEntry, actionLabel, onPress, children }) {
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const todayDate = useTodayStore((state) => state.moment.localDate);
  const { mood, score, emotions, localDate, localTime } = moodEntry;
  const title = [MOOD_LABELS[mood], formatEmotions(emotions)].filter(Boolean).join(' · ');
  const details = `${formatRelativeDate(localDate, todayDate)}, ${formatTime(localTime)} · Score\u00a0${score}`;
  return (
    <Touchable label={`${actionLabel}: ${title}. ${details}`} onPress={onPress} style={styles.row}>
      <MoodFace mood={mood} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
