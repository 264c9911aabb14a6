import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { Icon } from '../../components/Icon';
import { MoodPicker } from '../../components/MoodPicker';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../styles/tokens';
import { useFormStore } from './formContext';
import { MoodSummary } from './MoodSummary';

function LinkMoodSheet({ moodEntries, onSelect, onClose }) {
  return (
    <Sheet title="Link a mood" onClose={onClose}>
      {moodEntries.length === 0 && (
        <AppText color="textMuted" align="center">
          There’s no unlinked mood from around this time. Tap a face to add a new one.
        </AppText>
      )}
      {moodEntries.map((moodEntry) => (
        <Card key={moodEntry.id} style={styles.option}>
          <MoodSummary
            moodEntry={moodEntry}
            actionLabel="Link mood"
            onPress={() => onSelect(moodEntry)}
          />
        </Card>
      ))}
      <Button label="Cancel" variant="link" onPress={onClose} />
    </Sheet>
  );
}

export function MoodSection() {
  const navigation = useNavigation();
  const moodEntry = useFormStore((state) => state.moodEntry);
  const newMood = useFormStore((state) => state.form.newMood);
  const updateForm = useFormStore((state) => state.updateForm);
  const linkMood = useFormStore((state) => state.linkMood);
  const listLinkableMoods = useFormStore((state) => state.listLinkableMoods);
  const [linkableMoods, setLinkableMoods] = useState(null);

  const reloadAction = useAction(useFormStore((state) => state.reloadLinkedMood));
  useReloadWhenStale(reloadAction.run);

  const listAction = useAction(async () => {
    setLinkableMoods(await listLinkableMoods());
  });

  function selectMood(selectedEntry) {
    linkMood(selectedEntry);
    setLinkableMoods(null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading">
          Mood
        </AppText>
        <Button
          label={moodEntry ? 'Unlink mood' : 'Link a logged mood'}
          variant="link"
          isCompact
          onPress={() => (moodEntry ? linkMood(null) : listAction.run())}
          style={styles.link}
        />
      </View>
      {moodEntry ? (
        <MoodSummary
          moodEntry={moodEntry}
          actionLabel="Edit mood"
          onPress={() => navigation.navigate('MoodEntry', { moodEntryId: moodEntry.id })}
        >
          <Icon name="chevron-right" color="textMuted" />
        </MoodSummary>
      ) : (
        <MoodPicker
          value={newMood}
          faceSize={40}
          onChange={(mood) => updateForm({ newMood: mood === newMood ? null : mood })}
        />
      )}
      <ErrorText message={listAction.errorMessage ?? reloadAction.errorMessage} />
      {linkableMoods && (
        <LinkMoodSheet
          moodEntries={linkableMoods}
          onSelect={selectMood}
          onClose={() => setLinkableMoods(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: { marginRight: -SPACING.card },
  option: { padding: SPACING.gap },
});
