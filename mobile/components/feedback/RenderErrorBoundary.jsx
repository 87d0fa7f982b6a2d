import { Component } from 'react';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';

/** Replaces a tree that threw while rendering with a message and Try again, instead of a crash. */
export class RenderErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    const loader = { isLoaded: !error, error, retryLoad: () => this.setState({ error: null }) };
    return <LoadingBoundary loader={loader}>{this.props.children}</LoadingBoundary>;
  }
}
