import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { countMessageExcess, isSendable } from '../../domain/coach';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/text';
import { useCoachStore } from '../../stores/coachStore';
import { useColors } from '../../styles/theme';
import { MIN_TARGET_SIZE, PALETTE, SPACING, TYPOGRAPHY } from '../../styles/tokens';

const INPUT_LABEL = 'Message your coach';

function describeProblem(draft, saveError) {
  const excessCount = countMessageExcess(draft);
  if (excessCount > 0) {
    return `That’s ${formatCount(excessCount, 'character')} too long. Shorten it to send.`;
  }
  return saveError && describeError(saveError);
}

export function Composer({ isEditable, canSend }) {
  const colors = useColors();
  const draft = useCoachStore((state) => state.draft);
  const saveError = useCoachStore((state) => state.saveError);
  const setDraft = useCoachStore((state) => state.setDraft);
  const sendDraft = useCoachStore((state) => state.sendDraft);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused && isEditable ? colors.primary : colors.border;
  const errorMessage = describeProblem(draft, saveError);

  return (
    <View style={styles.container}>
      <ErrorText message={errorMessage} />
      <View
        style={[
          styles.frame,
          {
            backgroundColor: isEditable ? colors.card : colors.background,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={INPUT_LABEL}
          aria-disabled={!isEditable}
          placeholder={INPUT_LABEL}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          multiline
          editable={isEditable}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
        />
        <Touchable
          label="Send"
          disabled={!canSend || !isSendable(draft)}
          onPress={() => sendDraft()}
          style={styles.sendTarget}
        >
          <View style={styles.sendCircle}>
            <Icon name="arrow-up" size={22} color={PALETTE.navy} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: SPACING.screen, paddingVertical: 8 },
  frame: { flexDirection: 'row', alignItems: 'flex-end', borderWidth: 1, borderRadius: 26 },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingLeft: 18,
    paddingTop: 13,
    paddingBottom: 14,
  },
  sendTarget: {
    width: MIN_TARGET_SIZE + 6,
    height: MIN_TARGET_SIZE + 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sendCircle: { padding: 7, borderRadius: 18, backgroundColor: PALETTE.accent },
});
