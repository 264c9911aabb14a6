import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { FavoriteButton } from '../../components/FavoriteButton';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Landscape } from '../../components/Landscape';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Touchable } from '../../components/Touchable';
import { useFavoriteStore } from '../../stores/favoriteStore';
import { MIN_TARGET_SIZE, PALETTE, SKY_COLORS, SPACING } from '../../styles/tokens';
import { Caption } from './Caption';
import { PlaybackControls } from './PlaybackControls';
import { SessionDial } from './SessionDial';
import { getTranscriptTitle } from './Transcript';
import { VoiceLevelSlider } from './VoiceLevelSlider';

const KINDS_WITH_DRIVING_NOTICE = ['hypnosis', 'subliminal'];
// The height that the title, caption and controls need at the default text size.
const LAKE_HEIGHTS = { meditation: 305, timer: 305, hypnosis: 325, subliminal: 385 };
const MIN_SKY_HEIGHT = 196;
const MAX_RING_SIZE = 252;

/** The ring is in the sky and the controls are on the lake. On a short screen the sky shrinks. */
function usePlayerLayout(kind) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.bottom - LAKE_HEIGHTS[kind];
  const skyHeight = Math.max(MIN_SKY_HEIGHT, Math.min(availableHeight, height * 0.56));
  const ringSize = Math.min(MAX_RING_SIZE, (skyHeight - insets.top) * 0.74);
  return { width, height, insets, skyHeight, ringSize };
}

export function SessionPlayer({ session, onOpenTranscript }) {
  const navigation = useNavigation();
  const { width, height, insets, skyHeight, ringSize } = usePlayerLayout(session.kind);
  useReloadWhenStale(useFavoriteStore((state) => state.loadFavorites));
  const [zenithColor] = SKY_COLORS[session.focus];
  const isTimer = session.kind === 'timer';

  return (
    <View style={[styles.fill, { backgroundColor: zenithColor }]}>
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.artwork}>
          <Landscape
            seed={session.id}
            focus={session.focus}
            width={width}
            height={height}
            horizonRatio={skyHeight / height}
            hasMoon={false}
          />
        </View>
        <View style={[styles.sky, { height: skyHeight, paddingTop: insets.top }]}>
          <View style={[styles.header, { top: insets.top }]}>
            <IconButton
              label="Close player"
              icon="chevron-down"
              iconSize={30}
              color={PALETTE.white}
              onPress={() => navigation.goBack()}
            />
            {!isTimer && (
              <FavoriteButton
                targetType="session"
                targetId={session.id}
                targetName={session.title}
                color={PALETTE.white}
                selectedColor={PALETTE.white}
              />
            )}
          </View>
          <SessionDial session={session} size={ringSize} />
        </View>
        {/* Darkens the lake, so that white text keeps its contrast under every focus's colors. */}
        <LinearGradient
          colors={[`${zenithColor}59`, `${zenithColor}80`, `${zenithColor}33`]}
          locations={[0, 0.12, 1]}
          style={[styles.lake, { paddingBottom: insets.bottom + SPACING.gap }]}
        >
          <View style={styles.text}>
            <AppText
              role="heading"
              variant="title"
              color={PALETTE.white}
              align="center"
              style={styles.title}
            >
              {session.title}
            </AppText>
            {KINDS_WITH_DRIVING_NOTICE.includes(session.kind) && (
              <AppText variant="footnoteStrong" color={PALETTE.white} align="center">
                Don’t listen while driving or using machinery.
              </AppText>
            )}
            <Caption session={session} />
          </View>
          <PlaybackControls />
          {session.voiceFile && <VoiceLevelSlider />}
          <View style={styles.footer}>
            {!isTimer && (
              <Touchable
                label={getTranscriptTitle(session)}
                onPress={onOpenTranscript}
                style={styles.transcriptButton}
              >
                <Icon name="text" size={18} color={PALETTE.mist} />
                <AppText variant="caption" color={PALETTE.mist}>
                  {getTranscriptTitle(session)}
                </AppText>
              </Touchable>
            )}
          </View>
        </LinearGradient>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  artwork: { position: 'absolute', inset: 0, overflow: 'hidden' },
  sky: { alignItems: 'center', justifyContent: 'center', paddingBottom: 28 },
  header: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  lake: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.screen, paddingHorizontal: 24 },
  text: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  title: { fontSize: 24, lineHeight: 30 },
  footer: { minHeight: MIN_TARGET_SIZE, alignItems: 'center' },
  transcriptButton: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.card,
  },
});
