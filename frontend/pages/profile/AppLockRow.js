import { useToastAction } from '../../components/hooks/useToastAction';
import { SettingsRow } from '../../components/SettingsRow';
import { useLockStore } from '../../stores/lockStore';
import { useSettingsStore } from '../../stores/settingsStore';

export function AppLockRow() {
  const isOn = useSettingsStore((state) => state.settings.appLock);
  const toggleAction = useToastAction(useLockStore((state) => state.setAppLock));
  return (
    <SettingsRow
      icon="lock-outline"
      label="App lock"
      detail="Open with your face, finger or passcode"
      isOn={isOn}
      onPress={() => toggleAction.run(!isOn)}
    />
  );
}
