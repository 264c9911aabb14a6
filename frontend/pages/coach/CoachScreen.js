import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CoachScreen() {
  return (
    <Screen>
      <TabHeader title="Coach" />
    </Screen>
  );
}
