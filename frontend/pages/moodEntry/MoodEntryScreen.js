import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function MoodEntryScreen() {
  return (
    <Screen>
      <TabHeader title="MoodEntry" />
    </Screen>
  );
}
