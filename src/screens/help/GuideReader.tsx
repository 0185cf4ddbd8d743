import {useMemo, useState} from 'react';
import {splitGuide} from '#common/guideSteps';
import type {Article, ArticleLink} from '#common/help';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/cards/Card';
import {useScrollToTopOn} from '../../components/frame/FormScroll';
import {ArticleBody} from './ArticleBody';
import {HelpfulCard} from './HelpfulCard';
import {Stepper} from './Stepper';
import {useOpenLink} from './useOpenLink';
import {useWalk} from './useWalk';
import {goOn, stopFor, summarize, type Walk, walkFrom} from './walk';

/** An article, whole or one step at a time. `context` is what was found before it was opened. */
export function GuideReader({article, context}: {article: Article; context?: string}) {
  const guide = useMemo(() => splitGuide(article.bodyHtml), [article]);
  const {walk, move} = useWalk(article, guide);
  const [readsWhole, setReadsWhole] = useState(false);
  const openLink = useOpenLink();
  const shown = readsWhole ? null : walk;
  useScrollToTopOn(shown?.at);
  if (walk === undefined) {
    return null;
  }
  const hasSteps = guide.steps.length > 0;
  const summaryOf = (way: Walk | null) => summarize(article.title, guide, way, context);

  function show(next: Walk) {
    setReadsWhole(false);
    move(next);
  }

  const follow = (link: ArticleLink, answer?: string) => {
    // With nothing tried, Contact is a screen like any other.
    const stop = hasSteps || context ? stopFor(guide, link) : undefined;
    if (stop !== undefined) {
      show(shown ? goOn(shown, stop, answer) : {done: walk?.done ?? [], at: stop});
    } else if (shown && answer && link.kind === 'guide') {
      move(shown, true);
      openLink(link, summaryOf(goOn(shown, 'stuck', answer)));
    } else {
      openLink(link, walk?.done.length ? summaryOf(walk) : context);
    }
  };

  return (
    <>
      {shown ? (
        <>
          <Stepper
            guide={guide}
            walk={shown}
            summary={summaryOf(shown)}
            onMove={show}
            onLink={follow}
          />
          <Button look="link" label="Show the whole guide" onPress={() => setReadsWhole(true)} />
        </>
      ) : (
        <>
          {hasSteps && (
            <Button
              icon="format-list-numbered"
              label="Go one step at a time"
              onPress={() => show(typeof walk?.at === 'number' ? walk : walkFrom(0))}
            />
          )}
          <Card>
            <ArticleBody html={article.bodyHtml} onLink={follow} />
          </Card>
        </>
      )}
      {typeof shown?.at !== 'number' && (
        <HelpfulCard
          articleId={article.id}
          context={summaryOf(walk)}
          offersAgent={shown?.at !== 'stuck'}
        />
      )}
    </>
  );
}
