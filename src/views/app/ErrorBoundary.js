import {Component} from 'react';

import BrandMessage from '../components/BrandMessage';
import Button from '../components/Button';

/** A class, because React has no hook for render errors. The store and detection keep running. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandMessage
        title="Something went wrong"
        message="That screen couldn’t be shown. Your moments are safe."
      >
        <Button
          title="Try again"
          variant="inverse"
          onPress={() => this.setState({hasError: false})}
        />
      </BrandMessage>
    );
  }
}

export default ErrorBoundary;
