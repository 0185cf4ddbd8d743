import type {OutsidePageProps} from './OutsidePage';

/** Most sites refuse to be framed, so a browser opens them in a tab of their own. */
export function OutsidePage({url, renderElsewhere}: OutsidePageProps) {
  const open = () => window.open(url, '_blank', 'noopener,noreferrer');
  return renderElsewhere(open);
}
