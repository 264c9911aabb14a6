import { useEffect } from 'react';
import { useAction } from '../../components/hooks/useAction';
import { ProgressScreen } from '../../components/ProgressScreen';
import { useDaylioStore } from '../../stores/daylioStore';
import { MappingStep } from './MappingStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

export function DaylioImportScreen() {
  const { step, progress, pickExport, importEntries, resetImport } = useDaylioStore(
    (state) => state,
  );
  const action = useAction((task) => task());
  useEffect(() => resetImport, [resetImport]);

  if (progress !== null) {
    const title = step === 'preview' ? 'Importing your entries' : 'Reading your export';
    return <ProgressScreen title={title} progress={progress} />;
  }

  switch (step) {
    case 'map':
      return <MappingStep />;
    case 'preview':
      return (
        <PreviewStep
          errorMessage={action.errorMessage}
          onImport={() => action.run(importEntries)}
        />
      );
    case 'done':
      return <ResultStep />;
    default:
      return <PickStep errorMessage={action.errorMessage} onPick={() => action.run(pickExport)} />;
  }
}
