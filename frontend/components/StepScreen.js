import { ErrorText } from './ErrorText';
import { Screen, ScreenScrollView } from './Screen';
import { StackHeader } from './StackHeader';

/** One step of a task: scrolling content above its buttons and the error of their last action. */
export function StepScreen({ title, subtitle, errorMessage, buttons, children }) {
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      {buttons}
    </>
  );
  return (
    <Screen footer={footer}>
      <StackHeader title={title} subtitle={subtitle} />
      <ScreenScrollView tabIndex={0}>{children}</ScreenScrollView>
    </Screen>
  );
}
