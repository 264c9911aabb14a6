import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { StepScreen } from '../../components/StepScreen';
import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backupFile';
import { MEGABYTE } from '../../domain/fileSize';

export function PickStep({ action, onPick }) {
  return (
    <StepScreen
      title="Restore"
      errorMessage={action.errorMessage}
      buttons={<Button label="Choose backup" icon="folder-open-outline" onPress={onPick} />}
    >
      <BannerCard
        focus="sleep"
        title="Bring your journal back"
        text={`Choose a file ending in “.stillmere”, up to ${MAX_BACKUP_BYTE_COUNT / MEGABYTE} MB.`}
      />
      <InfoCard
        icon="eye-outline"
        title="Look first"
        text="You’ll see what the backup holds before anything changes."
      />
      <InfoCard
        icon="call-merge"
        title="Nothing is erased"
        text="The backup joins what’s on this phone. If an entry is in both, the newer edit stays."
      />
    </StepScreen>
  );
}
