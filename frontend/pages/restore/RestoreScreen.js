import { useEffect, useState } from 'react';
import { useAction } from '../../components/hooks/useAction';
import { ProgressScreen } from '../../components/ProgressScreen';
import { showToast } from '../../components/ToastHost';
import { useBackupStore } from '../../stores/backupStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { PassphraseStep } from './PassphraseStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

export function RestoreScreen() {
  const { restore, progress, pickBackup, unlockBackup, restoreBackup, resetRestore } =
    useBackupStore((state) => state);
  const isOnboarded = useSettingsStore((state) => state.settings.onboarded);
  const [passphrase, setPassphrase] = useState('');
  const action = useAction((task) => task());
  useEffect(() => resetRestore, [resetRestore]);

  async function restoreAndWelcome() {
    await restoreBackup();
    // Completing onboarding replaces this screen with Today.
    if (!isOnboarded) showToast('Welcome back. Your journal is restored.');
  }

  if (progress !== null) {
    const title = restore.step === 'preview' ? 'Restoring your journal' : 'Opening your backup';
    return <ProgressScreen title={title} progress={progress} />;
  }

  const stepProps = { restore, action, onPick: () => action.run(pickBackup) };
  switch (restore.step) {
    case 'passphrase':
      return (
        <PassphraseStep
          {...stepProps}
          passphrase={passphrase}
          onChangePassphrase={setPassphrase}
          onUnlock={() => action.run(() => unlockBackup(passphrase))}
        />
      );
    case 'preview':
      return <PreviewStep {...stepProps} onRestore={() => action.run(restoreAndWelcome)} />;
    case 'done':
      return <ResultStep restore={restore} />;
    default:
      return <PickStep {...stepProps} />;
  }
}
