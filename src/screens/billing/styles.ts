import {StyleSheet} from 'react-native';
import {space} from '../../theme/tokens';

export const styles = StyleSheet.create({
  balance: {flexGrow: 1000, flexShrink: 1},
  payButton: {flexGrow: 1, minWidth: 112},
  group: {marginTop: space.sm},
  figures: {maxWidth: '100%', alignItems: 'flex-start'},
  figuresAtEnd: {alignItems: 'flex-end'},
  entry: {paddingVertical: space.md},
  entryList: {paddingVertical: space.xs},
});
