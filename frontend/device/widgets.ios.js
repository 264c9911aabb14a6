import { createWidget } from 'expo-widgets';
import { IosWidget } from '../widgets/IosWidget';
import { buildWidgetContent, EMPTY_WIDGET_CONTENT, WIDGET_NAME } from '../widgets/widgetContent';

function buildTimeline(snapshot) {
  if (!snapshot) return [{ date: new Date(), props: EMPTY_WIDGET_CONTENT }];
  return snapshot.days.map((day) => ({
    date: new Date(day.startsAt),
    props: buildWidgetContent(snapshot, day),
  }));
}

export function createWidgets() {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    /** WidgetKit switches to each day's entry by itself. null clears the widget. */
    async writeSnapshot(snapshot) {
      widget.updateTimeline(buildTimeline(snapshot));
    },
  };
}
