import { useCallback } from 'react';
import { ModalLoader } from '../../components/ModalLoader';
import { useJournalEditorStore } from '../../stores/journalEditorStore';
import { FormStoreContext } from './formContext';
import { JournalForm } from './JournalForm';

export function JournalEditorScreen({ route }) {
  const { journalEntryId, promptId } = route.params ?? {};
  const openEditor = useJournalEditorStore((state) => state.openEditor);
  const loadFormStore = useCallback(
    () => openEditor({ journalEntryId, promptId }),
    [openEditor, journalEntryId, promptId],
  );
  return (
    <ModalLoader load={loadFormStore}>
      {(formStore) => (
        <FormStoreContext value={formStore}>
          <JournalForm />
        </FormStoreContext>
      )}
    </ModalLoader>
  );
}
