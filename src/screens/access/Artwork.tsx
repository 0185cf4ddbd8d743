import Svg, {Circle, G, Path} from 'react-native-svg';
import {styles} from './styles';

/** A house with a signal inside. */
export function BrandMark({color}: {color: string}) {
  return (
    <Svg width={80} height={80} viewBox="0 0 64 64" aria-hidden>
      <G fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M6 29 32 8l26 21M13 25v31h38V25" />
        <Path d="M21 34a16 16 0 0 1 22 0M26 41a9 9 0 0 1 12 0" />
      </G>
      <Circle cx={32} cy={47.5} r={2.8} fill={color} />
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
