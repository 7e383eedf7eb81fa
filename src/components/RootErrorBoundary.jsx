import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { i18n } from '../i18n/index.js';
import { Button } from './Button.jsx';
import { MessageScreen } from './layout/MessageScreen.jsx';

export class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessageScreen
        icon={TriangleAlertIcon}
        tone="warning"
        title={i18n.t('session.crashTitle')}
        message={i18n.t('session.crashMessage')}
      >
        <Button
          label={i18n.t('session.reopen')}
          onPress={() => this.setState({ hasError: false })}
        />
      </MessageScreen>
    );
  }
}
