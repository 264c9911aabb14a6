import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { WidgetPicture } from './WidgetPicture';

const MAX_CONTENT_WIDTH = 338;
const MIN_WIDGET_HEIGHT = 144;
const APP_ICON_COUNT = 4;

/** A home screen with the medium widget, the small widget and blank app icons. */
export function HomeScreenPicture({ content }) {
  const colors = useColors();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth - 2 * (SPACING.screen + SPACING.gap), MAX_CONTENT_WIDTH);
  const height = Math.max((width - SPACING.gap) / 2, MIN_WIDGET_HEIGHT);

  return (
    <View
      accessible
      role="img"
      aria-label={`A medium and a small widget, each showing: ${content.status}. ${content.affirmation} ${content.action}.`}
      style={[styles.wallpaper, { backgroundColor: colors.border }]}
    >
      <WidgetPicture content={content} width={width} height={height} />
      <View style={[styles.row, { width }]}>
        <WidgetPicture content={content} width={height} height={height} />
        <View style={styles.appIcons}>
          {Array.from({ length: APP_ICON_COUNT }, (_, index) => (
            <View key={index} style={[styles.appIcon, { backgroundColor: colors.card }]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: 'center', gap: SPACING.gap, padding: SPACING.gap, borderRadius: 32 },
  row: { flexDirection: 'row', gap: SPACING.gap },
  appIcons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    alignContent: 'space-around',
  },
  appIcon: { width: '40%', aspectRatio: 1, borderRadius: 14 },
});
