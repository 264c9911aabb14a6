import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function RestoreScreen() {
  return (
    <Screen>
      <TabHeader title="Restore" />
    </Screen>
  );
}
