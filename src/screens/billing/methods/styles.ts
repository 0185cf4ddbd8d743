import {StyleSheet} from 'react-native';

export const methodStyles = StyleSheet.create({
  check: {width: '100%', maxWidth: 400, aspectRatio: 310 / 132, alignSelf: 'center'},
});
