import type {ArticleLink} from '#common/help';
import {useNav} from '../../navigation/routes';

/** Opens a link that leaves a guide. Another guide is told what has been tried so far. */
export function useOpenLink() {
  const navigation = useNav();
  return (link: ArticleLink, context?: string) => {
    if (link.kind === 'guide') {
      navigation.push('Guide', {articleId: link.articleId, context});
    } else if (link.kind === 'app') {
      navigation.navigate(link.screen);
    } else if (link.kind === 'web') {
      navigation.navigate('OutsideLink', {url: link.url});
    }
  };
}
