import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {linkAt} from '#common/screenPaths';
import {resumeSession} from './src/api/session';
import {CrashBoundary} from './src/components/states/CrashBoundary';
import {watchConnection} from './src/device/connection';
import {startCrashReports} from './src/device/crashReports';
import {watchLinks} from './src/device/openedPath';
import {awaitLink} from './src/navigation/awaitedLink';
import {Root} from './src/shell/Root';
import {AppearanceProvider} from './src/theme/appearance';
import {TextSizeProvider} from './src/theme/textSize';

startCrashReports();

export default function App() {
  useEffect(() => {
    resumeSession();
    return watchConnection();
  }, []);
  useEffect(() => watchLinks(path => awaitLink(linkAt(path))), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <AppearanceProvider>
        <TextSizeProvider>
          <CrashBoundary>
            <Root />
          </CrashBoundary>
        </TextSizeProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
