import {Copy} from '../../components/basics/Copy';
import {Icon} from '../../components/basics/Icon';
import {Column, Line} from '../../components/basics/Layout';
import {usePalette} from '../../theme/appearance';

const MARKS = {
  finished: {icon: 'check-circle', ink: 'good'},
  'under way': {icon: 'progress-clock', ink: 'link'},
  waiting: {icon: 'circle-outline', ink: 'muted'},
  fine: {icon: 'check-circle', ink: 'good'},
  doubtful: {icon: 'alert', ink: 'warning'},
  'at fault': {icon: 'alert-circle', ink: 'bad'},
  unknown: {icon: 'help-circle-outline', ink: 'muted'},
} as const;

export function Step({
  title,
  detail,
  state,
}: {
  title: string;
  detail: string;
  state: keyof typeof MARKS;
}) {
  const {icon, ink} = MARKS[state];
  return (
    <Line accessible role="group" aria-label={`${title}, ${state}. ${detail}`}>
      <Icon name={icon} color={usePalette()[ink]} />
      <Column grow gap="none">
        <Copy kind="strong">{title}</Copy>
        <Copy kind="small">{detail}</Copy>
      </Column>
    </Line>
  );
}
