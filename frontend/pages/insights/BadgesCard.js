import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BadgeArt } from '../../components/BadgeArt';
import { Button } from '../../components/Button';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { ProgressRing } from '../../components/ProgressRing';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { PALETTE, SPACING } from '../../styles/tokens';
import { InsightCard } from './InsightCard';

const RING_WIDTH = 3;
const RING_GAP = 2;
const MIN_TILE_WIDTH = 76;

function describeProgress({ unlockedDate, progress, target }) {
  return unlockedDate ? 'Earned' : `${progress} of ${target}`;
}

/** Two lines for every title keep the tiles of a row aligned. */
function breakBeforeLastWord(title) {
  return title.replace(/ (?=\S+$)/, '\n');
}

/** The badge's artwork inside a ring that shows its progress. */
function BadgeRing({ badge, size }) {
  return (
    <ProgressRing
      size={size}
      strokeWidth={RING_WIDTH}
      progress={badge.progress / badge.target}
      color={PALETTE.chartFill}
      trackColor="transparent"
    >
      <BadgeArt
        code={badge.code}
        size={size - 2 * (RING_WIDTH + RING_GAP)}
        isLocked={!badge.unlockedDate}
      />
    </ProgressRing>
  );
}

function BadgeSheet({ badge, onClose }) {
  const { formatDateWithYear } = useDateFormatter();
  return (
    <Sheet title={badge.title} onClose={onClose}>
      <View style={styles.details}>
        <BadgeRing badge={badge} size={132} />
        <AppText align="center">{badge.description}</AppText>
        <AppText variant="captionStrong" color="primary" align="center">
          {badge.unlockedDate
            ? `Earned on ${formatDateWithYear(badge.unlockedDate)}`
            : `${describeProgress(badge)} so far`}
        </AppText>
      </View>
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

export function BadgesCard({ badges }) {
  const [openCode, setOpenCode] = useState(null);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SPACING.screen + SPACING.card);
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)));
  const earnedCount = badges.filter((badge) => badge.unlockedDate).length;
  const openBadge = badges.find((badge) => badge.code === openCode);
  return (
    <InsightCard
      icon="medal-outline"
      topic="Badges"
      title={
        earnedCount === 0
          ? 'Your first badge is one session away'
          : `You’ve earned ${earnedCount} of ${badges.length}`
      }
    >
      <View style={styles.grid}>
        {badges.map((badge) => (
          <Touchable
            key={badge.code}
            label={`${badge.title}, ${describeProgress(badge)}`}
            onPress={() => setOpenCode(badge.code)}
            style={[styles.tile, { width: Math.floor(gridWidth / columnCount) }]}
          >
            <BadgeRing badge={badge} size={64} />
            <AppText variant="footnoteStrong" align="center" style={styles.title}>
              {breakBeforeLastWord(badge.title)}
            </AppText>
            <AppText variant="footnote" color={badge.unlockedDate ? 'primary' : 'textMuted'}>
              {describeProgress(badge)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenCode(null)} />}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.card },
  tile: { alignItems: 'center' },
  title: { marginTop: 4 },
  details: { alignItems: 'center', gap: 8, paddingBottom: 8 },
});
