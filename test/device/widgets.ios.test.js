import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { createWidget } from 'expo-widgets';
import { expo as appConfig } from '../../frontend/app.json';
import { createWidgets } from '../../frontend/device/widgets.ios';
import { listNodes, listTexts, MONDAY, SNAPSHOT, TUESDAY } from '../support/widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

/** The cases of WidgetsDynamicView in expo-widgets that the layout may use. */
const SUPPORTED_VIEW_PATTERN = /^([HVZ]Stack|Text|Image|Spacer|Circle|Ellipse|Rectangle)View$/;
const updateTimeline = jest.fn();
let runtimeSource;

// Bundles the script that runs inside the extension, as expo-widgets does during an Xcode build.
beforeAll(() => {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillmere-widget-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', 'ios', '--dev', 'false', '--skip-server', '--max-workers', '1'],
      ...['--entry-file', path.join(packageDirectory, 'bundle/index.ts')],
      ...['--bundle-output', bundlePath],
    ],
    {
      cwd: path.dirname(require.resolve('../../frontend/app.json')),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OVERRIDE_METRO_CONFIG: path.join(packageDirectory, 'metro.config.js'),
      },
      stdio: 'pipe',
    },
  );
  runtimeSource = fs.readFileSync(bundlePath, 'utf8');
  fs.rmSync(outputDirectory, { recursive: true });
});

async function writeTimeline(snapshot) {
  createWidget.mockReturnValue({ updateTimeline });
  await createWidgets().writeSnapshot(snapshot);
  return updateTimeline.mock.lastCall[0];
}

/** Evaluates the layout string as the extension does, without access to the app's modules. */
function renderLayout(props, environment) {
  const [, layoutSource] = createWidget.mock.lastCall;
  const context = vm.createContext();
  vm.runInContext(`${runtimeSource}\n__expoWidgetLayout = ${layoutSource}`, context);
  const tree = context.__expoWidgetRender(props, {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    ...environment,
  });
  return JSON.parse(JSON.stringify(tree));
}

async function renderSnapshot(snapshot, environment) {
  const [{ props }] = await writeTimeline(snapshot);
  return renderLayout(props, environment);
}

test('the widget has the name that app.json declares', async () => {
  await writeTimeline(null);
  const [, { widgets }] = appConfig.plugins.find(([name]) => name === 'expo-widgets');
  expect(createWidget).toHaveBeenLastCalledWith(widgets[0].name, expect.any(String));
});

test('the timeline drops the streak at the midnight when it lapses', async () => {
  expect(await writeTimeline(SNAPSHOT)).toMatchObject([
    { date: new Date(MONDAY), props: { status: '6-day streak' } },
    { date: new Date(TUESDAY), props: { status: 'Take a moment' } },
  ]);
});

describe.each([
  ['systemSmall', 'light'],
  ['systemSmall', 'dark'],
  ['systemMedium', 'light'],
  ['systemMedium', 'dark'],
])('%s in %s', (widgetFamily, colorScheme) => {
  test('shows the streak, affirmation and session', async () => {
    const tree = await renderSnapshot(SNAPSHOT, { widgetFamily, colorScheme });
    expect(listTexts(tree)).toEqual(['6-day streak', 'I can rest.', 'Slow Body Scan']);
  });

  test('uses only views that the extension can draw', async () => {
    const tree = await renderSnapshot(SNAPSHOT, { widgetFamily, colorScheme });
    expect(listNodes(tree).filter(({ type }) => !SUPPORTED_VIEW_PATTERN.test(type))).toEqual([]);
  });
});

test('a tap opens the session', async () => {
  const { props } = await renderSnapshot(SNAPSHOT);
  expect(props.modifiers).toContainEqual({
    $type: 'widgetURL',
    url: 'stillmere://player/slow-body-scan',
  });
});

test('dark mode has the night sky of the focus', async () => {
  const { props } = await renderSnapshot(SNAPSHOT, { colorScheme: 'dark' });
  expect(props.modifiers[0].style.colors[0]).toBe('#0D1230');
});

test('a tinted Home Screen gets no shapes', async () => {
  const tree = await renderSnapshot(SNAPSHOT, { widgetRenderingMode: 'accented' });
  expect(listNodes(tree).filter(({ type }) => /Circle|Ellipse|Rectangle/.test(type))).toEqual([]);
});

test('without a snapshot it invites the user to start', async () => {
  expect(listTexts(await renderSnapshot(null))).toContain('Get started');
});

test('the loading placeholder renders without props', async () => {
  await writeTimeline(null);
  expect(renderLayout({}).type).toBe('RectangleView');
});
