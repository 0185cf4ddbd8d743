import 'react-native-get-random-values';
// Android delivers a reminder with no screen mounted, so its handler must be registered here.
import './src/device/notices';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';

AppRegistry.registerComponent(appName, () => App);
