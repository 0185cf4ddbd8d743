import {useState} from 'react';
import {type Service, serviceSchema} from '#common/accounts';
import {asksQuestions, splitGuide} from '#common/guideSteps';
import type {Article} from '#common/help';
import {countOf} from '#common/words';
import {Button} from '../../components/basics/Button';
import {OptionRow} from '../../components/cards/OptionRow';
import {useNav} from '../../navigation/routes';

const LOOKS = {
  internet: {icon: 'wifi', fill: 'brand'},
  tv: {icon: 'television', fill: 'violet'},
  phone: {icon: 'phone', fill: 'confirm'},
  every: {icon: 'book-open-variant', fill: 'slate'},
} as const;
const CHARACTERS_A_MINUTE = 1200;
const MORE_AT_ONCE = 30;

export const isUnder = (article: Article, service: Service | null) =>
  !service || article.service === service || article.alsoIn.includes(service);

export function describeLength({bodyHtml}: Article): string {
  const guide = splitGuide(bodyHtml);
  if (asksQuestions(guide)) {
    return 'A few questions';
  }
  return guide.steps.length > 0
    ? countOf(guide.steps.length, 'step')
    : `${Math.ceil(bodyHtml.length / CHARACTERS_A_MINUTE)} minute read`;
}

export function ArticleRow({
  article,
  service,
  snippet,
}: {
  article: Article;
  service?: Service;
  snippet?: string;
}) {
  const navigation = useNav();
  const isForEveryService = serviceSchema.options.every(each => isUnder(article, each));
  return (
    <OptionRow
      {...LOOKS[isForEveryService ? 'every' : (service ?? article.service)]}
      label={article.title}
      detail={snippet || describeLength(article)}
      onPress={() => navigation.navigate('Guide', {articleId: article.id})}
    />
  );
}

export function ArticleList({
  articles,
  service,
  atFirst,
}: {
  articles: Article[];
  service: Service;
  atFirst: number;
}) {
  const [more, setMore] = useState(0);
  const shown = articles.slice(0, atFirst + more);
  return (
    <>
      {shown.map(article => (
        <ArticleRow key={article.id} article={article} service={service} />
      ))}
      {shown.length < articles.length && (
        <Button
          look="link"
          label={`More (${articles.length - shown.length})`}
          onPress={() => setMore(more + MORE_AT_ONCE)}
        />
      )}
    </>
  );
}
