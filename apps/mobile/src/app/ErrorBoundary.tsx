import { Component, type ReactNode } from 'react';
import { CoverArtwork } from '../components/Cover';
import type { Ports } from '../ports/Ports';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';

/** Reports a rendering error, and offers to mount the screens again. The session and the outbox are kept. */
export class ErrorBoundary extends Component<{ ports: Ports; children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.ports.errorReporter.report(error);
    this.props.ports.splashScreen.hide();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Column flex={1} justify="center">
          <EmptyState
            artwork={<CoverArtwork styleId="breaking" />}
            title="We lost our footing"
            message="Something went wrong in the app. Your bookings and messages are safe."
            action={{ label: 'Back to the start', onPress: () => this.setState({ hasError: false }) }}
          />
        </Column>
      </Screen>
    );
  }
}
