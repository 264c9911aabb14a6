import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchOnboardedApp, openTab, pressControl } from '../support/app';
import { createDaylioCsv } from '../support/daylioCsv';
import { readHistory } from '../support/history';
import { pressAndFinish } from '../support/progress';
import { failStatements } from '../support/records';

const EXPORT_BYTES = fs.readFileSync(path.join(__dirname, '../fixtures/daylio/export.csv'));

async function pickExport(services, content) {
  await openTab('Profile');
  await pressControl('Import from Daylio');
  services.files.fileToPick = { fileName: 'daylio_export.csv', content };
  await pressAndFinish('Choose CSV file');
}

async function launchWithExport(content) {
  const services = await launchOnboardedApp();
  await pickExport(services, content);
  return services;
}

function chooseFace(moodLabel, faceName) {
  const picker = within(screen.getByLabelText(`Face for ${moodLabel}`));
  fireEvent.press(picker.getByRole('radio', { name: faceName }));
}

async function previewFixture() {
  const services = await launchWithExport(EXPORT_BYTES);
  chooseFace('cozy', 'Good');
  chooseFace('frazzled', 'Low');
  await pressControl('Continue');
  return services;
}

test('every unknown label needs a face before the preview', async () => {
  await launchWithExport(EXPORT_BYTES);
  chooseFace('cozy', 'Good');
  expect(screen.getByRole('button', { name: '1 mood to match' })).toBeDisabled();
});

test('a file with only default labels goes straight to the preview', async () => {
  await launchWithExport(createDaylioCsv({}));
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});

test('the preview accounts for every row', async () => {
  await previewFixture();
  expect(screen.getByText('6 rows in this file')).toBeOnTheScreen();
  expect(screen.getByLabelText('To import: 5')).toBeOnTheScreen();
  expect(screen.getByText('Row 7: “2026-04-31” isn’t a valid date.')).toBeOnTheScreen();
});

test('the preview names a shortened tag', async () => {
  await previewFixture();
  expect(screen.getByText(/“volunteering at the ani…”/)).toBeOnTheScreen();
});

test('the preview announces a note that will be split', async () => {
  await launchWithExport(createDaylioCsv({ note: 'a'.repeat(20_001) }));
  expect(screen.getByText('1 very long note')).toBeOnTheScreen();
});

test('every skipped row can be shown', async () => {
  await launchWithExport(createDaylioCsv(...Array(21).fill({ mood: '' })));
  await pressControl('Show more');
  expect(screen.getByText('Row 22: It has no mood.')).toBeOnTheScreen();
});

test('a default label can get another face', async () => {
  const { connection } = await launchWithExport(createDaylioCsv({ mood: 'good' }));
  await pressControl('Change mood faces');
  chooseFace('good', 'Great');
  await pressControl('Continue');
  await pressAndFinish('Import 1 entry');
  expect((await readHistory(connection)).moodEntries).toMatchObject([{ mood: 5 }]);
});

test('imported entries appear in the Journal', async () => {
  await previewFixture();
  await pressAndFinish('Import 5 entries');
  await pressControl('Open Journal');
  expect(screen.getByText(/Finished the lighthouse book & started another/)).toBeOnTheScreen();
});

test('a second import reports duplicates without asking for faces', async () => {
  const services = await previewFixture();
  await pressAndFinish('Import 5 entries');
  await pressControl('Open Journal');
  await pickExport(services, EXPORT_BYTES);
  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already here: 5')).toBeOnTheScreen();
});

test('a file that is not an export is rejected with the cause', async () => {
  await launchWithExport('name,amount\nRent,900');
  expect(screen.getByText(/isn’t a Daylio CSV export/)).toBeOnTheScreen();
});

test('a failed import can be retried', async () => {
  const { connection } = await previewFixture();
  const stopFailing = failStatements(connection, /INTO mood_entries/);
  await pressAndFinish('Import 5 entries');
  expect(screen.getByText(/nothing was lost/)).toBeOnTheScreen();
  stopFailing();
  await pressAndFinish('Import 5 entries');
  expect(screen.getByLabelText('Imported: 5')).toBeOnTheScreen();
});
