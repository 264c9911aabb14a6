import { HealthSyncRow } from '../../components/HealthSyncRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import { formatCount } from '../../domain/text';
import { useTagStore } from '../../stores/tagStore';
import { AppLockRow } from './AppLockRow';
import { DataRows } from './DataRows';
import { DeleteAllRow } from './DeleteAllRow';
import { FocusCard } from './FocusCard';
import { ReminderRows } from './ReminderRows';
import { SettingsSection } from './SettingsSection';

export function ProfileScreen({ navigation }) {
  const tagCount = useTagStore((state) => state.tags.length);
  return (
    <Screen isTab>
      <TabHeader title="Profile" />
      <ScreenScrollView>
        <FocusCard />
        <SettingsSection title="Your practice">
          <ReminderRows />
          <HealthSyncRow />
          <SettingsRow
            icon="tag-outline"
            label="Tags"
            detail={tagCount > 0 ? formatCount(tagCount, 'tag') : 'Name what shapes your days'}
            onPress={() => navigation.navigate('Tags')}
          />
          <SettingsRow
            icon="widgets-outline"
            label="Widgets"
            detail="Put Stillmere on your home screen"
            onPress={() => navigation.navigate('WidgetHelp')}
          />
        </SettingsSection>
        <SettingsSection title="Your journal">
          <AppLockRow />
          <DataRows />
        </SettingsSection>
        <SettingsSection title="Stillmere">
          <SettingsRow
            icon="shield-check-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow
            icon="information-outline"
            label="About"
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllRow />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
