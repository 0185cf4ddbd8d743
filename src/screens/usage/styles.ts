import {StyleSheet} from 'react-native';
import {space} from '../../theme/tokens';

export const styles = StyleSheet.create({
  chart: {height: 190},
  cycle: {gap: space.xs, paddingVertical: space.sm},
});
