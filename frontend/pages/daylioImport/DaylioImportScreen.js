import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function DaylioImportScreen() {
  return (
    <Screen>
      <TabHeader title="DaylioImport" />
    </Screen>
  );
}
