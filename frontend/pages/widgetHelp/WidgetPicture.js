import { StyleSheet, useColorScheme, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import {
  ACTION_INSET,
  drawWidgetArt,
  getWidgetLayout,
  LAKE_HEIGHT,
  WIDGET_PADDING,
  WIDGET_RADIUS,
} from '../../widgets/widgetArt';

/** A picture of the widget with content from buildWidgetContent. Its text does not scale. */
export function WidgetPicture({ content, width, height }) {
  const theme = content.themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { fontSize, lineHeight, lineCount, textInset } = getWidgetLayout(width, height);
  return (
    <View style={[styles.widget, { width, height, backgroundColor: theme.sky[0] }]}>
      <SvgXml xml={drawWidgetArt({ width, height, theme })} style={StyleSheet.absoluteFill} />
      <View style={[styles.sky, { paddingRight: textInset }]}>
        <AppText variant="footnoteStrong" color={theme.text} allowFontScaling={false}>
          {content.status}
        </AppText>
        <AppText
          color={theme.text}
          numberOfLines={lineCount}
          allowFontScaling={false}
          style={{ fontSize, lineHeight }}
        >
          {content.affirmation}
        </AppText>
      </View>
      <View style={styles.lake}>
        <AppText
          variant="footnoteStrong"
          color={theme.lakeText}
          numberOfLines={2}
          allowFontScaling={false}
        >
          {content.action}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    borderRadius: WIDGET_RADIUS,
    overflow: 'hidden',
    boxShadow: '0 4px 14px rgba(6, 12, 24, 0.25)',
  },
  sky: { flex: 1, gap: 4, paddingTop: WIDGET_PADDING, paddingLeft: WIDGET_PADDING },
  lake: {
    height: LAKE_HEIGHT,
    justifyContent: 'center',
    paddingLeft: ACTION_INSET,
    paddingRight: 8,
    paddingBottom: 4,
  },
});
