import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { useServices } from '../../stores/context';

/** Backdates an entry. Null values stand for the current date and time. */
export function EntryTimeButtons({ localDate, localTime, onChange }) {
  const now = useServices().clock.getMoment();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const [pickerMode, setPickerMode] = useState(null);
  const shown = localDate
    ? { localDate, localTime }
    : { localDate: now.localDate, localTime: now.localTime };

  return (
    <View style={styles.row}>
      <Chip
        label={formatRelativeDate(shown.localDate, now.localDate)}
        accessibilityHint="Changes the date"
        icon="calendar-blank-outline"
        onPress={() => setPickerMode('date')}
      />
      <Chip
        label={formatTime(shown.localTime)}
        accessibilityHint="Changes the time"
        onPress={() => setPickerMode('time')}
      />
      {pickerMode === 'date' && (
        <DateTimeSheet
          title="Which day?"
          mode="date"
          value={shown.localDate}
          maximumDate={now.localDate}
          onConfirm={(pickedDate) => onChange({ ...shown, localDate: pickedDate })}
          onClose={() => setPickerMode(null)}
        />
      )}
      {pickerMode === 'time' && (
        <DateTimeSheet
          title="What time?"
          mode="time"
          value={shown.localTime}
          onConfirm={(pickedTime) => onChange({ ...shown, localTime: pickedTime })}
          onClose={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
    marginRight: 12,
  },
});
