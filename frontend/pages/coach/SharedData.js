import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { HISTORY_MESSAGE_COUNT, SUMMARY_DAY_COUNT } from '../../domain/coach';
import { FOCUS_LABELS } from '../../domain/focus';
import { useCoachStore } from '../../stores/coachStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

function describeAverages({ moodAvg, scoreAvg }) {
  if (moodAvg === null) return 'none yet';
  return `mood ${moodAvg.toLocaleString()} of 5, score ${scoreAvg}`;
}

function SharedItem({ icon, label, value }) {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={20} color="primary" />
      <AppText variant="caption" color="textMuted" style={styles.itemText}>
        <AppText variant="captionStrong">{label}</AppText> {value}
      </AppText>
    </View>
  );
}

/** Lists every field of buildCoachRequest, with the values that the next message would carry. */
export function SharedDataCard() {
  const colors = useColors();
  const focus = useSettingsStore((state) => state.settings.focus);
  const summary = useCoachStore((state) => state.summary);
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        What each message sends
      </AppText>
      <SharedItem
        icon="message-text-outline"
        label="Your message"
        value={`and the last ${HISTORY_MESSAGE_COUNT} in this chat`}
      />
      <SharedItem icon="target" label="Your focus:" value={FOCUS_LABELS[focus]} />
      <SharedItem
        icon="chart-line"
        label={`${SUMMARY_DAY_COUNT}-day averages:`}
        value={describeAverages(summary)}
      />
      <SharedItem
        icon="tag-outline"
        label="Top tags:"
        value={summary.topTags.join(', ') || 'none yet'}
      />
      <SharedItem icon="pound" label="A random ID" value="that counts your daily messages" />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <SharedItem
        icon="lock-outline"
        label="Never sent:"
        value="your journal, mood notes and gratitude lines"
      />
    </Card>
  );
}

export function SharedDataSheet({ onClose }) {
  return (
    <Sheet title="Your privacy" onClose={onClose}>
      <SharedDataCard />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  item: { flexDirection: 'row', gap: 10 },
  itemText: { flex: 1 },
  divider: { height: 1 },
});
