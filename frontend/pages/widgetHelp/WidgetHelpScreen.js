import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function WidgetHelpScreen() {
  return (
    <Screen>
      <TabHeader title="WidgetHelp" />
    </Screen>
  );
}
