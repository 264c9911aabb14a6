import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/** rows is an array of {icon, label, count}. */
export function CountCard({ title, rows }) {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {rows.map(({ icon, label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count.toLocaleString()}`}
          style={styles.row}
        >
          <Icon name={icon} size={22} color="primary" />
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="bodyStrong">{count.toLocaleString()}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
});
