import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PlayerScreen() {
  return (
    <Screen>
      <TabHeader title="Player" />
    </Screen>
  );
}
