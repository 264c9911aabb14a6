import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AboutScreen() {
  return (
    <Screen>
      <TabHeader title="About" />
    </Screen>
  );
}
