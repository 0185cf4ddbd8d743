import type {CycleSummary} from '../../../common/usage';
import {PillBar} from '../../components/basics/PillBar';

export const LEVELS = {
  normal: {fill: 'general', ink: 'heading', words: 'within your allowance'},
  amber: {fill: 'amber', ink: 'warning', words: 'getting close to your allowance'},
  red: {fill: 'destroy', ink: 'bad', words: 'at or near your allowance'},
} as const;

export function UsageBar({percent, level}: {percent: number; level: CycleSummary['level']}) {
  return (
    <PillBar
      percent={percent}
      fill={LEVELS[level].fill}
      label={`${percent}% used, ${LEVELS[level].words}`}
    />
  );
}
