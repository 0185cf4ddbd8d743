import {useMemo} from 'react';
import {type Service, SERVICE_NAMES} from '#common/accounts';
import type {Article} from '#common/help';
import {countOf} from '#common/words';
import {useHome} from '../../api/home';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Callout} from '../../components/cards/Callout';
import {OptionRow} from '../../components/cards/OptionRow';
import {EmptyView} from '../../components/states/StateViews';
import {useNav} from '../../navigation/routes';
import {ArticleRow, isUnder} from './ArticleList';
import type {HelpSearch} from './search';

interface SearchResultsProps {
  articles: Article[];
  search: HelpSearch;
  query: string;
  service: Service | null;
}

export function SearchResults({articles, search, query, service}: SearchResultsProps) {
  const navigation = useNav();
  const offersAutopay = Boolean(useHome().data?.autopay);
  const byId = useMemo(() => new Map(articles.map(each => [each.id, each])), [articles]);
  const matches = useMemo(
    () =>
      search.find(query).flatMap(({id, snippet}) => {
        const article = byId.get(id);
        return article ? {article, snippet} : [];
      }),
    [search, query, byId],
  );
  // Filtered after ranking, so that a poor match does not rise for want of the right one.
  const listed = matches.filter(({article}) => isUnder(article, service));
  const elsewhere = matches[0] !== listed[0] && matches[0]?.article;
  const pointer = elsewhere && `The best answer is under ${SERVICE_NAMES[elsewhere.service]}`;
  const jobs = search.findJobs(query).filter(job => job.screen !== 'Autopay' || offersAutopay);
  const count = jobs.length + listed.length;
  useAnnouncement(pointer || `${countOf(count, 'result')} found`);

  return (
    <>
      {jobs.map(({title, screen}) => (
        <OptionRow
          key={title}
          label={title}
          detail="Do it in this app"
          icon="gesture-tap"
          fill="sky"
          onPress={() => navigation.navigate(screen)}
        />
      ))}
      {elsewhere && pointer ? (
        <Callout
          tone="info"
          title={pointer}
          message={elsewhere.title}
          onPress={() => navigation.navigate('Guide', {articleId: elsewhere.id})}
        />
      ) : (
        count === 0 && (
          <EmptyView
            icon="magnify"
            title="Nothing fits that"
            message="Try other words, or ask us."
          />
        )
      )}
      {listed.map(match => (
        <ArticleRow key={match.article.id} {...match} />
      ))}
    </>
  );
}
