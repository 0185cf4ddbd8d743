export const GRADES = ['poor', 'marginal', 'good'] as const;
export type Grade = (typeof GRADES)[number];

type Span = [lowest: number, highest: number];

interface Band {
  name: string;
  unit: string;
  good: Span;
  /** Outside this it is poor. Between the two it is marginal. */
  usable: Span;
  /** Outside this it is an unused channel's zero or a firmware's mistake, and is left out. */
  possible: Span;
}

/** The trade's rules of thumb for a cable line. */
export const BANDS = {
  downstreamPower: {
    name: 'Downstream power',
    unit: 'dBmV',
    good: [-10, 10],
    usable: [-15, 15],
    possible: [-50, 50],
  },
  signalToNoise: {
    name: 'Signal to noise',
    unit: 'dB',
    good: [33, Infinity],
    usable: [30, Infinity],
    possible: [1, 65],
  },
  upstreamPower: {
    name: 'Upstream power',
    unit: 'dBmV',
    good: [35, 50],
    usable: [0, 54],
    possible: [1, 70],
  },
  uncorrectables: {
    name: 'Lost data blocks',
    unit: 'a minute',
    good: [0, 120],
    usable: [0, 1200],
    possible: [0, Infinity],
  },
  timeouts: {
    name: 'Timeouts',
    unit: 'new',
    good: [0, 0],
    usable: [0, 2],
    possible: [0, Infinity],
  },
} satisfies Record<string, Band>;

export type Measure = keyof typeof BANDS;
export const MEASURES = Object.keys(BANDS) as Measure[];
