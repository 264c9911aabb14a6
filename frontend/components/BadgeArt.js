import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { PALETTE } from '../styles/tokens';
import { Icon } from './Icon';
import { Landscape } from './Landscape';

const BADGE_DESIGNS = {
  first_session: { icon: 'meditation', focus: 'stress' },
  streak_3: { icon: 'sprout', focus: 'motivation' },
  streak_7: { icon: 'fire', focus: 'confidence' },
  streak_30: { icon: 'moon-waning-crescent', focus: 'sleep' },
  minutes_100: { icon: 'timer-sand', focus: 'stress' },
  journal_10: { icon: 'feather', focus: 'sleep' },
  first_gratitude: { icon: 'heart', focus: 'gratitude' },
};

export function BadgeArt({ code, size = 56, isLocked = false }) {
  const colors = useColors();
  const { icon, focus } = BADGE_DESIGNS[code];
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.badge, circle, { backgroundColor: colors.border }]}>
      {!isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <Landscape
            seed={code}
            focus={focus}
            width={size}
            height={size}
            horizonRatio={0.82}
            hasMoon={false}
          />
        </View>
      )}
      <Icon name={icon} size={size * 0.46} color={isLocked ? 'textMuted' : PALETTE.moon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
