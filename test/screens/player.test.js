import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import CAPTIONS from '../../frontend/content/captions.json';
import { RESET_SESSION_ID, SESSIONS } from '../../frontend/content/catalog';
import { PlayerScreen } from '../../frontend/pages/player/PlayerScreen';
import {
  advanceTimers,
  launchOnboardedApp,
  openTab,
  pressControl,
  restartApp,
  setAppState,
} from '../support/app';
import { findSessionOfKind, openSessionFromLibrary, playAudio } from '../support/playback';
import { failStatements, readTable } from '../support/records';

async function startReset() {
  const services = await launchOnboardedApp();
  await pressControl('Reset');
  return services;
}

async function startSession(session) {
  const services = await launchOnboardedApp();
  await openSessionFromLibrary(session);
  return services;
}

function readSessionLogs(services) {
  return readTable(services.connection, 'session_logs');
}

test('Reset starts playing in one tap', async () => {
  const services = await startReset();
  await playAudio(services, 10);
  expect(screen.getByText('4:50')).toBeOnTheScreen();
});

test('acceptance check 2: 70 s and Close gives 1 minute, streak 1 and "First session"', async () => {
  const services = await startReset();
  await playAudio(services, 70);
  await pressControl('Close player');
  expect(screen.getByLabelText('1 mindful minute')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  expect(screen.getByText('First session')).toBeOnTheScreen();
  expect(await readSessionLogs(services)).toMatchObject([{ listened_sec: 70, completed: 0 }]);
});

test('rule 6: a 300 s track played through gives 300 s and 5 minutes', async () => {
  const services = await startReset();
  await playAudio(services, 300);
  expect(screen.getByLabelText('5 mindful minutes')).toBeOnTheScreen();
  expect(await readSessionLogs(services)).toMatchObject([{ listened_sec: 300, completed: 1 }]);
});

test('rule 6: pauses and seeks add nothing', async () => {
  const services = await startReset();
  await playAudio(services, 40);
  await pressControl('Forward 15 seconds');
  await pressControl('Pause');
  services.clock.advanceTime(600_000);
  await pressControl('Forward 15 seconds');
  await pressControl('Play');
  await playAudio(services, 25);
  await pressControl('Close player');
  expect(await readSessionLogs(services)).toMatchObject([{ listened_sec: 65 }]);
});

test('Back 15 seconds stops at the start of the track', async () => {
  const services = await startReset();
  await playAudio(services, 10);
  await pressControl('Back 15 seconds');
  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

test('rule 7: finishing and then closing writes one log', async () => {
  const services = await startReset();
  await playAudio(services, 300);
  await pressControl('Done');
  await restartApp(services);
  expect(await readSessionLogs(services)).toHaveLength(1);
});

test('rule 7: closing before 60 s writes no log and returns to Today', async () => {
  const services = await startReset();
  await playAudio(services, 59.5);
  await pressControl('Close player');
  expect(screen.getByLabelText('0 minutes today')).toBeOnTheScreen();
  expect(await readSessionLogs(services)).toEqual([]);
});

test('closing stops the audio', async () => {
  const services = await startReset();
  await pressControl('Close player');
  expect(services.audio.getMusicPlayer()).toBeUndefined();
});

test('skipping to the end explains why the session does not count', async () => {
  const services = await startReset();
  await act(() => services.audio.getMusicPlayer().seekTo(295));
  await playAudio(services, 5);
  expect(screen.getByText(/count after a minute/)).toBeOnTheScreen();
  expect(await readSessionLogs(services)).toEqual([]);
});

test('rule 8: a session killed after 60 s is logged once', async () => {
  const services = await startReset();
  await playAudio(services, 121);
  await restartApp(services);
  expect(screen.getByLabelText('2 minutes today')).toBeOnTheScreen();
  await restartApp(services);
  expect(await readSessionLogs(services)).toHaveLength(1);
});

test('rule 8: returning to the foreground does not log the session that is playing', async () => {
  const services = await startReset();
  await playAudio(services, 90);
  await setAppState(services, 'background');
  await setAppState(services, 'active');
  expect(await readSessionLogs(services)).toEqual([]);
});

test('rule 9: an interruption keeps the position and can be resumed', async () => {
  const services = await startReset();
  await playAudio(services, 30);
  act(() => services.audio.getMusicPlayer().pause());
  await pressControl('Play');
  await playAudio(services, 1);
  expect(screen.getByText('4:29')).toBeOnTheScreen();
});

test('rule 9: a launch after a killed session starts no audio', async () => {
  const services = await startReset();
  await playAudio(services, 90);
  await restartApp(services);
  expect(services.audio.getMusicPlayer()).toBeUndefined();
});

test('after a playback error, Play continues from the same position', async () => {
  const services = await startReset();
  await playAudio(services, 45);
  act(() => services.audio.getMusicPlayer().emitStatus({ error: 'Decoder failed' }));
  expect(screen.getByRole('alert')).toHaveTextContent(/audio stopped/);
  await pressControl('Play');
  await playAudio(services, 255);
  expect(await readSessionLogs(services)).toMatchObject([{ listened_sec: 300 }]);
});

test('a failed save offers a retry', async () => {
  const services = await startReset();
  const restoreStatements = failStatements(services.connection, /INSERT INTO session_logs/);
  await playAudio(services, 300);
  restoreStatements();
  await pressControl('Try again');
  expect(screen.getByLabelText('5 mindful minutes')).toBeOnTheScreen();
});

test('"Log mood" leaves the Player for Mood Entry', async () => {
  const services = await startReset();
  await playAudio(services, 300);
  await pressControl('Log mood');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Close player', { includeHiddenElements: true })).toBeNull();
});

test('a session that ends under its transcript shows its completion', async () => {
  const services = await startReset();
  await pressControl('Transcript');
  await playAudio(services, 300);
  expect(screen.getByLabelText('5 mindful minutes')).toBeOnTheScreen();
});

test('an unknown session id offers the Library', async () => {
  await startReset();
  const { navigation } = screen.UNSAFE_getByType(PlayerScreen).props;
  act(() => navigation.setParams({ sessionId: 'unknown' }));
  await pressControl('Open the Library');
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

describe('confetti', () => {
  beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

  async function finishMeditation(focus) {
    const session = SESSIONS.find((item) => item.kind === 'meditation' && item.focus === focus);
    await playAudio(await startSession(session), session.durationSec);
  }

  test('marks a new badge', async () => {
    await finishMeditation('stress');
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  test('never follows a sleep session', async () => {
    await finishMeditation('sleep');
    expect(screen.getByText('First session')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).toBeNull();
  });
});

test('the sentence being spoken is captioned', async () => {
  const { startSec, text } = CAPTIONS[RESET_SESSION_ID][3];
  await playAudio(await startReset(), startSec + 0.5);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the transcript includes the last sentence from the start', async () => {
  await startReset();
  await pressControl('Transcript');
  expect(screen.getByText(CAPTIONS[RESET_SESSION_ID].at(-1).text)).toBeOnTheScreen();
});

test.each(['hypnosis', 'subliminal'])(
  'rule 28: a %s session warns against driving',
  async (kind) => {
    await startSession(findSessionOfKind(kind));
    expect(screen.getByText(/Don’t listen while driving/)).toBeOnTheScreen();
  },
);

test('acceptance check 11: the voice slider stops at 15%', async () => {
  const services = await startSession(findSessionOfKind('subliminal'));
  const slider = screen.getByLabelText('Voice level');
  fireEvent(slider, 'valueChange', slider.props.maximumValue);
  await advanceTimers();
  expect(screen.getByText('15%')).toBeOnTheScreen();
  expect(services.audio.getVoicePlayer().volume).toBe(0.15);
});

test('a subliminal track lists each affirmation once', async () => {
  const session = findSessionOfKind('subliminal');
  await startSession(session);
  await pressControl('Affirmations');
  expect(screen.getAllByText(CAPTIONS[session.id].at(-1).text)).toHaveLength(1);
});

test('the unguided timer counts as a session, without a JavaScript timer firing', async () => {
  const services = await launchOnboardedApp();
  await openTab('Library');
  await pressControl('Timer');
  await pressControl('3 min', 'radio');
  await pressControl('Begin');
  await setAppState(services, 'background');
  await playAudio(services, 180);
  expect(await readSessionLogs(services)).toMatchObject([{ listened_sec: 180, completed: 1 }]);
});
