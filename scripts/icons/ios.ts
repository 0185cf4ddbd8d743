import {palettes} from '../../src/theme/tokens';
import {type IconFiles, markSvg} from './mark';

/** LaunchScreen.storyboard shows the mark at its own size. */
const LAUNCH_POINTS = 120;
const DARK = [{appearance: 'luminosity', value: 'dark'}];

const contents = (entries: object) =>
  `${JSON.stringify({...entries, info: {author: 'xcode', version: 1}}, null, 2)}\n`;

function color(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(start => `0x${hex.slice(start, start + 2)}`);
  const components = {red, green, blue, alpha: '1.000'};
  return {idiom: 'universal', color: {'color-space': 'srgb', components}};
}

// Xcode makes every smaller size, for iPhone and iPad, from this one.
const appIcon = {idiom: 'universal', platform: 'ios', size: '1024x1024'};

export const iosFiles: IconFiles = {
  'AppIcon.appiconset/icon.png': {svg: markSvg(0.72, 'square'), pixels: 1024},
  // The system puts its own dark backdrop behind this one.
  'AppIcon.appiconset/icon-dark.png': {svg: markSvg(0.72), pixels: 1024},
  'AppIcon.appiconset/Contents.json': contents({
    images: [
      {...appIcon, filename: 'icon.png'},
      {...appIcon, filename: 'icon-dark.png', appearances: DARK},
    ],
  }),
  'LaunchMark.imageset/mark@2x.png': {svg: markSvg(1), pixels: 2 * LAUNCH_POINTS},
  'LaunchMark.imageset/mark@3x.png': {svg: markSvg(1), pixels: 3 * LAUNCH_POINTS},
  'LaunchMark.imageset/Contents.json': contents({
    images: ['2x', '3x'].map(scale => ({idiom: 'universal', scale, filename: `mark@${scale}.png`})),
  }),
  'LaunchBackground.colorset/Contents.json': contents({
    colors: [color(palettes.light.bar), {...color(palettes.dark.bar), appearances: DARK}],
  }),
};
