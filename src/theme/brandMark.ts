/** A house with a signal inside, as SVG paths. Welcome, the icons and the launch screens draw it. */
export const brandMark = {
  grid: 64,
  lineWidth: 4,
  lines: 'M6 29L32 8l26 21M13 25v31h38V25M21 34a16 16 0 0 1 22 0M26 41a9 9 0 0 1 12 0',
  dot: 'M29.2 47.5a2.8 2.8 0 0 0 5.6 0a2.8 2.8 0 0 0 -5.6 0z',
};
