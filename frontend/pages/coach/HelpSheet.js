import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { HelplineList } from './HelplineList';

export function HelpSheet({ onClose }) {
  return (
    <Sheet title="Talk to someone now" onClose={onClose}>
      <AppText color="textMuted" align="center">
        If you or someone else may be in danger, call your local emergency services. A helpline will
        listen, whatever you’re facing.
      </AppText>
      <HelplineList />
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
