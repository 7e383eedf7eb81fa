import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { MessageScreen } from './layout/MessageScreen.jsx';

export function RecoveryScreen({ onReopen }) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={TriangleAlertIcon}
      tone="warning"
      title={t('session.crashTitle')}
      message={t('session.crashMessage')}
    >
      <Button label={t('session.reopen')} onPress={onReopen} />
    </MessageScreen>
  );
}

export class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onReopen={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
