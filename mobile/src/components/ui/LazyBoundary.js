import { Component, Suspense } from 'react';

/** Renders `fallback` while its lazy children load, and if they fail to load or render. */
export class LazyBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.hasFailed ? fallback : <Suspense fallback={fallback}>{children}</Suspense>;
  }
}
