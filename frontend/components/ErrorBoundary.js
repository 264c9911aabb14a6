import { Component } from 'react';
import { ErrorState } from './ErrorState';
import { Screen, ScreenScrollView } from './Screen';

/** Replaces a screen that failed to render. Retrying mounts the children again. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView>
          <ErrorState
            title="Something went wrong"
            error={error}
            onRetry={() => this.setState({ error: null })}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
