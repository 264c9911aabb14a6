import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatCount } from '../../domain/text';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { listPendingFindings } from './findingText';
import { InsightCard } from './InsightCard';

/** One card for all findings below their minimum sample, in place of an empty card for each. */
export function PendingFindingsCard({ insights }) {
  const colors = useColors();
  const findings = listPendingFindings(insights);
  if (findings.length === 0) return null;
  return (
    <InsightCard
      icon="sprout-outline"
      topic="Still to come"
      title={`${formatCount(findings.length, 'more pattern')} to discover`}
    >
      {findings.map(({ icon, title, message }) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.icon, { backgroundColor: colors.selectedBackground }]}>
            <Icon name={icon} size={20} color="primary" />
          </View>
          <View style={styles.text}>
            <AppText variant="captionStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  icon: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
