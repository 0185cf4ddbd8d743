import Svg, {G, Path} from 'react-native-svg';
import {brandMark} from '../../theme/brandMark';
import {styles} from './styles';

export function BrandMark({color}: {color: string}) {
  const {grid, lineWidth, lines, dot} = brandMark;
  return (
    <Svg width={80} height={80} viewBox={`0 0 ${grid} ${grid}`} aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path d={lines} fill="none" stroke={color} strokeWidth={lineWidth} />
        <Path d={dot} fill={color} />
      </G>
    </Svg>
  );
}

export function Waves({color}: {color: string}) {
  return (
    <Svg
      width="100%"
      height={280}
      viewBox="0 0 390 280"
      preserveAspectRatio="none"
      style={styles.waves}
      aria-hidden>
      <G fill="none" stroke={color} strokeOpacity={0.16} strokeWidth={1.5}>
        <Path d="M0 84C90 30 170 150 260 134S360 100 390 78" />
        <Path d="M0 142c90-36 170 30 260 16s100-22 130-30" />
        <Path d="M0 198c110-34 240 0 390-26" />
        <Path d="M0 254c130-20 250-84 390-30" />
      </G>
    </Svg>
  );
}
