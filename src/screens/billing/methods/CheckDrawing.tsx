import {View} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {usePalette} from '../../../theme/appearance';
import {methodStyles} from './styles';

const DESCRIPTION =
  'Along the bottom of a check, the 9-digit routing number is on the left, and the account number comes next. The short check number is not needed.';

const PRINTED = [
  {name: 'Routing number', digits: '123456789', x: 16, width: 104, ink: 'link'},
  {name: 'Account number', digits: '0001234567', x: 130, width: 114, ink: 'warning'},
] as const;

/** Where the two numbers are on a personal check. */
export function CheckDrawing() {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={DESCRIPTION} style={methodStyles.check}>
      <Svg width="100%" height="100%" viewBox="0 0 310 132" aria-hidden>
        <Rect
          x={1}
          y={1}
          width={308}
          height={102}
          rx={8}
          fill={palette.background}
          stroke={palette.inputBorder}
        />
        <Path
          d="M16 17h72M16 26h48M226 22h68M16 50h208M236 36h58v16h-58z"
          fill="none"
          stroke={palette.track}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G fontFamily="sans-serif" fontSize={14} textAnchor="middle">
          {PRINTED.map(({name, digits, x, width, ink}) => (
            <G key={name}>
              <G fill="none" stroke={palette[ink]} strokeWidth={2}>
                <Rect x={x} y={68} width={width} height={26} rx={6} />
                <Path d={`M${x + width / 2} 94v19`} />
              </G>
              <Text x={x + width / 2} y={86} fill={palette.heading}>
                {digits}
              </Text>
              <Text x={x + width / 2} y={127} fill={palette[ink]} fontSize={12}>
                {name}
              </Text>
            </G>
          ))}
          <Text x={276} y={86} fill={palette.muted}>
            1001
          </Text>
        </G>
      </Svg>
    </View>
  );
}
