import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { InfoCard } from '../../components/InfoCard';
import { PassphraseField } from '../../components/PassphraseField';
import { SettingsRow } from '../../components/SettingsRow';

function PassphraseFields({ form, errors, onChange, onSubmit }) {
  const confirmationRef = useRef(null);
  return (
    <>
      <PassphraseField
        label="Passphrase"
        placeholder="A few unrelated words"
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        value={form.passphrase}
        error={errors.passphrase}
        onChangeText={(passphrase) => onChange({ passphrase })}
        onSubmitEditing={() => confirmationRef.current.focus()}
      />
      <PassphraseField
        ref={confirmationRef}
        label="Repeat passphrase"
        autoComplete="new-password"
        returnKeyType="done"
        value={form.confirmation}
        error={errors.confirmation}
        onChangeText={(confirmation) => onChange({ confirmation })}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function ProtectionFields(props) {
  const { isEncrypted } = props.form;
  return (
    <>
      <Card style={styles.switchCard}>
        <SettingsRow
          icon="lock-outline"
          label="Protect with a passphrase"
          detail={isEncrypted ? 'Write it down. A forgotten passphrase can’t be recovered.' : null}
          isOn={isEncrypted}
          onPress={() => props.onChange({ isEncrypted: !isEncrypted })}
        />
      </Card>
      {isEncrypted ? (
        <PassphraseFields {...props} />
      ) : (
        <InfoCard
          icon="lock-open-variant-outline"
          title="This backup won’t be encrypted"
          text="Anyone who gets the file can read your journal."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switchCard: { padding: 0 },
});
