import { AppText } from '../../components/AppText';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { RecordCountCard } from '../../components/RecordCountCard';
import { StepScreen } from '../../components/StepScreen';

export function PreviewStep({ restore, action, onRestore, onPick }) {
  const { formatDateWithYear } = useDateFormatter();
  const { fileName, manifest, counts } = restore;
  return (
    <StepScreen
      title="Restore"
      subtitle={fileName}
      errorMessage={action.errorMessage}
      buttons={
        <>
          <Button label="Restore backup" onPress={onRestore} />
          <Button label="Choose another file" variant="link" isCompact onPress={onPick} />
        </>
      }
    >
      <BannerCard
        focus={manifest.focus}
        title={formatDateWithYear(manifest.localDate)}
        text="Your journal as it was on that day."
      />
      <RecordCountCard title="In this backup" counts={counts} />
      <AppText variant="caption" color="textMuted">
        Reminders, Health sync and the app lock stay as they are on this phone.
      </AppText>
    </StepScreen>
  );
}
