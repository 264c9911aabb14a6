import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { Screen, ScreenScrollView } from '../../components/Screen';

export function StorageErrorScreen({ error, onRetry }) {
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState title="We couldn’t open your journal" error={error} onRetry={onRetry} />
        <AppText variant="caption" color="textMuted" align="center">
          Stillmere hasn’t changed anything you saved. Please don’t reinstall the app, as that would
          erase it.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
