import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Landscape } from '../../components/Landscape';
import { CARD_RADIUS, PALETTE, SPACING } from '../../styles/tokens';
import { CardHeading } from './InsightCard';

/** An InsightCard whose heading lies in the dark upper sky of the artwork. */
export function LandscapeCard({ detail, children, ...headingProps }) {
  const [bannerLayout, setBannerLayout] = useState(null);
  return (
    <Card style={styles.card}>
      <View onLayout={(event) => setBannerLayout(event.nativeEvent.layout)} style={styles.banner}>
        {bannerLayout?.width > 0 && (
          <View style={StyleSheet.absoluteFill}>
            <Landscape
              seed={headingProps.topic}
              focus="sleep"
              width={bannerLayout.width}
              height={bannerLayout.height}
              horizonRatio={0.88}
              moonXRatio={0.86}
            />
          </View>
        )}
        <CardHeading {...headingProps} topicColor={PALETTE.accent} titleColor={PALETTE.white} />
      </View>
      <View style={styles.content}>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  banner: {
    padding: SPACING.card,
    paddingRight: 84,
    paddingBottom: 60,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: PALETTE.navy,
  },
  content: { gap: SPACING.gap, padding: SPACING.card, paddingTop: SPACING.gap },
});
