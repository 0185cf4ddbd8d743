import {Fragment, useDeferredValue, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {type Service, SERVICE_NAMES} from '#common/accounts';
import {splitGuide} from '#common/guideSteps';
import type {Article} from '#common/help';
import {Copy, Heading} from '../../components/basics/Copy';
import {Field} from '../../components/forms/Field';
import {Pills} from '../../components/forms/Pills';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView, LoadingView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {useLibrary} from './api';
import {ArticleList, isUnder} from './ArticleList';
import {SearchResults} from './SearchResults';
import {StillStuck} from './StillStuck';
import {useSearch} from './useSearch';

const GROUPS: Service[] = ['internet', 'tv', 'phone'];
const FILTERS: [Service | null, string][] = [
  [null, 'All'],
  ...GROUPS.map((service): [Service, string] => [service, SERVICE_NAMES[service]]),
];
const MAX_QUERY_LENGTH = 500;

/** A service's own troubleshooting guides first, then its other articles, then shared ones. */
const rankOf = ({alsoIn, bodyHtml}: Article) =>
  alsoIn.length > 0 ? 2 : Number(splitGuide(bodyHtml).steps.length === 0);

function Groups({articles, service}: {articles: Article[]; service: Service | null}) {
  const ordered = useMemo(
    () =>
      articles
        .map(article => ({article, rank: rankOf(article)}))
        .sort((a, b) => a.rank - b.rank)
        .map(({article}) => article),
    [articles],
  );
  if (articles.length === 0) {
    return (
      <EmptyView
        icon="book-open-variant"
        title="No guides yet"
        message="We can still help you directly."
      />
    );
  }
  return (service ? [service] : GROUPS).map(group => (
    <Fragment key={group}>
      <Heading>{SERVICE_NAMES[group]}</Heading>
      <ArticleList
        articles={ordered.filter(article => isUnder(article, group))}
        service={group}
        atFirst={service ? 30 : 5}
      />
    </Fragment>
  ));
}

function Browser({articles}: {articles: Article[]}) {
  const {control} = useForm({defaultValues: {query: ''}});
  const query = useDeferredValue(useWatch({control, name: 'query'}).trim());
  const [service, setService] = useState<Service | null>(null);
  const search = useSearch(articles);

  return (
    <>
      <Field
        control={control}
        name="query"
        label="Search"
        icon="magnify"
        placeholder="Like “slow wifi”"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
      />
      <Pills label="Service" options={FILTERS} value={service} onChange={setService} />
      {query === '' && <Groups articles={articles} service={service} />}
      {query !== '' &&
        (search ? (
          <SearchResults articles={articles} search={search} query={query} service={service} />
        ) : (
          <LoadingView what="the search" />
        ))}
      <Copy centered>Not finding it?</Copy>
      <StillStuck />
    </>
  );
}

export function HelpScreen({navigation}: RouteProps<'Help'>) {
  return (
    <DataScreen
      query={useLibrary()}
      what="the guides"
      title="Help"
      subtitle="Guides and answers"
      actions={[
        {
          label: 'Equipment',
          icon: 'router-wireless',
          onPress: () => navigation.navigate('Equipment', undefined, {pop: true}),
        },
      ]}>
      {articles => <Browser articles={articles} />}
    </DataScreen>
  );
}
