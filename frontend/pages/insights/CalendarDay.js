import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { Icon } from '../../components/Icon';
import { MoodFace } from '../../components/MoodFace';
import { Touchable } from '../../components/Touchable';
import { MOOD_LABELS } from '../../domain/mood';
import { useColors } from '../../styles/theme';

const MARKER_SIZE = 32;

/** day is {mood} if the date has entries. Its mood is null if they are all journal entries. */
export function CalendarDay({ localDate, day, todayDate }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { formatLongDate } = useDateFormatter();
  const isToday = localDate === todayDate;
  const dayNumber = (
    <AppText
      variant={isToday ? 'footnoteStrong' : 'footnote'}
      color={isToday ? 'buttonLabel' : 'textMuted'}
      maxFontSizeMultiplier={1.5}
      style={[styles.dayNumber, isToday && { backgroundColor: colors.button }]}
    >
      {Number(localDate.slice(-2))}
    </AppText>
  );

  if (!day) {
    const markerStyle =
      localDate > todayDate
        ? { borderWidth: 1, borderColor: colors.border }
        : { backgroundColor: colors.border };
    return (
      <View aria-hidden style={styles.cell}>
        <View style={[styles.marker, markerStyle]} />
        {dayNumber}
      </View>
    );
  }

  const mood = day.mood && Math.round(day.mood);
  return (
    <Touchable
      label={`${formatLongDate(localDate)}, ${mood ? MOOD_LABELS[mood] : 'journal entry'}`}
      onPress={() => navigation.navigate('Entries', { localDate })}
      style={styles.cell}
    >
      {mood ? (
        <MoodFace mood={mood} size={MARKER_SIZE} />
      ) : (
        <View style={[styles.marker, { backgroundColor: colors.selectedBackground }]}>
          <Icon name="feather" size={18} color="primary" />
        </View>
      )}
      {dayNumber}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 3 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayNumber: { paddingHorizontal: 6, borderRadius: 8, overflow: 'hidden' },
});
