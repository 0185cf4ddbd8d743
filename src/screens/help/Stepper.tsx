import {useState} from 'react';
import {asksQuestions, type Guide, type Step} from '#common/guideSteps';
import type {ArticleLink} from '#common/help';
import {Button, ButtonRow} from '../../components/basics/Button';
import {Copy, Heading} from '../../components/basics/Copy';
import {PillBar} from '../../components/basics/PillBar';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Callout} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {OptionRow} from '../../components/cards/OptionRow';
import {useNav} from '../../navigation/routes';
import {ArticleBody} from './ArticleBody';
import {StillStuck} from './StillStuck';
import {goBack, goOn, stopAfter, stopFor, type Walk, walkFrom} from './walk';

interface StepperProps {
  guide: Guide;
  walk: Walk;
  /** What an agent would be told. */
  summary: string;
  onMove(walk: Walk): void;
  onLink(link: ArticleLink, answer?: string): void;
}

function StepCard({guide, walk, step, onMove, onLink}: StepperProps & {step: Step}) {
  const position = guide.steps.indexOf(step);
  // How many steps remain depends on the answers, so a guide that asks gives no total.
  const total = asksQuestions(guide) ? null : guide.steps.length;
  const place = total ? `Step ${position + 1} of ${total}` : `Step ${walk.done.length + 1}`;
  useAnnouncement(`${place}. ${step.title}`);
  return (
    <>
      <Card>
        <Copy kind="label">{place}</Copy>
        {total && <PillBar label={place} percent={((position + 1) / total) * 100} />}
        <Heading aria-level={3}>{step.title}</Heading>
        <ArticleBody html={step.html} onLink={onLink} />
      </Card>
      {step.answers.map(({label, link}) => (
        <OptionRow key={label} label={label} fill="general" onPress={() => onLink(link, label)} />
      ))}
      {step.answers.length === 0 && (
        <ButtonRow
          buttons={[
            {look: 'outline', label: 'It works now', onPress: () => onMove(goOn(walk, 'fixed'))},
            {label: 'Next step', onPress: () => onMove(goOn(walk, stopAfter(guide, position)))},
          ]}
        />
      )}
    </>
  );
}

function AgentCard({guide, summary, onLink}: StepperProps) {
  const navigation = useNav();
  const place = 'An agent can take it from here';
  useAnnouncement(place);
  return (
    <Card>
      <Copy kind="label">{place}</Copy>
      <ArticleBody
        html={guide.closing}
        onLink={link =>
          stopFor(guide, link) === 'stuck'
            ? navigation.navigate('Chat', {context: summary})
            : onLink(link)
        }
      />
      <Callout tone="info" title="What to tell the agent" message={summary} />
      <StillStuck context={summary} />
    </Card>
  );
}

export function Stepper(props: StepperProps) {
  const {guide, walk, onMove, onLink} = props;
  const step = typeof walk.at === 'number' && guide.steps[walk.at];
  return (
    <>
      {/* The introduction holds any warning, so it stays above every step. */}
      <ArticleBody html={guide.introduction} onLink={onLink} />
      {step && <StepCard {...props} step={step} />}
      {walk.at === 'stuck' && <AgentCard {...props} />}
      {walk.at === 'fixed' && (
        <Callout
          tone="good"
          title="That fixed it"
          message="If the trouble comes back, tell us."
          announce
        />
      )}
      <ButtonRow
        buttons={[
          walk.done.length > 0 && {
            look: 'link',
            icon: 'arrow-left',
            label: 'Previous step',
            onPress: () => onMove(goBack(walk)),
          },
          walk.at !== 0 &&
            guide.steps.length > 0 && {
              look: 'link',
              label: 'Start again',
              onPress: () => onMove(walkFrom(0)),
            },
        ]}
      />
      {step && <AskAgent summary={props.summary} />}
    </>
  );
}

function AskAgent({summary}: {summary: string}) {
  const [asked, setAsked] = useState(false);
  return asked ? (
    <StillStuck context={summary} />
  ) : (
    <Button look="link" label="Ask an agent instead" onPress={() => setAsked(true)} />
  );
}
