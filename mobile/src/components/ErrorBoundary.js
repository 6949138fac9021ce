import { Component } from 'react';
import CrashNotice from './CrashNotice.js';

export default class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.crashed ? <CrashNotice onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
