import { useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { parseAsUtc } from '../domain/localDay';
import { useServices } from '../stores/context';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Picks a localDate (mode "date") or a localTime (mode "time") with the system's picker.
 * The picker runs in UTC, so it edits the wall-clock reading without any time zone conversion.
 */
export function DateTimeSheet({ title, mode, value, maximumDate, onConfirm, onClose }) {
  const { DateTimePicker, locale } = useServices();
  const colorScheme = useColorScheme();
  const [date, setDate] = useState(
    () => new Date(mode === 'date' ? parseAsUtc(value, '12:00') : parseAsUtc('2000-01-01', value)),
  );

  function confirmDate(pickedDate) {
    const isoText = pickedDate.toISOString();
    onClose();
    onConfirm(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
  }

  const pickerProps = {
    mode,
    value: date,
    timeZoneName: 'UTC',
    maximumDate: maximumDate && new Date(parseAsUtc(maximumDate, '12:00')),
  };

  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour={locale.getPreferences().uses24HourClock}
        onValueChange={(_event, pickedDate) => confirmDate(pickedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={title}
        display="spinner"
        themeVariant={colorScheme === 'dark' ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button label={`Set ${mode}`} onPress={() => confirmDate(date)} />
      <Button label="Cancel" variant="link" onPress={onClose} />
    </Sheet>
  );
}
