import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Confetti } from '../../components/Confetti';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { NewBadges } from '../../components/NewBadges';
import { StatTile, StatTileRow } from '../../components/StatTile';
import { findSession } from '../../content/catalog';
import { describeError } from '../../domain/errors';
import { computeMindfulMinutes, isCountedSession } from '../../domain/practice';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE } from '../../styles/tokens';

function Message({ children }) {
  return (
    <AppText color="textMuted" align="center">
      {children}
    </AppText>
  );
}

function SaveFailure({ error }) {
  const retryAction = useAction(usePlayerStore((state) => state.retrySave));
  return (
    <>
      <ErrorText message={describeError(error)} />
      <Button label="Try again" isBusy={retryAction.isRunning} onPress={() => retryAction.run()} />
    </>
  );
}

function SessionSummary({ completion: { sessionLog, streak, newBadgeCodes } }) {
  const navigation = useNavigation();
  const minutes = computeMindfulMinutes(sessionLog.listenedSec);

  // Editors of a new mood share one draft, so an editor that is open below the Player is reused.
  function openMoodEntry() {
    const { name, params } = navigation.getState().routes.at(-2);
    if (name === 'MoodEntry' && !params?.moodEntryId) navigation.goBack();
    else navigation.replace('MoodEntry', {});
  }

  return (
    <>
      <Message>Take a moment to notice how you feel.</Message>
      <StatTileRow>
        <StatTile
          icon="timer-sand"
          value={minutes}
          caption={minutes === 1 ? 'mindful minute' : 'mindful minutes'}
        />
        <StatTile icon="fire" iconColor={PALETTE.flame} value={streak} caption="day streak" />
      </StatTileRow>
      <NewBadges codes={newBadgeCodes} />
      <Button label="Log mood" onPress={openMoodEntry} />
    </>
  );
}

function isSleepSession({ sessionId }) {
  return findSession(sessionId).focus === 'sleep';
}

export function getCompletionTitle({ sessionLog, error }) {
  if (error) return 'We couldn’t save this session yet';
  if (!isCountedSession(sessionLog.listenedSec)) return 'That was a short one';
  return isSleepSession(sessionLog) ? 'Rest well' : 'Nicely done';
}

export function CompletionConfetti({ completion: { sessionLog, newBadgeCodes } }) {
  return newBadgeCodes.length > 0 && !isSleepSession(sessionLog) ? <Confetti /> : null;
}

export function Completion({ completion, onClose }) {
  const { sessionLog, error } = completion;

  function renderOutcome() {
    if (error) return <SaveFailure error={error} />;
    if (isCountedSession(sessionLog.listenedSec)) return <SessionSummary completion={completion} />;
    return <Message>Sessions count after a minute of listening. Come back any time.</Message>;
  }

  return (
    <>
      {renderOutcome()}
      <Button label={error ? 'Close' : 'Done'} variant="link" onPress={onClose} />
    </>
  );
}
