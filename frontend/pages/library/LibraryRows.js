import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FavoriteButton } from '../../components/FavoriteButton';
import { Icon } from '../../components/Icon';
import { formatSessionLength, SessionRow } from '../../components/SessionRow';
import { Touchable } from '../../components/Touchable';
import { FOCUS_LABELS } from '../../domain/focus';
import { SKY_COLORS, SPACING } from '../../styles/tokens';

const LEVEL_LABELS = { any: 'All levels', beginner: 'Beginner', experienced: 'Experienced' };
const PROMPT_KINDS = {
  gratitude: { label: 'Gratitude', icon: 'flower-tulip-outline' },
  checkin: { label: 'Check-in', icon: 'weather-partly-cloudy' },
  reflection: { label: 'Reflection', icon: 'waves' },
};

export const LibrarySessionRow = memo(function LibrarySessionRow({ item: session }) {
  const navigation = useNavigation();
  const length = formatSessionLength(session);
  return (
    <SessionRow
      session={session}
      detail={`${length} · ${FOCUS_LABELS[session.focus]}\n${LEVEL_LABELS[session.level]}`}
      onPress={() => navigation.navigate('Player', { sessionId: session.id })}
      trailing={
        <FavoriteButton targetType="session" targetId={session.id} targetName={session.title} />
      }
    />
  );
});

export const PromptRow = memo(function PromptRow({ item: prompt }) {
  const navigation = useNavigation();
  const { label, icon } = PROMPT_KINDS[prompt.kind];
  const [zenithColor, , horizonColor] = SKY_COLORS[prompt.focus];
  const detail = [...new Set([label, FOCUS_LABELS[prompt.focus]])].join(' · ');
  return (
    <Card style={styles.card}>
      <Touchable
        label={prompt.text}
        accessibilityHint="Starts a journal entry with this prompt"
        onPress={() => navigation.navigate('JournalEditor', { promptId: prompt.id })}
        style={styles.target}
      >
        <View style={[styles.icon, { backgroundColor: horizonColor }]}>
          <Icon name={icon} size={22} color={zenithColor} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{prompt.text}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
      </Touchable>
      <FavoriteButton targetType="prompt" targetId={prompt.id} targetName={prompt.text} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 6 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    paddingRight: 0,
  },
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
  text: { flex: 1, gap: 2 },
});
