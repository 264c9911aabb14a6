import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { describeExcess, isFormBlank, MAX_BODY_LENGTH } from '../../domain/journalEntry';
import { countCharacters } from '../../domain/text';
import { SPACING } from '../../styles/tokens';
import { useFormStore } from './formContext';

function CharacterCounter() {
  const characterCount = countCharacters(useFormStore((state) => state.form.body));
  return (
    <AppText
      variant="caption"
      color={characterCount > MAX_BODY_LENGTH ? 'danger' : 'textMuted'}
      style={styles.counter}
    >
      {characterCount.toLocaleString()} / {MAX_BODY_LENGTH.toLocaleString()}
    </AppText>
  );
}

export function SaveBar({ onSaved }) {
  const excessMessage = useFormStore((state) => describeExcess(state.form));
  const isClosed = useFormStore((state) => state.isClosed);
  const saveEntry = useFormStore((state) => state.saveEntry);
  const isBlank = useFormStore((state) => isFormBlank(state.form));
  const saveAction = useAction(async () => onSaved(await saveEntry()));
  return (
    <>
      <ErrorText message={excessMessage ?? saveAction.errorMessage} />
      <View style={styles.row}>
        <CharacterCounter />
        <Button
          label="Save"
          text={saveAction.errorMessage ? 'Save again' : 'Save'}
          isBusy={saveAction.isRunning}
          disabled={isBlank || isClosed || excessMessage !== null}
          onPress={() => saveAction.run()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  counter: { flex: 1, fontVariant: ['tabular-nums'] },
  button: { minWidth: '50%' },
});
