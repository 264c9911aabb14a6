import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { canSaveMoodForm, createMoodForm } from '../../domain/moodForm';
import { useMoodStore } from '../../stores/moodStore';
import { EntryTimeButtons } from './EntryTimeButtons';
import { MoodFields } from './MoodFields';
import { ScoreSheet } from './ScoreSheet';

/** entry is null for a new mood. initialMood is the face that was pressed on Today, if any. */
export function MoodEditor({ entry, draft, initialMood }) {
  const navigation = useNavigation();
  const { saveMood, removeMood, scheduleMoodDraft, discardMoodDraft } = useMoodStore(
    (state) => state,
  );
  const [form, setForm] = useState(() =>
    draft
      ? { ...draft, mood: initialMood ?? draft.mood }
      : createMoodForm(entry ?? { mood: initialMood }),
  );
  const [hasChanges, setHasChanges] = useState(draft !== null);
  const [saveResult, setSaveResult] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !saveResult && !isConfirmingDelete, ({ data }) =>
    setBlockedAction(data.action),
  );

  function changeForm(changes) {
    // iOS commits autocorrection on blur, which would leave a draft of the saved entry.
    if (saveAction.isRunning || saveResult) return;
    const changedForm = { ...form, ...changes };
    setForm(changedForm);
    setHasChanges(true);
    scheduleMoodDraft(entry?.id, changedForm);
  }

  const saveAction = useAction(async () => {
    setSaveResult(await saveMood(entry?.id, form));
  });

  async function discardChanges() {
    await discardMoodDraft(entry?.id);
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  async function deleteEntry() {
    await removeMood(entry.id);
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorText message={saveAction.errorMessage} />
      <Button
        label="Save"
        disabled={!canSaveMoodForm(form) || saveResult !== null}
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader isModal>
        <EntryTimeButtons
          localDate={form.localDate}
          localTime={form.localTime}
          onChange={changeForm}
        />
      </StackHeader>
      <ScreenScrollView>
        {draft && (
          <AppText variant="caption" color="textMuted">
            We kept what you hadn’t saved yet.
          </AppText>
        )}
        <MoodFields form={form} isExistingEntry={entry !== null} onChange={changeForm} />
        {entry && (
          <Button
            label="Delete mood"
            icon="trash-can-outline"
            variant="dangerLink"
            isCompact
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScreenScrollView>
      {saveResult && <ScoreSheet {...saveResult} onDone={() => navigation.goBack()} />}
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this mood?"
          message="This can’t be undone. A journal entry linked to it stays."
          confirmLabel="Delete"
          onConfirm={deleteEntry}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title="Leave without saving?"
          message="What you changed here will be gone."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardChanges}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
