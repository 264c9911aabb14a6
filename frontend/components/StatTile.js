import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

export function StatTile({ icon, iconColor = 'primary', value, caption }) {
  return (
    <Card accessible role="group" aria-label={`${value} ${caption}`} style={styles.tile}>
      <Icon name={icon} size={26} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

/** Places tiles side by side. */
export function StatTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.gap },
  text: { flex: 1 },
});
