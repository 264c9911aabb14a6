import { useRef, useState } from 'react';
import { Button } from './Button';
import { useAction } from './hooks/useAction';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

/** Asks for a tag's name and closes once onSubmit resolves. */
export function TagNameSheet({ title, submitLabel, initialName = '', onSubmit, onClose }) {
  const [name, setName] = useState(initialName);
  const inputRef = useRef(null);
  const submitAction = useAction(async () => {
    await onSubmit(name);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <TextField
        label="Tag name"
        placeholder="Walk, Work, Friends…"
        ref={inputRef}
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        error={submitAction.errorMessage}
        onChangeText={setName}
        onSubmitEditing={submitAction.run}
      />
      <Button label={submitLabel} isBusy={submitAction.isRunning} onPress={submitAction.run} />
      <Button label="Cancel" variant="link" onPress={onClose} />
    </Sheet>
  );
}
