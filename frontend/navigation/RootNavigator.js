import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from '../components/hooks/useReducedMotion';
import { AboutScreen } from '../pages/about/AboutScreen';
import { BackupScreen } from '../pages/backup/BackupScreen';
import { CoachScreen } from '../pages/coach/CoachScreen';
import { DaylioImportScreen } from '../pages/daylioImport/DaylioImportScreen';
import { EntriesScreen } from '../pages/entries/EntriesScreen';
import { JournalEditorScreen } from '../pages/journalEditor/JournalEditorScreen';
import { MoodEntryScreen } from '../pages/moodEntry/MoodEntryScreen';
import { OnboardingScreen } from '../pages/onboarding/OnboardingScreen';
import { PlayerScreen } from '../pages/player/PlayerScreen';
import { PrivacyScreen } from '../pages/privacy/PrivacyScreen';
import { RestoreScreen } from '../pages/restore/RestoreScreen';
import { TagsScreen } from '../pages/tags/TagsScreen';
import { WidgetHelpScreen } from '../pages/widgetHelp/WidgetHelpScreen';
import { useSettingsStore } from '../stores/settingsStore';
import { useColors } from '../styles/theme';
import { TabNavigator } from './TabNavigator';
import { useExternalNavigation } from './useExternalNavigation';
import { useHealthRevocationToast } from './useHealthRevocationToast';

const Stack = createStackNavigator();

/**
 * Route parameters:
 * - Player: {sessionId}
 * - MoodEntry: {mood?} for a new entry, {moodEntryId} to edit one
 * - JournalEditor: {promptId?} for a new entry, {journalEntryId} to edit one
 * - Entries: {localDate} or {tagId}
 * - Coach: {origin}, the name of the tab that opened it
 */
export function RootNavigator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useSettingsStore((state) => state.settings.onboarded);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigationRef, isReady);
  useHealthRevocationToast();

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...colors } };
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'none' : 'default',
  };
  const modalOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    gestureEnabled: false,
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Player" component={PlayerScreen} options={modalOptions} />
            <Stack.Screen name="MoodEntry" component={MoodEntryScreen} options={modalOptions} />
            <Stack.Screen
              name="JournalEditor"
              component={JournalEditorScreen}
              options={modalOptions}
            />
            <Stack.Screen name="Entries" component={EntriesScreen} />
            <Stack.Screen name="Coach" component={CoachScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="DaylioImport" component={DaylioImportScreen} />
            <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="Restore"
          component={RestoreScreen}
          navigationKey={isOnboarded ? 'profile' : 'onboarding'}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
