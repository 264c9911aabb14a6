import { act, fireEvent, screen } from '@testing-library/react-native';
import { CANNED_REPLY } from '../../dev/coachFake';
import { createCoachClient } from '../../frontend/api/coachClient';
import { findSession } from '../../frontend/content/catalog';
import {
  advanceTimers,
  launchOnboardedApp,
  openTab,
  pressControl,
  restartApp,
  setAppState,
  typeText,
} from '../support/app';
import { createConversation, INPUT_LABEL, openCoach, sendMessage } from '../support/coach';
import { failStatements, readTable } from '../support/records';

const OFFLINE_BANNER = 'The coach needs a connection; everything else works offline';
const LIMIT_BANNER = 'Daily coach limit reached';
const SESSION_TITLE = findSession(CANNED_REPLY.suggestedSessionIds[0]).title;

const getButton = (name) => screen.getByRole('button', { name });
const getThreadTexts = () =>
  screen
    .getByLabelText('Conversation')
    .props.data.map((message) => message.text)
    .reverse();

async function reopenAfterRestart(services) {
  await restartApp(services);
  await pressControl('Open coach');
}

describe('replies', () => {
  test('acceptance check 9: "Suggest a session" gets a reply whose card opens the Player', async () => {
    await openCoach();
    await pressControl('Suggest a session');
    expect(screen.getByText(CANNED_REPLY.reply)).toBeOnTheScreen();
    await pressControl(SESSION_TITLE);
    expect(getButton('Close player')).toBeOnTheScreen();
  });

  test('a typing indicator is shown until the reply arrives', async () => {
    await openCoach({ fakeOptions: { delayMs: 3000 } });
    await sendMessage('Hello');
    expect(screen.getByLabelText('Coach is typing')).toBeOnTheScreen();
    await advanceTimers(3000);
    expect(screen.queryByLabelText('Coach is typing')).toBeNull();
  });

  test('unknown and repeated session ids add no card', async () => {
    const [sessionId] = CANNED_REPLY.suggestedSessionIds;
    const reply = { reply: 'Try this.', suggestedSessionIds: ['unknown', sessionId, sessionId] };
    await openCoach({ fakeOptions: { reply } });
    await sendMessage('Hello');
    expect(screen.getAllByHintText(/ min · /)).toHaveLength(1);
  });

  test('a reply that arrives after leaving the screen is kept', async () => {
    await openCoach({ fakeOptions: { delayMs: 3000 } });
    await sendMessage('Hello');
    await pressControl('Back');
    await advanceTimers(3000);
    await pressControl('Open coach');
    expect(getThreadTexts()).toEqual(['Hello', CANNED_REPLY.reply]);
  });

  test.each([
    ['Library', 'Where should a beginner start?'],
    ['Journal', 'Give me something to write about'],
    ['Insights', 'What do my top tags show?'],
  ])('rule 21: opened from %s, the header names it and it adds chips', async (origin, chip) => {
    await launchOnboardedApp();
    await openTab(origin);
    await pressControl('Open coach');
    expect(screen.getByText(`From ${origin}`)).toBeOnTheScreen();
    expect(getButton(chip)).toBeOnTheScreen();
  });
});

describe('the thread', () => {
  test('survives a restart in order, also after the clock was set back', async () => {
    const services = await openCoach();
    await sendMessage('First');
    services.clock.advanceTime(-3_600_000);
    await sendMessage('Second');
    await reopenAfterRestart(services);
    expect(getThreadTexts()).toEqual(['First', CANNED_REPLY.reply, 'Second', CANNED_REPLY.reply]);
  });

  test('loads only the newest page at first', async () => {
    await openCoach({ messages: createConversation(500) });
    expect(getThreadTexts()).toHaveLength(30);
    expect(screen.getByText('Message 500')).toBeOnTheScreen();
  });

  test('appends an older page once when its end is reached twice', async () => {
    const messages = createConversation(70);
    await openCoach({ messages });
    fireEvent(screen.getByLabelText('Conversation'), 'endReached');
    fireEvent(screen.getByLabelText('Conversation'), 'endReached');
    await advanceTimers();
    expect(getThreadTexts()).toEqual(messages.slice(10).map((message) => message.text));
  });

  test('names the day where it changes', async () => {
    await openCoach({ messages: createConversation(2) });
    await sendMessage('Hello');
    expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2);
  });

  test('can be loaded again after a storage error', async () => {
    const services = await launchOnboardedApp();
    const restoreStatements = failStatements(services.connection, /chat_messages/);
    await pressControl('Open coach');
    restoreStatements();
    await pressControl('Try again');
    expect(screen.getByLabelText(INPUT_LABEL)).toBeOnTheScreen();
  });
});

