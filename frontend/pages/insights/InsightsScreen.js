import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function InsightsScreen() {
  return (
    <Screen>
      <TabHeader title="Insights" />
    </Screen>
  );
}
