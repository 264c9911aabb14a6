import { useState } from 'react';
import { Button } from '../../components/Button';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useAction } from '../../components/hooks/useAction';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsRowError } from '../../components/SettingsRowError';
import { useServices } from '../../stores/context';
import { useReminderStore } from '../../stores/reminderStore';
import { useSettingsStore } from '../../stores/settingsStore';

const DEFAULT_REMINDER_TIME = '20:00';
const DENIAL_MESSAGE =
  'Notifications are off for Stillmere. Allow them in Settings, then turn the reminder on.';

export function ReminderRows() {
  const { links } = useServices();
  const { formatTime } = useDateFormatter();
  const reminderTime = useSettingsStore((state) => state.settings.reminderTime);
  const isDenied = useReminderStore((state) => state.isDenied);
  const changeAction = useAction(useReminderStore((state) => state.setReminderTime));
  const openSettingsAction = useAction(links.openSettings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="bell-outline"
        label="Daily reminder"
        detail="One gentle nudge a day"
        isOn={reminderTime !== null}
        onPress={() => changeAction.run(reminderTime ? null : DEFAULT_REMINDER_TIME)}
      />
      {reminderTime && (
        <SettingsRow
          icon="clock-outline"
          label="Reminder time"
          detail={formatTime(reminderTime)}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <SettingsRowError message={changeAction.errorMessage ?? openSettingsAction.errorMessage} />
      <SettingsRowError message={isDenied && DENIAL_MESSAGE}>
        <Button
          label="Open Settings"
          variant="secondary"
          isCompact
          onPress={() => openSettingsAction.run()}
        />
      </SettingsRowError>
      {isPickerOpen && reminderTime && (
        <DateTimeSheet
          title="Reminder time"
          mode="time"
          value={reminderTime}
          onConfirm={changeAction.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
