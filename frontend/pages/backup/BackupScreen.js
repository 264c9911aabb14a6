import { useState } from 'react';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { useAction } from '../../components/hooks/useAction';
import { useIsKeyboardVisible } from '../../components/hooks/useIsKeyboardVisible';
import { ProgressScreen } from '../../components/ProgressScreen';
import { StepScreen } from '../../components/StepScreen';
import { findPassphraseErrors } from '../../domain/passphrase';
import { useBackupStore } from '../../stores/backupStore';
import { BackupResult } from './BackupResult';
import { ProtectionFields } from './ProtectionFields';

export function BackupScreen() {
  const progress = useBackupStore((state) => state.progress);
  const createBackup = useBackupStore((state) => state.createBackup);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [form, setForm] = useState({ isEncrypted: true, passphrase: '', confirmation: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [result, setResult] = useState(null);
  const errors = form.isEncrypted ? findPassphraseErrors(form.passphrase, form.confirmation) : {};

  // On a small phone, the introduction would push the fields and their errors out of view.
  const showsIntroduction = !isKeyboardVisible && !isSubmitted;

  const backupAction = useAction(async () => {
    setIsSubmitted(true);
    if (errors.passphrase || errors.confirmation) return;
    setResult(await createBackup(form.isEncrypted ? form.passphrase : null));
  });

  if (progress !== null) return <ProgressScreen title="Making your backup" progress={progress} />;
  if (result) return <BackupResult result={result} shareAction={backupAction} />;
  return (
    <StepScreen
      title="Back up"
      errorMessage={backupAction.errorMessage}
      buttons={
        <Button
          label="Create backup"
          icon="export-variant"
          isBusy={backupAction.isRunning}
          onPress={backupAction.run}
        />
      }
    >
      {showsIntroduction && (
        <BannerCard
          focus="stress"
          title="Keep your journal safe"
          text="One file with everything you’ve saved, to keep wherever you like."
        />
      )}
      <ProtectionFields
        form={form}
        errors={isSubmitted ? errors : {}}
        onChange={(changes) => setForm((currentForm) => ({ ...currentForm, ...changes }))}
        onSubmit={backupAction.run}
      />
    </StepScreen>
  );
}
