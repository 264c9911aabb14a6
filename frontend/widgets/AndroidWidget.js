import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import {
  ACTION_INSET,
  drawWidgetArt,
  getWidgetLayout,
  LAKE_HEIGHT,
  WIDGET_PADDING,
  WIDGET_RADIUS,
} from './widgetArt';

/** The library calls this as a plain function to build native views, so it cannot use hooks. */
export function AndroidWidget({ content, colorScheme, width, height }) {
  const theme = content.themes[colorScheme];
  const { fontSize, lineCount, textInset } = getWidgetLayout(width, height);
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={`${content.action}. ${content.status}. ${content.affirmation}`}
      style={styles.widget}
    >
      <SvgWidget svg={drawWidgetArt({ width, height, theme })} style={styles.fill} />
      <FlexWidget style={styles.fill}>
        <FlexWidget style={{ ...styles.sky, paddingRight: textInset }}>
          <TextWidget
            text={content.status}
            maxLines={1}
            style={{ ...styles.status, color: theme.text }}
          />
          <TextWidget
            text={content.affirmation}
            maxLines={lineCount}
            truncate="END"
            style={{ fontSize, color: theme.text }}
          />
        </FlexWidget>
        <FlexWidget style={styles.lake}>
          <TextWidget
            text={content.action}
            maxLines={2}
            truncate="END"
            allowFontScaling={false}
            style={{ ...styles.action, color: theme.lakeText }}
          />
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
}

const FILL = { width: 'match_parent', height: 'match_parent' };

const styles = {
  fill: FILL,
  widget: { ...FILL, borderRadius: WIDGET_RADIUS, overflow: 'hidden' },
  sky: {
    flex: 1,
    width: 'match_parent',
    height: 0,
    paddingTop: WIDGET_PADDING,
    paddingLeft: WIDGET_PADDING,
  },
  status: { fontSize: 12, fontWeight: 'bold', marginBottom: 4 },
  lake: {
    width: 'match_parent',
    height: LAKE_HEIGHT,
    justifyContent: 'center',
    paddingLeft: ACTION_INSET,
    paddingRight: 8,
    paddingBottom: 4,
  },
  action: { fontSize: 13, fontWeight: 'bold' },
};
