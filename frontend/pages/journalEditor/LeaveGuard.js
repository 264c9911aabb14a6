import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/ToastHost';
import { hasUnsavedChanges } from '../../domain/journalEntry';
import { FormStoreContext } from './formContext';

/** Intercepts Close, Android Back and any other navigation that would drop unsaved input. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const formStore = useContext(FormStoreContext);
  const [blockedAction, setBlockedAction] = useState(null);

  // The listener reads the store itself, because a save closes the editor before React renders.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const { form, savedEntry, isClosed, closeForm } = formStore.getState();
        if (isClosed || !hasUnsavedChanges(form, savedEntry)) return closeForm();
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation, formStore],
  );

  const leaveAction = useAction(async (shouldKeepDraft) => {
    const { keepDraft, discardDraft } = formStore.getState();
    await (shouldKeepDraft ? keepDraft() : discardDraft());
    if (shouldKeepDraft) showToast('Draft kept in your Journal');
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  });

  if (!blockedAction) return null;
  const resumeEditing = () => setBlockedAction(null);
  return (
    <Sheet title="Finish this later?" onClose={resumeEditing}>
      <AppText color="textMuted" align="center">
        Your draft will wait at the top of your Journal.
      </AppText>
      <ErrorText message={leaveAction.errorMessage} />
      <Button label="Keep draft" onPress={() => leaveAction.run(true)} />
      <Button label="Keep writing" variant="secondary" onPress={resumeEditing} />
      <Button label="Discard changes" variant="dangerLink" onPress={() => leaveAction.run(false)} />
    </Sheet>
  );
}
