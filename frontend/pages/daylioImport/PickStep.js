import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StepScreen } from '../../components/StepScreen';
import { SPACING } from '../../styles/tokens';

const INSTRUCTIONS = [
  'In Daylio, open More, then Export Entries.',
  'Choose CSV and save the file on this phone.',
  'Choose that file here. You’ll see a preview before anything is added.',
];

export function PickStep({ errorMessage, onPick }) {
  return (
    <StepScreen
      title="Import from Daylio"
      errorMessage={errorMessage}
      buttons={<Button label="Choose CSV file" icon="folder-open-outline" onPress={onPick} />}
    >
      <BannerCard
        focus="gratitude"
        title="Bring your history along"
        text="Your moods and notes join your journal, and activities become tags. It all stays on this phone."
      />
      <Card style={styles.card}>
        <AppText variant="heading" role="heading">
          How to get your file
        </AppText>
        {INSTRUCTIONS.map((instruction, index) => (
          <View key={instruction} style={styles.row}>
            <Icon name={`numeric-${index + 1}-circle`} color="primary" />
            <AppText style={styles.text}>{instruction}</AppText>
          </View>
        ))}
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
