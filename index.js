import 'react-native-get-random-values';
// Android delivers a reminder with no screen mounted, so its handler must be registered here.
import './src/device/notices';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {wakeUps} from './src/device/wakeUps';

wakeUps.handleWith(async () => (await import('./src/screens/inbox/push/checkInbox')).checkInbox());

// Required late, so that an app woken in the background loads no screen.
AppRegistry.registerComponent(appName, () => require('./App').default);
