import type {Article} from '#common/help';
import {useHome} from '../../api/home';
import {Button} from '../../components/basics/Button';
import {Heading} from '../../components/basics/Copy';
import {Card} from '../../components/cards/Card';
import {DataScreen} from '../../components/frame/DataScreen';
import {useScrollToTopOn} from '../../components/frame/FormScroll';
import {EmptyView} from '../../components/states/StateViews';
import type {RouteProps} from '../../navigation/routes';
import {OutageCallout} from '../outages/OutageCallout';
import {useGuidePlace, useLibrary} from './api';
import {ArticleBody} from './ArticleBody';
import {describeLength} from './ArticleList';
import {HelpfulCard} from './HelpfulCard';
import {Stepper} from './Stepper';
import {splitGuide} from './steps';

function Guide({article}: {article: Article}) {
  const guide = splitGuide(article.bodyHtml);
  const [step, setStep] = useGuidePlace(article.id);
  useScrollToTopOn(step);
  const hasSteps = guide.steps.length > 0;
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
      {hasSteps && step !== null ? (
        <Stepper {...guide} step={step} onStep={setStep} />
      ) : (
        <>
          {hasSteps && (
            <Button
              icon="format-list-numbered"
              label="Go one step at a time"
              onPress={() => setStep(0)}
            />
          )}
          <Card>
            <ArticleBody html={article.bodyHtml} />
          </Card>
        </>
      )}
      <HelpfulCard articleId={article.id} />
    </>
  );
}

export function GuideScreen({route, navigation}: RouteProps<'Guide'>) {
  const library = useLibrary();
  const article = library.data?.find(each => each.id === route.params.articleId);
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
          <Guide article={article} />
        ) : (
          <EmptyView
            icon="book-remove-outline"
            title="This guide has been withdrawn"
            message="Search for another."
            action={toHelp}
          />
        )
      }
    </DataScreen>
  );
}
