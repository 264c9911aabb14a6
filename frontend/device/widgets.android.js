import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { MINUTE_MS } from '../domain/localDay';
import { findSnapshotDay } from '../domain/widgetSnapshot';
import { AndroidWidget } from '../widgets/AndroidWidget';
import { buildWidgetContent, EMPTY_WIDGET_CONTENT, WIDGET_NAME } from '../widgets/widgetContent';

/** Equals updatePeriodMillis in app.json, the shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * MINUTE_MS;

function getSnapshotFile() {
  return new File(Paths.document, 'widget-snapshot.json');
}

function loadContent() {
  const file = getSnapshotFile();
  const snapshot = file.exists && JSON.parse(file.textSync());
  if (!snapshot) return EMPTY_WIDGET_CONTENT;
  // A drawing stays until the next update, so it omits a streak that lapses before then.
  const { streak } = findSnapshotDay(snapshot, Date.now() + UPDATE_PERIOD_MS);
  const { affirmation } = findSnapshotDay(snapshot, Date.now());
  return buildWidgetContent(snapshot, { streak, affirmation });
}

function drawWidget({ width, height }) {
  const props = { content: loadContent(), width, height };
  return {
    light: <AndroidWidget {...props} colorScheme="light" />,
    dark: <AndroidWidget {...props} colorScheme="dark" />,
  };
}

/** Call when the bundle loads: Android runs the task handler without rendering the app. */
export function createWidgets() {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(drawWidget(widgetInfo)),
  );
  return {
    /** null clears the widget. */
    async writeSnapshot(snapshot) {
      getSnapshotFile().write(JSON.stringify(snapshot));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: drawWidget });
    },
  };
}
