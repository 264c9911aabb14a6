import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 6 },
  card: { paddingHorizontal: 0, paddingVertical: 4 },
});
