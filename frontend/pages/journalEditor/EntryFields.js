import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { useColors } from '../../styles/theme';
import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { useFormStore } from './formContext';

/** Has no maxLength, which would cut pasted text silently. SaveBar reports the excess. */
function FormInput({ field, label, style, ...props }) {
  const colors = useColors();
  const value = useFormStore((state) => state.form[field]);
  const updateForm = useFormStore((state) => state.updateForm);
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={(text) => updateForm({ [field]: text })}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

export function EntryFields() {
  const bodyRef = useRef(null);
  const isNewEntry = useFormStore((state) => state.savedEntry === null);
  return (
    <Card style={styles.card}>
      <FormInput
        field="title"
        label="Title"
        placeholder="Title (optional)"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current.focus()}
        style={styles.title}
      />
      {/* The field grows instead of scrolling, so the screen keeps the caret above the keyboard. */}
      <FormInput
        ref={bodyRef}
        field="body"
        label="Entry text"
        placeholder="What’s on your mind?"
        multiline
        scrollEnabled={false}
        autoFocus={isNewEntry}
        style={styles.body}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 0, paddingTop: 6 },
  // The caret shows the focus.
  input: { paddingHorizontal: SPACING.card, outlineStyle: 'solid', outlineWidth: 0 },
  title: { minHeight: MIN_TARGET_SIZE, fontFamily: TYPOGRAPHY.heading.fontFamily, fontSize: 18 },
  body: {
    ...TYPOGRAPHY.body,
    flexGrow: 1,
    minHeight: 152,
    paddingTop: 2,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
});
