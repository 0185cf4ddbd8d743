import type {CycleSummary} from '#common/usage';
import {PillBar} from '../../components/basics/PillBar';

export const LEVELS = {
  normal: {fill: 'general', ink: 'heading', words: 'Within your allowance'},
  amber: {fill: 'amber', ink: 'warning', words: 'Most of your allowance used'},
  red: {fill: 'destroy', ink: 'bad', words: 'At or near your allowance'},
} as const;

export function UsageBar({percent, level}: {percent: number; level: CycleSummary['level']}) {
  return (
    <PillBar
      percent={percent}
      fill={LEVELS[level].fill}
      label={`${percent}% used. ${LEVELS[level].words}`}
    />
  );
}
