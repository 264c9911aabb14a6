import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { showToast } from '../../components/ToastHost';
import { useTodayStore } from '../../stores/todayStore';
import { useFormStore } from './formContext';

export function EditorHeader() {
  const navigation = useNavigation();
  const { formatLongDate, formatRelativeDate, formatTime } = useDateFormatter();
  const todayDate = useTodayStore((state) => state.moment.localDate);
  const savedEntry = useFormStore((state) => state.savedEntry);
  const isDraftRestored = useFormStore((state) => state.isDraftRestored);
  const deleteEntry = useFormStore((state) => state.deleteEntry);
  const [isConfirming, setIsConfirming] = useState(false);

  function getSubtitle() {
    if (isDraftRestored) return savedEntry ? 'Unsaved changes restored' : 'Draft restored';
    if (!savedEntry) return formatLongDate(todayDate);
    const { localDate, localTime } = savedEntry;
    return `${formatRelativeDate(localDate, todayDate)}, ${formatTime(localTime)}`;
  }

  async function confirmDeletion() {
    await deleteEntry();
    setIsConfirming(false);
    showToast('Entry deleted');
    navigation.goBack();
  }

  return (
    <>
      <StackHeader isModal title={savedEntry ? 'Edit entry' : 'New entry'} subtitle={getSubtitle()}>
        {savedEntry && (
          <IconButton
            label="Delete entry"
            icon="trash-can-outline"
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </StackHeader>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this entry?"
          message={
            savedEntry.moodEntryId
              ? 'This can’t be undone. Its mood check-in stays in your Journal.'
              : 'This can’t be undone.'
          }
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
