import {useState} from 'react';
import {DAY} from '#common/dates';
import {asksQuestions, type Guide} from '#common/guideSteps';
import type {Article} from '#common/help';
import {useKept} from './api';
import {type Walk, walkFrom} from './walk';

const PLACES = 'guidePlaces';

/** Release 0.1.0 kept only the step's position, in guides that ran in a straight line. */
type KeptPlace = (Walk & {updatedAt: string; keptAt: number}) | number | null;

/** A place is no use once the guide has been rewritten, or the trouble is another day's. */
function resume(place: KeptPlace | undefined, article: Article, guide: Guide): Walk | null {
  if (typeof place === 'number') {
    const done = Array.from({length: place}, (_, step) => ({step}));
    return place < guide.steps.length && !asksQuestions(guide) ? {done, at: place} : null;
  }
  return place?.updatedAt === article.updatedAt && Date.now() - place.keptAt < DAY ? place : null;
}

/** The reader's way through a guide: null while reading it whole, undefined until it is known. */
export function useWalk(article: Article, guide: Guide) {
  const [places, keepPlaces] = useKept<Record<string, KeptPlace>>(PLACES);
  const [moved, setMoved] = useState<Walk>();
  const opening = asksQuestions(guide) ? walkFrom(0) : null;
  const keep = (place: KeptPlace) => keepPlaces({...places, [article.id]: place});
  return {
    walk:
      places === undefined
        ? undefined
        : (moved ?? resume(places?.[article.id], article, guide) ?? opening),
    /** A finished walk stays on this screen, and the guide next opens from the top. */
    move(walk: Walk, isFinished = typeof walk.at !== 'number') {
      setMoved(walk);
      keep(isFinished ? null : {...walk, updatedAt: article.updatedAt, keptAt: Date.now()});
    },
  };
}
