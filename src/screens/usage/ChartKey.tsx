import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Copy} from '../../components/basics/Copy';
import {Line} from '../../components/basics/Layout';
import {styles} from './styles';

interface KeyedLine {
  label: string;
  color: string;
  strokeDasharray?: readonly number[];
}

export function ChartKey({lines}: {lines: readonly KeyedLine[]}) {
  return (
    <View style={styles.key} aria-hidden>
      {lines.map(({label, color, strokeDasharray}) => (
        <Line key={label} gap="xs">
          <Svg width={20} height={4}>
            <Path d="M0 2H20" stroke={color} strokeWidth={2} strokeDasharray={strokeDasharray} />
          </Svg>
          <Copy kind="small">{label}</Copy>
        </Line>
      ))}
    </View>
  );
}
