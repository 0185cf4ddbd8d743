import {Button, ButtonRow} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {PillBar} from '../../components/basics/PillBar';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Card} from '../../components/cards/Card';
import {ArticleBody} from './ArticleBody';
import type {splitGuide} from './steps';
import {StillStuck} from './StillStuck';

interface StepperProps extends ReturnType<typeof splitGuide> {
  step: number;
  onStep(step: number | null): void;
}

export function Stepper({steps, closing, step, onStep}: StepperProps) {
  const html = steps[step];
  const place = html ? `Step ${step + 1} of ${steps.length}` : 'That was the last step';
  useAnnouncement(place);
  return (
    <>
      <Card>
        <Copy kind="label">{place}</Copy>
        <PillBar label={place} percent={((step + 1) / steps.length) * 100} />
        <ArticleBody html={html ?? closing} />
        {!html && <StillStuck />}
      </Card>
      <ButtonRow
        buttons={[
          step > 0 && {
            look: 'outline',
            label: 'Previous step',
            onPress: () => onStep(Math.min(step, steps.length) - 1),
          },
          step < steps.length && {label: 'Next step', onPress: () => onStep(step + 1)},
        ]}
      />
      <Button look="link" label="Show the whole guide" onPress={() => onStep(null)} />
    </>
  );
}
