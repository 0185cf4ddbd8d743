import {StyleSheet} from 'react-native';
import {space} from '../../theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  waves: {position: 'absolute', top: 0, left: 0},
  back: {alignSelf: 'flex-start', minHeight: 44, margin: space.sm},
  content: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: space.xxl,
    paddingBottom: space.xxl,
  },
  brand: {alignItems: 'center', marginBottom: space.lg},
  roomyBrand: {marginTop: 48},
});
