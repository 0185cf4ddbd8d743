import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import RenderHtml, {
  defaultFallbackFonts,
  defaultHTMLElementModels,
  defaultSystemFonts,
  type HTMLContentModel,
  type HTMLElementModel,
} from 'react-native-render-html';
import {readLink} from '#common/help';
import {useNav} from '../../navigation/routes';
import {usePalette} from '../../theme/appearance';
import {useTextGrowth, useTextScale} from '../../theme/textSize';
import {CONTENT_WIDTH, space} from '../../theme/tokens';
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

export function ArticleBody({html}: {html: string}) {
  const navigation = useNav();
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - MARGINS;
  const {growth} = useTextGrowth();
  const columns = Math.floor(width / (NARROWEST_COLUMN * useTextScale()));
  const styles = useMemo(() => articleStyles(palette, growth), [palette, growth]);
  const source = useMemo(() => ({html: stackWideTables(html, columns)}), [html, columns]);
  const renderersProps = useMemo(() => {
    function onPress(_event: unknown, _resolved: string, {href = ''}: Record<string, string>) {
      const link = readLink(href);
      if (link?.kind === 'guide') {
        navigation.push('Guide', {articleId: link.articleId});
      } else if (link?.kind === 'app') {
        navigation.navigate(link.screen);
      } else if (link) {
        navigation.navigate('OutsideLink', {url: link.url});
      }
    }
    return {a: {onPress}};
  }, [navigation]);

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
      renderersProps={renderersProps}
    />
  );
}
