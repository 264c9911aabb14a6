import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../styles/tokens';

/** topic names the subject, title states the finding and detail gives its sample. */
export function CardHeading({ icon, topic, title, detail, topicColor = 'primary', titleColor }) {
  return (
    <View style={styles.heading}>
      <View style={styles.topic}>
        <Icon name={icon} size={16} color={topicColor} />
        <AppText variant="captionStrong" color={topicColor} style={styles.topicText}>
          {topic}
        </AppText>
      </View>
      <AppText variant="heading" role="heading" color={titleColor}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function InsightCard({ children, ...headingProps }) {
  return (
    <Card style={styles.card}>
      <CardHeading {...headingProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  heading: { gap: 3 },
  topic: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 1 },
  topicText: { flex: 1 },
});
