import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { PassphraseField } from '../../components/PassphraseField';
import { StepScreen } from '../../components/StepScreen';

export function PassphraseStep({
  restore,
  action,
  passphrase,
  onChangePassphrase,
  onUnlock,
  onPick,
}) {
  const isEmpty = passphrase.trim() === '';
  return (
    <StepScreen
      title="Restore"
      subtitle={restore.fileName}
      buttons={
        <>
          <Button label="Open backup" disabled={isEmpty} onPress={onUnlock} />
          <Button label="Choose another file" variant="link" isCompact onPress={onPick} />
        </>
      }
    >
      <PassphraseField
        label="Passphrase"
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        value={passphrase}
        error={action.errorMessage}
        onChangeText={onChangePassphrase}
        onSubmitEditing={isEmpty ? undefined : onUnlock}
      />
      <InfoCard
        icon="lock-outline"
        title="This backup is protected"
        text="Enter the passphrase you chose when you made it. Capital letters and spaces count. A forgotten passphrase can’t be recovered."
      />
    </StepScreen>
  );
}
