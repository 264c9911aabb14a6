import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function JournalScreen() {
  return (
    <Screen>
      <TabHeader title="Journal" />
    </Screen>
  );
}
