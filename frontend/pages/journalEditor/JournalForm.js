import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Confetti } from '../../components/Confetti';
import { NewBadges } from '../../components/NewBadges';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TagPicker } from '../../components/TagPicker';
import { showToast } from '../../components/ToastHost';
import { computeScore } from '../../domain/mood';
import { EditorHeader } from './EditorHeader';
import { EntryFields } from './EntryFields';
import { useFormStore } from './formContext';
import { LeaveGuard } from './LeaveGuard';
import { MoodSection } from './MoodSection';
import { PromptSection } from './PromptSection';
import { SaveBar } from './SaveBar';

function TagSection() {
  const tagIds = useFormStore((state) => state.form.tagIds);
  const updateForm = useFormStore((state) => state.updateForm);
  return (
    <View style={styles.tags}>
      <AppText variant="heading" role="heading">
        Tags
      </AppText>
      <TagPicker selectedIds={tagIds} onChange={(ids) => updateForm({ tagIds: ids })} />
    </View>
  );
}

export function JournalForm() {
  const navigation = useNavigation();
  const newMood = useFormStore((state) => state.form.newMood);
  const savedMessage = newMood
    ? `Entry saved · Happiness score ${computeScore(newMood, [])}`
    : 'Entry saved';
  const [newBadgeCodes, setNewBadgeCodes] = useState([]);

  function handleSaved(badgeCodes) {
    if (badgeCodes.length > 0) {
      setNewBadgeCodes(badgeCodes);
      return;
    }
    showToast(savedMessage);
    navigation.goBack();
  }

  function closeBadgeSheet() {
    setNewBadgeCodes([]);
    navigation.goBack();
  }

  return (
    <Screen footer={<SaveBar onSaved={handleSaved} />}>
      <EditorHeader />
      <ScreenScrollView>
        <PromptSection />
        <EntryFields />
        <MoodSection />
        <TagSection />
      </ScreenScrollView>
      <LeaveGuard />
      {newBadgeCodes.length > 0 && (
        <Sheet title={savedMessage} overlay={<Confetti />} onClose={closeBadgeSheet}>
          <NewBadges codes={newBadgeCodes} />
          <Button label="Done" onPress={closeBadgeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tags: { gap: 6, marginTop: 4 },
});
