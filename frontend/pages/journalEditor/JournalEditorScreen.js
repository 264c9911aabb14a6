import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function JournalEditorScreen() {
  return (
    <Screen>
      <TabHeader title="JournalEditor" />
    </Screen>
  );
}
