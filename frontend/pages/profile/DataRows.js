import { useNavigation } from '@react-navigation/native';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { useToastAction } from '../../components/hooks/useToastAction';
import { SettingsRow } from '../../components/SettingsRow';
import { createMoment } from '../../domain/localDay';
import { useExportStore } from '../../stores/exportStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTodayStore } from '../../stores/todayStore';

export function DataRows() {
  const navigation = useNavigation();
  const { formatDateWithYear } = useDateFormatter();
  const timeZone = useTodayStore((state) => state.moment.timeZone);
  const lastBackupAt = useSettingsStore((state) => state.settings.lastBackupAt);
  const exportAction = useToastAction(useExportStore((state) => state.exportJournal));
  const backupDetail = lastBackupAt
    ? `Last backup: ${formatDateWithYear(createMoment(lastBackupAt, timeZone).localDate)}`
    : 'No backup yet';

  return (
    <>
      <SettingsRow
        icon="shield-lock-outline"
        label="Back up"
        detail={backupDetail}
        onPress={() => navigation.navigate('Backup')}
      />
      <SettingsRow
        icon="backup-restore"
        label="Restore from a backup"
        onPress={() => navigation.navigate('Restore')}
      />
      <SettingsRow
        icon="tray-arrow-down"
        label="Import from Daylio"
        onPress={() => navigation.navigate('DaylioImport')}
      />
      <SettingsRow
        icon="file-document-outline"
        label="Export as text"
        detail={
          exportAction.isRunning ? 'Preparing your file…' : 'For reading. It can’t be restored.'
        }
        onPress={() => exportAction.run()}
      />
    </>
  );
}
