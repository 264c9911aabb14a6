import { useServices } from '../stores/context';
import { HEALTH_DENIAL_MESSAGE, useHealthStore } from '../stores/healthStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useAction } from './hooks/useAction';
import { SettingsRow } from './SettingsRow';
import { SettingsRowError } from './SettingsRowError';

function describeAccess({ canWriteSessions, canWriteMoods }) {
  if (!canWriteMoods) return 'Saves mindful minutes';
  return canWriteSessions ? 'Saves minutes and moods' : 'Saves moods';
}

/** Renders nothing on a device without Apple Health. */
export function HealthSyncRow() {
  const { healthSink } = useServices();
  const isOn = useSettingsStore((state) => state.settings.healthSync);
  const { access, denial, enableSync, disableSync } = useHealthStore((state) => state);
  const toggleAction = useAction(isOn ? disableSync : enableSync);

  if (!healthSink.isAvailable()) return null;
  const fullAccess = { canWriteSessions: true, canWriteMoods: healthSink.supportsMoods() };
  return (
    <>
      <SettingsRow
        icon="heart-pulse"
        label="Sync with Apple Health"
        detail={describeAccess(isOn && access ? access : fullAccess)}
        isOn={isOn}
        onPress={toggleAction.run}
      />
      <SettingsRowError message={toggleAction.errorMessage ?? (denial && HEALTH_DENIAL_MESSAGE)} />
    </>
  );
}
