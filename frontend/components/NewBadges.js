import { StyleSheet, View } from 'react-native';
import { getBadge } from '../domain/badges';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { BadgeArt } from './BadgeArt';
import { Card } from './Card';

/** One card for each badge that was just unlocked. */
export function NewBadges({ codes }) {
  return codes.map((code) => (
    <Card key={code} style={styles.card}>
      <BadgeArt code={code} />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="primary">
          New badge
        </AppText>
        <AppText variant="heading">{getBadge(code).title}</AppText>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.gap },
  text: { flex: 1 },
});
