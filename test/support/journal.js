import { screen } from '@testing-library/react-native';
import { launchOnboardedApp, openTab, pressControl, restartApp, typeText } from './app';

export async function openJournal(records, services) {
  const launchedServices = await launchOnboardedApp(records, services);
  await openTab('Journal');
  return launchedServices;
}

/** Opens the editor on a new entry and types body. */
export async function startEntry(body, records) {
  const services = await openJournal(records);
  await pressControl('Write');
  typeText('Entry text', body);
  return services;
}

export async function restartIntoJournal(services) {
  await restartApp(services);
  await openTab('Journal');
}

/** The accessible names of the rendered timeline rows, in order. Only those contain a time. */
export function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /\. \d\d:\d\d/ })
    .map((row) => row.props.accessibilityLabel);
}
