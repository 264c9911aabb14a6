import { useNavigation } from '@react-navigation/native';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecordCountCard } from '../../components/RecordCountCard';
import { StepScreen } from '../../components/StepScreen';
import { sumCounts } from '../../domain/backupSchema';
import { formatCount } from '../../domain/text';

export function ResultStep({ restore }) {
  const navigation = useNavigation();
  const { addedCounts, updatedEntryCount } = restore;
  const hasChanges = sumCounts(addedCounts) + updatedEntryCount > 0;
  const updateText =
    updatedEntryCount > 0
      ? `The backup also updated ${formatCount(updatedEntryCount, 'entry', 'entries')} you already had.`
      : 'Everything you already had is still here.';

  return (
    <StepScreen
      title="Restore"
      buttons={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      {hasChanges ? (
        <>
          <BannerCard focus="motivation" title="Your journal is restored" text={updateText} />
          <RecordCountCard title="Added to this phone" counts={addedCounts} />
        </>
      ) : (
        <EmptyState
          title="Already up to date"
          message="Everything in this backup is on your phone."
        />
      )}
    </StepScreen>
  );
}
