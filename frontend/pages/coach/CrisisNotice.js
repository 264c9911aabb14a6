import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { countMessageExcess, MAX_MESSAGE_LENGTH } from '../../domain/coach';
import { detectCrisis } from '../../domain/crisis';
import { useCoachStore } from '../../stores/coachStore';
import { useColors } from '../../styles/theme';
import { HelplineList } from './HelplineList';

const TITLE = 'You don’t have to face this alone';
const MESSAGE =
  'If you might hurt yourself or are in danger, please contact your local emergency services now.';

// The draft is scanned on each keystroke, and a pasted one can have any length.
const MAX_SCANNED_DRAFT_LENGTH = 3 * MAX_MESSAGE_LENGTH;

/** isNew announces the notice, and closes the keyboard, which would hide it on a small phone. */
export function CrisisNotice({ isNew }) {
  const colors = useColors();

  useEffect(() => {
    if (!isNew) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${TITLE}. ${MESSAGE}`);
  }, [isNew]);

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <View style={styles.titleRow}>
        <Icon name="hand-heart-outline" color="primary" />
        <AppText variant="heading" role="heading" style={styles.title}>
          {TITLE}
        </AppText>
      </View>
      <AppText>{MESSAGE}</AppText>
      <HelplineList />
    </Card>
  );
}

/** Covers a draft that cannot reach the thread: it is too long, or storing it failed. */
export function UnsentCrisisNotice() {
  const blockedDraft = useCoachStore(({ draft, saveError }) =>
    saveError || countMessageExcess(draft) > 0 ? draft.slice(0, MAX_SCANNED_DRAFT_LENGTH) : '',
  );
  // The first detectCrisis call compiles every pattern, which an empty draft does not need.
  const isCrisis = useMemo(() => blockedDraft !== '' && detectCrisis(blockedDraft), [blockedDraft]);
  return isCrisis ? <CrisisNotice isNew /> : null;
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 6, borderWidth: 1.5 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
