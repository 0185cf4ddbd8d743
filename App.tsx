import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {linkAt} from '#common/screenPaths';
import {resumeSession} from './src/api/session';
import {CrashBoundary} from './src/components/states/CrashBoundary';
import {watchConnection} from './src/device/connection';
import {startCrashReports} from './src/device/crashReports';
import {watchLinks} from './src/device/openedPath';
import {awaitLink} from './src/navigation/awaitedLink';
import {Domains} from './src/navigation/domain';
import {domains} from './src/shell/domains';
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
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <AppearanceProvider>
          <TextSizeProvider>
            <CrashBoundary>
              <Domains value={domains}>
                <Root />
              </Domains>
            </CrashBoundary>
          </TextSizeProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
