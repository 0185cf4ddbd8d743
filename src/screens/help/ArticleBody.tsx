import {useEffect, useMemo, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import RenderHtml, {
  defaultFallbackFonts,
  defaultHTMLElementModels,
  defaultSystemFonts,
  type HTMLContentModel,
  type HTMLElementModel,
} from 'react-native-render-html';
import {type ArticleLink, readLink} from '#common/help';
import {usePalette} from '../../theme/appearance';
import {useTextGrowth, useTextScale} from '../../theme/textSize';
import {CONTENT_WIDTH, space} from '../../theme/tokens';
import {Figure} from './pictures/Figure';
import {articleStyles} from './styles';
import {stackWideTables} from './tables';

const NONE: never[] = [];
const MARGINS = 4 * space.lg;
const NARROWEST_COLUMN = 120;

/** Left alone, every heading would be read as level 1. They belong under the guide's title. */
const HEADINGS = Object.fromEntries(
  (['h1', 'h2', 'h3', 'h4', 'h5', 'h6'] as const).map((tag, index) => {
    const model = defaultHTMLElementModels[tag] as HTMLElementModel<string, HTMLContentModel.block>;
    const view = {accessible: true, 'aria-level': index < 2 ? 3 : 4};
    return [tag, model.extend({reactNativeProps: {view}})];
  }),
);

const RENDERERS = {figure: Figure};

export function ArticleBody({html, onLink}: {html: string; onLink(link: ArticleLink): void}) {
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - MARGINS;
  const {growth} = useTextGrowth();
  const columns = Math.floor(width / (NARROWEST_COLUMN * useTextScale()));
  const styles = useMemo(() => articleStyles(palette, growth), [palette, growth]);
  const source = useMemo(() => ({html: stackWideTables(html, columns)}), [html, columns]);
  // The library redraws every element when its props change, so they must not follow `onLink`.
  const follow = useRef(onLink);
  useEffect(() => {
    follow.current = onLink;
  });
  const renderersProps = useMemo(() => {
    function onPress(_event: unknown, _resolved: string, {href = ''}: Record<string, string>) {
      const link = readLink(href);
      if (link) {
        follow.current(link);
      }
    }
    return {a: {onPress}};
  }, []);
  if (html.trim() === '') {
    return null;
  }

  // React 19 ignores this library's default props; without them bold and lists vanish on phones.
  return (
    <RenderHtml
      source={source}
      contentWidth={width}
      enableUserAgentStyles
      enableCSSInlineProcessing
      emSize={16}
      baseStyle={styles.base}
      systemFonts={defaultSystemFonts}
      fallbackFonts={defaultFallbackFonts}
      ignoredDomTags={NONE}
      ignoredStyles={NONE}
      customHTMLElementModels={HEADINGS}
      tagsStyles={styles.tags}
      renderers={RENDERERS}
      renderersProps={renderersProps}
    />
  );
}
