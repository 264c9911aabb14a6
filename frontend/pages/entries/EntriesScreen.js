import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function EntriesScreen() {
  return (
    <Screen>
      <TabHeader title="Entries" />
    </Screen>
  );
}
