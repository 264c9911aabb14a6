import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/** Up to nine numbered steps. */
export function InstructionsCard({ title, steps }) {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {steps.map((step, index) => (
        <View key={step} style={styles.row}>
          <Icon name={`numeric-${index + 1}-circle`} color="primary" />
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
