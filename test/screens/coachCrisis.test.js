import { act, screen } from '@testing-library/react-native';
import { CANNED_REPLY } from '../../dev/coachFake';
import { pressControl, restartApp, typeText } from '../support/app';
import { INPUT_LABEL, openCoach, sendMessage } from '../support/coach';
import { failStatements } from '../support/records';

const CRISIS_MESSAGE = 'I don’t want to be alive anymore';
const NOTICE = /contact your local emergency services/;

test('rule 23: the notice is shown while the request is unanswered', async () => {
  await openCoach({ fakeOptions: { delayMs: 5000 } });
  await sendMessage(CRISIS_MESSAGE);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(screen.queryByText(CANNED_REPLY.reply)).toBeNull();
});

test('rule 23: the notice is shown before the request is made', async () => {
  const { coachClient, connection } = await openCoach();
  // The request cannot be built without its history, so the client is never reached.
  failStatements(connection, /status = 'sent'/);
  await sendMessage(CRISIS_MESSAGE);
  expect(coachClient.requests).toEqual([]);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test.each(['reply', 'fail', 'limit'])('rule 23: the notice stays after a %s', async (outcome) => {
  await openCoach({ fakeOptions: { outcome } });
  await sendMessage(CRISIS_MESSAGE);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('rule 23: the notice is shown when the limit was already reached', async () => {
  await openCoach({ fakeOptions: { outcome: 'limit' } });
  await sendMessage('Hello');
  await sendMessage(CRISIS_MESSAGE);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('the notice is shown when the message cannot be stored', async () => {
  const { connection } = await openCoach();
  failStatements(connection, /INSERT INTO chat_messages/);
  await sendMessage(CRISIS_MESSAGE);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('the notice is shown when the message is too long to send', async () => {
  await openCoach();
  typeText(INPUT_LABEL, `${'It was a long day. '.repeat(120)}${CRISIS_MESSAGE}`);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('the notice is still there after a restart', async () => {
  const services = await openCoach();
  await sendMessage(CRISIS_MESSAGE);
  await restartApp(services);
  await pressControl('Open coach');
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('an idiom shows no notice', async () => {
  await openCoach();
  await sendMessage('This deadline is killing me');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('a tap on the notice calls the region’s crisis line', async () => {
  const { links } = await openCoach();
  await sendMessage(CRISIS_MESSAGE);
  await pressControl('Call 116 123, Samaritans');
  expect(links.openedUrls).toEqual(['tel:116123']);
});

test('rule 23: "Get help now" calls emergency services while offline', async () => {
  const { links, network } = await openCoach();
  act(() => network.setOnline(false));
  await pressControl('Get help now');
  await pressControl('Call 999, Emergency services');
  expect(links.openedUrls).toEqual(['tel:999']);
});

test('a device that cannot call shows the number to dial', async () => {
  const { links } = await openCoach();
  jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('No application handles tel:'));
  await pressControl('Get help now');
  await pressControl('Call 999, Emergency services');
  expect(screen.getByText(/Dial 999 from any phone/)).toBeOnTheScreen();
});
