import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ProfileScreen() {
  return (
    <Screen>
      <TabHeader title="Profile" />
    </Screen>
  );
}
