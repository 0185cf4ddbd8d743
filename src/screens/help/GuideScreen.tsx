import {splitGuide} from '#common/guideSteps';
import type {Article} from '#common/help';
import {useHome} from '../../api/home';
import {Heading} from '../../components/basics/Copy';
import {DataScreen} from '../../components/frame/DataScreen';
import {EmptyView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {OutageCallout} from '../outages/OutageCallout';
import {useLibrary} from './api';
import {describeLength} from './ArticleList';
import {GuideReader} from './GuideReader';
import {StillStuck} from './StillStuck';

function Guide({article, context}: {article: Article; context?: string}) {
  const hasSteps = splitGuide(article.bodyHtml).steps.length > 0;
  const outages = useHome().data?.outages.filter(
    outage => hasSteps && outage.service === article.service,
  );
  return (
    <>
      {outages?.map(outage => (
        <OutageCallout
          key={outage.id}
          outage={outage}
          advice="These steps may not help until it is repaired."
        />
      ))}
      <Heading kind="figure">{article.title}</Heading>
      <GuideReader key={article.id + article.updatedAt} article={article} context={context} />
    </>
  );
}

export function GuideScreen({route, navigation}: RouteProps<'Guide'>) {
  const library = useLibrary();
  const {articleId, context} = route.params;
  const article = library.data?.find(each => each.id === articleId);
  const toHelp = {
    label: 'All guides',
    icon: 'book-open-variant',
    onPress: () => navigation.navigate('Help', undefined, {pop: true}),
  } as const;
  return (
    <DataScreen
      query={library}
      what="this guide"
      title="Guide"
      subtitle={article && describeLength(article)}
      actions={[toHelp]}>
      {() =>
        article ? (
          <Guide article={article} context={context} />
        ) : (
          <>
            <EmptyView
              icon="book-remove-outline"
              title="This guide has been withdrawn"
              message="Search for another, or ask us."
              action={toHelp}
            />
            <StillStuck context={context} />
          </>
        )
      }
    </DataScreen>
  );
}
