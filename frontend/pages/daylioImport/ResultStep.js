import { useNavigation } from '@react-navigation/native';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import { useDaylioStore } from '../../stores/daylioStore';
import { RowReport } from './RowReport';

function describeResult({ newEntries, skippedRows }) {
  if (newEntries.length > 0) {
    return { title: 'Your history is here', text: 'You’ll find it in your Journal and Insights.' };
  }
  const text =
    skippedRows.length > 0
      ? 'Each row is either in your journal already or listed below.'
      : 'Every entry in this file is already in your journal.';
  return { title: 'Nothing new to import', text };
}

export function ResultStep() {
  const navigation = useNavigation();
  const plan = useDaylioStore((state) => state.plan);
  return (
    <StepScreen
      title="Import from Daylio"
      subtitle={plan.fileName}
      buttons={
        <Button
          label="Open Journal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
        />
      }
    >
      <BannerCard focus="motivation" {...describeResult(plan)} />
      <RowReport plan={plan} newLabel="Imported" />
    </StepScreen>
  );
}
