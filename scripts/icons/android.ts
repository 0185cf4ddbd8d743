import {type Palette, palettes} from '../../src/theme/tokens';
import {backdrop, canvasFor, type IconFiles, mark, markSvg} from './mark';

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const LAUNCHER_PIXELS = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

const xml = (body: string) => `<!-- Made by scripts/icons. -->\n${body}\n`;

function vector(dp: number, share: number): string {
  const {side, margin} = canvasFor(share);
  return xml(`<vector ${NAMESPACE}
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${mark.lines}"
            android:strokeColor="${mark.color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${mark.lineWidth}" />
        <path android:pathData="${mark.dot}" android:fillColor="${mark.color}" />
    </group>
</vector>`);
}

const colors = ({bar, background}: Palette) =>
  xml(`<resources>
    <color name="launch_background">${bar}</color>
    <color name="window_background">${background}</color>
</resources>`);

const adaptiveIcon = xml(`<adaptive-icon ${NAMESPACE}>
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>`);

// Android 7 has no adaptive icons.
const bitmaps = Object.entries(LAUNCHER_PIXELS).flatMap(([density, pixels]) => [
  [`mipmap-${density}/ic_launcher.png`, {svg: markSvg(0.74, 'rounded'), pixels}] as const,
  [`mipmap-${density}/ic_launcher_round.png`, {svg: markSvg(0.68, 'circle'), pixels}] as const,
]);

// Launchers and the splash screen may crop a drawable to a circle two thirds as wide.
export const androidFiles: IconFiles = {
  ...Object.fromEntries(bitmaps),
  'mipmap-anydpi-v26/ic_launcher.xml': adaptiveIcon,
  'mipmap-anydpi-v26/ic_launcher_round.xml': adaptiveIcon,
  'drawable/ic_launcher_foreground.xml': vector(108, 0.46),
  'drawable/ic_launcher_background.xml': xml(`<shape ${NAMESPACE}>
    <gradient android:angle="315" android:startColor="${backdrop.from}" android:endColor="${backdrop.to}" />
</shape>`),
  'drawable/launch_mark.xml': vector(288, 0.42),
  'drawable/ic_notice.xml': vector(24, 1),
  'values/colors.xml': colors(palettes.light),
  'values-night/colors.xml': colors(palettes.dark),
};
