import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCoachStore } from '../../stores/coachStore';
import { useServices } from '../../stores/context';
import { CoachIntro } from './CoachIntro';
import { Composer } from './Composer';
import { HelpSheet } from './HelpSheet';
import { MessageList } from './MessageList';
import { QuickPrompts } from './QuickPrompts';
import { SharedDataSheet } from './SharedData';
import { StatusBanner } from './StatusBanner';

export function CoachScreen({ route }) {
  const { origin } = route.params;
  const { coachClient } = useServices();
  const [openSheet, setOpenSheet] = useState(null);
  const messages = useCoachStore((state) => state.messages);
  const loadError = useCoachStore((state) => state.loadError);
  const isOnline = useCoachStore((state) => state.isOnline);
  const isSending = useCoachStore((state) => state.isSending);
  const loadThread = useCoachStore((state) => state.loadThread);
  const watchNetwork = useCoachStore((state) => state.watchNetwork);
  useReloadWhenStale(loadThread);
  useEffect(() => watchNetwork(), [watchNetwork]);

  const isAvailable = coachClient.isConfigured && isOnline;
  const canSend = isAvailable && !isSending;
  const closeSheet = () => setOpenSheet(null);

  function renderContent() {
    if (loadError) {
      return (
        <ScreenScrollView>
          <ErrorState error={loadError} onRetry={loadThread} />
        </ScreenScrollView>
      );
    }
    if (!messages) return <LoadingState />;
    return (
      <>
        <StatusBanner isConfigured={coachClient.isConfigured} isOnline={isOnline} />
        {messages.length === 0 ? (
          <CoachIntro />
        ) : (
          <MessageList
            messages={messages}
            canRetry={canSend}
            onShowSharedData={() => setOpenSheet('sharedData')}
          />
        )}
        <QuickPrompts origin={origin} disabled={!canSend} />
        <Composer isEditable={isAvailable} canSend={canSend} />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Coach" subtitle={`From ${origin}`}>
        <Button
          label="Get help now"
          variant="link"
          isCompact
          onPress={() => setOpenSheet('help')}
          style={styles.helpButton}
        />
      </StackHeader>
      {renderContent()}
      {openSheet === 'help' && <HelpSheet onClose={closeSheet} />}
      {openSheet === 'sharedData' && <SharedDataSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  helpButton: { maxWidth: '42%', paddingHorizontal: 12 },
});
