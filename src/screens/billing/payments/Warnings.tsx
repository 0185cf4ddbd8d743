import {Callout} from '../../../components/cards/Callout';

/** One callout, so that the figures under it stay in view and a screen reader says all of it. */
export function Warnings({sentences}: {sentences: unknown[]}) {
  const [title, ...more] = sentences.filter(sentence => typeof sentence === 'string');
  const message = more.map(each => each.replace(/\.?$/, '.')).join(' ');
  return title ? <Callout tone="warning" title={title} message={message} announce /> : null;
}
