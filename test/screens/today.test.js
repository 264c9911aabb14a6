import { screen } from '@testing-library/react-native';
import { SESSIONS } from '../../frontend/content/catalog';
import {
  advanceTimers,
  launchApp,
  launchOnboardedApp,
  pressControl,
  restartApp,
  setAppState,
} from '../support/app';
import { createSessionLog } from '../support/records';
import { createTestServices } from '../support/services';

async function completeOnboarding(focusLabel) {
  const services = await launchApp();
  await pressControl(focusLabel, 'radio');
  await pressControl('Continue');
  return services;
}

test('onboarding requires a focus', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('acceptance check 1: after onboarding with Sleep, Today shows a sleep session and streak 0', async () => {
  await completeOnboarding('Sleep');
  const shownSessions = SESSIONS.filter((session) => screen.queryByText(session.title));
  expect(shownSessions.map((session) => session.focus)).toEqual(['sleep']);
  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

test('onboarding is not shown again after a restart', async () => {
  await restartApp(await completeOnboarding('Sleep'));
  expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});

test('minutes today sums the whole minutes of each session', async () => {
  await launchOnboardedApp({
    sessionLogs: [createSessionLog({ listenedSec: 119 }), createSessionLog({ listenedSec: 301 })],
  });
  expect(screen.getByLabelText('6 minutes today')).toBeOnTheScreen();
});

test('rule 4: Today refreshes on foreground', async () => {
  const services = await launchOnboardedApp({ sessionLogs: [createSessionLog()] });
  services.clock.setTime('2027-01-13T08:00:00Z');
  await setAppState(services, 'active');
  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

test('rule 4: Today refreshes at midnight', async () => {
  const services = createTestServices();
  services.clock.setTime('2027-01-11T23:59:59Z');
  await launchOnboardedApp({ sessionLogs: [createSessionLog()] }, services);
  services.clock.advanceTime(1000);
  await advanceTimers(1000);
  expect(screen.getByLabelText('0 minutes today')).toBeOnTheScreen();
});
