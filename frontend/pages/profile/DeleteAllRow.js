import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useDeletionStore } from '../../stores/deletionStore';

export function DeleteAllRow() {
  const deleteAllData = useDeletionStore((state) => state.deleteAllData);
  const [step, setStep] = useState(null);
  const confirmations = {
    first: {
      title: 'Delete all your data?',
      message:
        'Your journal, moods, sessions, tags, favorites, badges and chats will be removed from this phone. Backups you saved and records in Apple Health stay where they are.',
      confirmLabel: 'Continue',
      onConfirm: () => setStep('final'),
    },
    final: {
      title: 'This can’t be undone',
      message: 'Stillmere keeps no copy anywhere else. Without a backup, it’s gone for good.',
      confirmLabel: 'Delete everything',
      // The buttons trade positions, so a double tap on Continue cancels.
      isCancelFirst: true,
      onConfirm: deleteAllData,
    },
  };

  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        label="Delete all my data"
        isDestructive
        onPress={() => setStep('first')}
      />
      {step && (
        <ConfirmSheet
          {...confirmations[step]}
          cancelLabel="Keep my data"
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
