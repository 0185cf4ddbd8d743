import {ActivityIndicator} from 'react-native-paper';

export default ActivityIndicator;
