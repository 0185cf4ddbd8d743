import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  chart: {height: 190},
  month: {minWidth: 40},
  total: {minWidth: 72, textAlign: 'right'},
  cycle: {justifyContent: 'center'},
});
