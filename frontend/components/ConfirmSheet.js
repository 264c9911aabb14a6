import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { useAction } from './hooks/useAction';
import { Sheet } from './Sheet';

/** Confirms a destructive action. If onConfirm rejects, the sheet stays open and shows why. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isCancelFirst = false,
  onConfirm,
  onClose,
}) {
  const confirmAction = useAction(onConfirm);
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      <ErrorText message={confirmAction.errorMessage} />
      <View style={[styles.buttons, isCancelFirst && styles.reversed]}>
        <Button
          label={confirmLabel}
          variant="danger"
          isBusy={confirmAction.isRunning}
          onPress={() => confirmAction.run()}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.gap, marginTop: 8 },
  reversed: { flexDirection: 'column-reverse' },
});
