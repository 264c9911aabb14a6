import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { Icon } from '../../components/Icon';
import { createMoment } from '../../domain/localDay';
import { useCoachStore } from '../../stores/coachStore';
import { useServices } from '../../stores/context';
import { useColors } from '../../styles/theme';
import { CARD_RADIUS, SPACING } from '../../styles/tokens';

function Banner({ icon, title, detail }) {
  const colors = useColors();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.selectedBackground }]}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
    </View>
  );
}

function DailyLimitBanner({ resetsAt }) {
  const { formatTime } = useDateFormatter();
  const { timeZone } = useServices().clock.getMoment();
  const resetTime = resetsAt
    ? `at ${formatTime(createMoment(resetsAt, timeZone).localTime)}`
    : 'tomorrow';
  return (
    <Banner
      icon="timer-sand"
      title="Daily coach limit reached"
      detail={`You can write again ${resetTime}.`}
    />
  );
}

export function StatusBanner({ isConfigured, isOnline }) {
  const dailyLimit = useCoachStore((state) => state.dailyLimit);
  if (!isConfigured) {
    return (
      <Banner
        icon="chat-remove-outline"
        title="The coach isn’t available in this version; everything else works"
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner icon="wifi-off" title="The coach needs a connection; everything else works offline" />
    );
  }
  return dailyLimit && <DailyLimitBanner resetsAt={dailyLimit.resetsAt} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginHorizontal: SPACING.screen,
    marginBottom: 6,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  text: { flex: 1 },
});
