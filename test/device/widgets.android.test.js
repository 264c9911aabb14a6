import { AppRegistry, NativeModules, Platform } from 'react-native';
import { expo as appConfig } from '../../frontend/app.json';
import { MINUTE_MS } from '../../frontend/domain/localDay';
import { listNodes, listTexts, MONDAY, SNAPSHOT, TUESDAY } from '../support/widgets';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'document' },
  File: function File(_directory, name) {
    return {
      exists: mockFiles.has(name),
      textSync: () => mockFiles.get(name),
      write: (text) => mockFiles.set(name, text),
    };
  },
}));

const [, { widgets: declaredWidgets }] = appConfig.plugins.find(
  ([name]) => name === 'react-native-android-widget',
);
const WIDGET_INFO = { widgetName: declaredWidgets[0].name, widgetId: 1, width: 160, height: 160 };
const drawWidgetById = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let widgets;

// The library's JavaScript runs unchanged. It selects its native module when it is first imported.
beforeAll(() => {
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async (name) => (name === WIDGET_INFO.widgetName ? [WIDGET_INFO] : []),
  };
  widgets = require('../../frontend/device/widgets.android').createWidgets();
});

beforeEach(() => {
  mockFiles.clear();
  drawWidgetById.mockClear();
  jest.setSystemTime(MONDAY);
});

/** Runs the periodic update, as Android does while the app is closed. */
async function runBackgroundUpdate(size) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, ...size, widgetAction: 'WIDGET_UPDATE' });
  return drawWidgetById.mock.lastCall[0];
}

test('writing a snapshot redraws the widget that app.json declares', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  await jest.advanceTimersByTimeAsync(0);
  expect(listTexts(drawWidgetById.mock.lastCall[0].light)).toContain('Slow Body Scan');
});

test.each([
  [160, 'light'],
  [160, 'dark'],
  [340, 'light'],
  [340, 'dark'],
])('%i dp wide in %s it shows the streak, affirmation and session', async (width, colorScheme) => {
  await widgets.writeSnapshot(SNAPSHOT);
  const trees = await runBackgroundUpdate({ width });
  expect(listTexts(trees[colorScheme])).toEqual(['6-day streak', 'I can rest.', 'Slow Body Scan']);
});

test('the artwork has the size of the widget and the night sky in dark mode', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  const { dark } = await runBackgroundUpdate({ width: 340, height: 180 });
  const { svgString } = listNodes(dark).find(({ type }) => type === 'SvgWidget').props;
  expect(svgString).toMatch(/viewBox="0 0 340 180".*stop-color="#0D1230"/s);
});

test('a tap opens the session', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  expect((await runBackgroundUpdate()).light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'stillmere://player/slow-body-scan' },
  });
});

test('a streak is shown while it outlasts the next update', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  jest.setSystemTime(TUESDAY - declaredWidgets[0].updatePeriodMillis - MINUTE_MS);
  expect(listTexts((await runBackgroundUpdate()).light)).toContain('6-day streak');
});

test('a streak that lapses before the next update is omitted', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  jest.setSystemTime(TUESDAY - declaredWidgets[0].updatePeriodMillis);
  expect(listTexts((await runBackgroundUpdate()).light)).toContain('Take a moment');
});

test('the affirmation changes at midnight while the app is closed', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  jest.setSystemTime(TUESDAY);
  expect(listTexts((await runBackgroundUpdate()).light)).toContain('The day is done.');
});

test('before the first launch it invites the user to start', async () => {
  expect(listTexts((await runBackgroundUpdate()).light)).toContain('Get started');
});

test('rule 27: clearing overwrites the stored snapshot', async () => {
  await widgets.writeSnapshot(SNAPSHOT);
  await widgets.writeSnapshot(null);
  expect([...mockFiles.values()]).toEqual(['null']);
  expect(listTexts((await runBackgroundUpdate()).light)).toContain('Get started');
});
