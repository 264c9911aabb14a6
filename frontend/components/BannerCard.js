import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_RADIUS, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Landscape } from './Landscape';

const ARTWORK_HEIGHT = 104;

/** Introduces a screen with artwork above a title and a sentence. */
export function BannerCard({ focus, title, text }) {
  const width = useWindowDimensions().width - 2 * SPACING.screen;
  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <Landscape
          seed={title}
          focus={focus}
          width={width}
          height={ARTWORK_HEIGHT}
          horizonRatio={0.8}
          moonXRatio={0.78}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  artwork: {
    overflow: 'hidden',
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  text: { gap: 4, padding: SPACING.card },
});
