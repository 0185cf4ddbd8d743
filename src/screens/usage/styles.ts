import {StyleSheet} from 'react-native';
import {space} from '../../theme/tokens';

export const styles = StyleSheet.create({
  chart: {height: 190},
  key: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg},
  cycle: {gap: space.xs, paddingVertical: space.sm},
});
