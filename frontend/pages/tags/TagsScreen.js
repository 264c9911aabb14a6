import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function TagsScreen() {
  return (
    <Screen>
      <TabHeader title="Tags" />
    </Screen>
  );
}
