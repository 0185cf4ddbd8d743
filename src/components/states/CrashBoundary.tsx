import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import {reportError} from '../../device/crashReports';
import {ErrorView} from './StateViews';
import {useStateStyles} from './styles';

function CrashView({onRetry}: {onRetry(): void}) {
  return (
    <View style={useStateStyles().crash}>
      <ErrorView error={null} onRetry={onRetry} />
    </View>
  );
}

export class CrashBoundary extends Component<{children: ReactNode}, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error: unknown) {
    reportError(error);
  }

  render() {
    return this.state.crashed ? (
      <CrashView onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
