import { describeError } from '../domain/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ title = 'We couldn’t load this', error, onRetry }) {
  return (
    <EmptyState title={title} message={describeError(error)} focus="sleep">
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
