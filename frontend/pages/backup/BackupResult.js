import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { RecordCountCard } from '../../components/RecordCountCard';
import { StepScreen } from '../../components/StepScreen';

/** The share sheet does not report whether the file was saved, so the user is asked to check. */
export function BackupResult({ result, shareAction }) {
  const navigation = useNavigation();
  return (
    <StepScreen
      title="Back up"
      subtitle={result.fileName}
      errorMessage={shareAction.errorMessage}
      buttons={
        <>
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Button
            label="Share again"
            variant="link"
            isCompact
            isBusy={shareAction.isRunning}
            onPress={shareAction.run}
          />
        </>
      }
    >
      <BannerCard
        focus="motivation"
        title="Your backup is ready"
        text="Check that it’s saved somewhere other than this phone."
      />
      <RecordCountCard title="In this backup" counts={result.counts} />
      <AppText variant="caption" color="textMuted">
        Drafts aren’t included until you save them.
      </AppText>
    </StepScreen>
  );
}
