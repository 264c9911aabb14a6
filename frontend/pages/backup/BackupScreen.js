import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function BackupScreen() {
  return (
    <Screen>
      <TabHeader title="Backup" />
    </Screen>
  );
}