describe('the input', () => {
  test('is cleared by sending, also after a restart', async () => {
    const services = await openCoach();
    await sendMessage('Hello');
    await advanceTimers(1000);
    await reopenAfterRestart(services);
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
  });

  test('keeps unsent text after a process kill', async () => {
    const services = await openCoach();
    typeText(INPUT_LABEL, 'Half a thought');
    await advanceTimers(1000);
    await reopenAfterRestart(services);
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
  });

  test('keeps the text and sends nothing when storing the message fails', async () => {
    const services = await openCoach();
    failStatements(services.connection, /INSERT INTO chat_messages/);
    await sendMessage('Hello');
    expect(screen.getByText(/nothing was lost/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Hello');
    expect(services.coachClient.requests).toEqual([]);
  });

  test('shows the excess past 2,000 characters and blocks Send without cutting', async () => {
    await openCoach();
    const text = 'a'.repeat(2003);
    typeText(INPUT_LABEL, text);
    expect(screen.getByText(/3 characters too long/)).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(text);
  });

  test('counts an emoji as one character', async () => {
    const { coachClient } = await openCoach();
    await sendMessage('🙂'.repeat(2000));
    expect(coachClient.requests).toHaveLength(1);
  });

  test('does not send whitespace', async () => {
    await openCoach();
    typeText(INPUT_LABEL, ' \n ');
    expect(getButton('Send')).toBeDisabled();
  });

  test('sends once on a double tap', async () => {
    const { coachClient } = await openCoach();
    typeText(INPUT_LABEL, 'Hello');
    const sendButton = getButton('Send');
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await advanceTimers();
    expect(coachClient.requests).toHaveLength(1);
  });
});

describe('without a relay', () => {
  test('acceptance check 8: offline, the banner shows and input is disabled', async () => {
    const services = await launchOnboardedApp();
    services.network.setOnline(false);
    await pressControl('Open coach');
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toBeDisabled();
    expect(getButton('Suggest a session')).toBeDisabled();
  });

  test('input is enabled again when the connection returns', async () => {
    const { network } = await openCoach();
    act(() => network.setOnline(false));
    act(() => network.setOnline(true));
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    expect(screen.getByLabelText(INPUT_LABEL)).toBeEnabled();
  });

  test('a build with no relay address says so and disables input', async () => {
    await openCoach({ overrides: { coachClient: createCoachClient({ isRelease: true }) } });
    expect(screen.getByText(/isn’t available in this version/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toBeDisabled();
  });
});

describe('failures', () => {
  test('a message fails after 20 seconds without a reply, and not before', async () => {
    await openCoach({ fakeOptions: { delayMs: 60_000 } });
    await sendMessage('Hello');
    await advanceTimers(19_999);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    await advanceTimers(1);
    expect(getButton('Retry')).toBeEnabled();
  });

  test('a failed message is stored as failed', async () => {
    const { connection } = await openCoach({ fakeOptions: { outcome: 'fail' } });
    await sendMessage('Hello');
    expect(await readTable(connection, 'chat_messages')).toMatchObject([{ status: 'failed' }]);
  });

  test('rule 22: Retry resends the same request and adds no second bubble', async () => {
    const { coachClient } = await openCoach({ fakeOptions: { outcome: 'fail' } });
    await sendMessage('Hello');
    coachClient.outcome = 'reply';
    await pressControl('Retry');
    expect(coachClient.requests[1]).toEqual(coachClient.requests[0]);
    expect(getThreadTexts()).toEqual(['Hello', CANNED_REPLY.reply]);
  });

  test('rule 22: a message that was pending when the app died becomes failed', async () => {
    const services = await openCoach({ fakeOptions: { delayMs: 5000 } });
    await sendMessage('Hello');
    await reopenAfterRestart(services);
    expect(getButton('Retry')).toBeEnabled();
  });

  test('a message stays pending when the app returns to the foreground', async () => {
    const services = await openCoach({ fakeOptions: { delayMs: 5000 } });
    await sendMessage('Hello');
    await setAppState(services, 'active');
    expect(screen.getByLabelText('Coach is typing')).toBeOnTheScreen();
  });

  test('an older message that is retried moves next to its reply', async () => {
    const { coachClient } = await openCoach({ fakeOptions: { outcome: 'fail' } });
    await sendMessage('First');
    coachClient.outcome = 'reply';
    await sendMessage('Second');
    await pressControl('Retry');
    expect(getThreadTexts()).toEqual(['Second', CANNED_REPLY.reply, 'First', CANNED_REPLY.reply]);
  });

  test('the daily limit is shown with the local time at which it ends', async () => {
    await openCoach({ fakeOptions: { outcome: 'limit' } });
    await sendMessage('Hello');
    expect(screen.getByText(LIMIT_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('You can write again at 21:40.')).toBeOnTheScreen();
  });

  test('the daily limit is no longer shown once it has ended', async () => {
    const services = await openCoach({ fakeOptions: { outcome: 'limit' } });
    await sendMessage('Hello');
    services.clock.setTime('2027-01-11T21:41:00Z');
    await setAppState(services, 'active');
    expect(screen.queryByText(LIMIT_BANNER)).toBeNull();
  });
});
