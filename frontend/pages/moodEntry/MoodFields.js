import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MoodPicker } from '../../components/MoodPicker';
import { TagPicker } from '../../components/TagPicker';
import { TextField } from '../../components/TextField';
import { MAX_EMOTION_COUNT } from '../../domain/mood';
import { findMoodFormErrors } from '../../domain/moodForm';
import { EmotionPicker } from './EmotionPicker';

function FormSection({ title, hint, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {hint && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function MoodFields({ form, isExistingEntry, onChange }) {
  const errors = findMoodFormErrors(form);

  function changeGratitudeLine(changedIndex, text) {
    onChange({
      gratitude: form.gratitude.map((line, index) => (index === changedIndex ? text : line)),
    });
  }

  return (
    <>
      <AppText variant="display" role="heading" style={styles.question}>
        {isExistingEntry ? 'How did you feel?' : 'How are you feeling?'}
      </AppText>
      <MoodPicker value={form.mood} onChange={(mood) => onChange({ mood })} />
      <FormSection title="Emotions" hint={`${form.emotions.length} of ${MAX_EMOTION_COUNT}`}>
        <EmotionPicker
          mood={form.mood}
          selectedEmotions={form.emotions}
          onChange={(emotions) => onChange({ emotions })}
        />
      </FormSection>
      <FormSection title="What shaped it?">
        <TagPicker selectedIds={form.tagIds} onChange={(tagIds) => onChange({ tagIds })} />
      </FormSection>
      <FormSection title="Grateful for">
        {form.gratitude.map((line, index) => (
          <TextField
            key={index}
            label={`Gratitude ${index + 1}`}
            placeholder={index === 0 ? 'Something small counts' : 'Add another…'}
            returnKeyType="done"
            value={line}
            error={errors.gratitude[index]}
            onChangeText={(text) => changeGratitudeLine(index, text)}
          />
        ))}
      </FormSection>
      <FormSection title="Note">
        <TextField
          label="Note"
          placeholder="Anything you’d like to remember"
          multiline
          value={form.note}
          error={errors.note}
          onChangeText={(note) => onChange({ note })}
          inputStyle={styles.note}
        />
      </FormSection>
    </>
  );
}

const styles = StyleSheet.create({
  question: { fontSize: 25, lineHeight: 31 },
  section: { gap: 8, marginTop: 4 },
  sectionHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  note: { minHeight: 96, maxHeight: 220 },
});
