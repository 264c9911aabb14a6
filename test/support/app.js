import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../frontend/App';
import { seedDatabase } from './records';
import { createTestServices } from './services';

/** Advances the fake timers and lets pending promises and renders finish. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on the database as it is; a new one leads to onboarding. */
export async function launchApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTimers();
  return services;
}

/** Renders the app for an onboarded user. records are passed to seedDatabase. */
export async function launchOnboardedApp(records, services = createTestServices()) {
  await seedDatabase(services.connection, records);
  return launchApp(services);
}

/** Simulates a process kill, in which no pending timer fires, followed by a new launch. */
export async function restartApp(services) {
  jest.clearAllTimers();
  screen.unmount();
  return launchApp(services);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function setAppState(services, appState) {
  act(() => services.appState.setAppState(appState));
  await advanceTimers();
}
