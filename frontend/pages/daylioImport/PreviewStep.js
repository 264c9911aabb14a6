import { Button } from '../../components/Button';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { InfoCard } from '../../components/InfoCard';
import { StepScreen } from '../../components/StepScreen';
import { MAX_NOTE_LENGTH } from '../../domain/mood';
import { MAX_TAG_NAME_LENGTH } from '../../domain/tag';
import { formatCount } from '../../domain/text';
import { useDaylioStore } from '../../stores/daylioStore';
import { RowReport } from './RowReport';
import { SampleEntries } from './SampleEntries';

function LengthNotices({ plan }) {
  const { shortenedActivities, longNoteCount } = plan.summary;
  const tagNames = shortenedActivities.map((name) => `“${plan.tagNamesByActivity.get(name)}”`);
  return (
    <>
      {tagNames.length > 0 && (
        <InfoCard
          icon="tag-outline"
          title={formatCount(tagNames.length, 'long activity name')}
          text={`Tags hold ${MAX_TAG_NAME_LENGTH} characters, so you’ll get ${tagNames.join(', ')}. The full name is added to each entry’s note.`}
        />
      )}
      {longNoteCount > 0 && (
        <InfoCard
          icon="text-long"
          title={formatCount(longNoteCount, 'very long note')}
          text={`After ${MAX_NOTE_LENGTH.toLocaleString()} characters, a note continues in journal entries on the same day. Every word is kept.`}
        />
      )}
    </>
  );
}

export function PreviewStep({ errorMessage, onImport }) {
  const { formatDateWithYear } = useDateFormatter();
  const { plan, moodLabels, showMapping } = useDaylioStore((state) => state);
  const { firstDate, lastDate } = plan.summary;
  const dateRange = [...new Set([firstDate, lastDate])].map((date) => formatDateWithYear(date));

  return (
    <StepScreen
      title="Ready to import"
      subtitle={dateRange.join(' to ')}
      errorMessage={errorMessage}
      buttons={
        <>
          <Button
            label={`Import ${formatCount(plan.newEntries.length, 'entry', 'entries')}`}
            onPress={onImport}
          />
          <Button label="Change mood faces" variant="link" isCompact onPress={showMapping} />
        </>
      }
    >
      <RowReport plan={plan} newLabel="To import" />
      <LengthNotices plan={plan} />
      <SampleEntries entries={plan.newEntries} moodLabels={moodLabels} />
    </StepScreen>
  );
}
