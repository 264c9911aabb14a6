import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { InstructionsCard } from '../../components/InstructionsCard';
import { StepScreen } from '../../components/StepScreen';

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
      <InstructionsCard title="How to get your file" steps={INSTRUCTIONS} />
    </StepScreen>
  );
}
