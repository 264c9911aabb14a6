import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/** A titled paragraph with an icon. */
export function InfoCard({ icon, title, text }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color="primary" />
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1, gap: 4, paddingTop: 2 },
});
