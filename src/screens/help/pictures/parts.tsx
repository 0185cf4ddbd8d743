import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {usePalette} from '../../../theme/appearance';

/** Every drawing is made on this grid. */
export const GRID = {width: 300, height: 160};

type Ink = 'body' | 'muted' | 'link' | 'good' | 'warning' | 'bad';
interface Point {
  x: number;
  y: number;
}

export function Label({
  x,
  y,
  ink = 'body',
  from,
  children,
}: Point & {ink?: Ink; from?: boolean; children: string}) {
  return (
    <Text
      x={x}
      y={y}
      fill={usePalette()[ink]}
      stroke="none"
      fontSize={13}
      fontWeight="600"
      fontFamily="sans-serif"
      textAnchor={from ? 'start' : 'middle'}>
      {children}
    </Text>
  );
}

/** A casing or a button. What the reader should look for is `marked`. */
export function Box({
  w,
  h,
  r = 8,
  marked,
  ...corner
}: Point & {w: number; h: number; r?: number; marked?: boolean}) {
  const {selected, inset, link, muted} = usePalette();
  return (
    <Rect
      {...corner}
      width={w}
      height={h}
      rx={r}
      fill={marked ? selected : inset}
      stroke={marked ? link : muted}
    />
  );
}

export function Stroke({d, ink = 'muted', width = 2}: {d: string; ink?: Ink; width?: number}) {
  return <Path d={d} fill="none" stroke={usePalette()[ink]} strokeWidth={width} />;
}

export const Cord = ({d, ink = 'link'}: {d: string; ink?: Ink}) => (
  <Stroke d={d} ink={ink} width={5} />
);

/** Each state has a shape of its own, so that colour is not the only sign. */
export function Light({x, y, state = 'steady'}: Point & {state?: 'steady' | 'blinking' | 'dark'}) {
  const {good, warning, muted, surface} = usePalette();
  const color = {steady: good, blinking: warning, dark: muted}[state];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={5} fill={state === 'dark' ? surface : color} stroke={color} />
      {state === 'blinking' && (
        <Stroke ink="warning" d="M-13 0h3M10 0h3M0-13v3M0 10v3M-9-9l2 2M7 7l2 2M-9 9l2-2M7-7l2-2" />
      )}
    </G>
  );
}

const ring = (r: number) => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const PORTS = {
  coax: ring(12) + ring(7) + ring(1),
  power: ring(8) + ring(1.5),
  ethernet: 'M-13-10h26v15h-7v5h-12v-5h-7zM-7-10v4M-2-10v4M2-10v4M7-10v4',
  phone: 'M-9-8h18v12h-5v4h-8v-4h-5zM-2-8v4M2-8v4',
  hdmi: 'M-16-6h32v7l-5 5h-22l-5-5zM-9-1h18',
  pinhole: ring(3),
};

/** A socket, with its printed name above it. */
export function Port({
  x,
  y,
  kind,
  name,
  ink = 'body',
}: Point & {kind: keyof typeof PORTS; name?: string; ink?: Ink}) {
  const palette = usePalette();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={PORTS[kind]} fill={palette.surface} stroke={palette[ink]} />
      {name ? (
        <Label x={0} y={-19} ink={ink}>
          {name}
        </Label>
      ) : null}
    </G>
  );
}

/** A router that stands on the given point. */
export function Router({x, y}: Point) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke d="M-20-18l-4-20M20-18l4-20" width={3} />
      <Box x={-30} y={-18} w={60} h={18} r={5} />
      <Stroke ink="good" width={4} d="M-18-9h1M-8-9h1M2-9h1" />
    </G>
  );
}
