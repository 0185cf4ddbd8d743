import {useOnline} from '../../api/useOnline';
import {ButtonRow} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {useVote} from './api';
import {StillStuck} from './StillStuck';

interface HelpfulCardProps {
  articleId: string;
  context: string;
  /** After a No, unless the screen offers one already. */
  offersAgent: boolean;
}

export function HelpfulCard({articleId, context, offersAgent}: HelpfulCardProps) {
  const vote = useVote(articleId);
  const answer = {look: 'outline', disabled: !useOnline() || vote.isPending} as const;
  return (
    <Card title="Was this helpful?">
      {vote.isSuccess ? (
        <Callout tone="good" title="Thank you for telling us" announce />
      ) : (
        <ButtonRow
          buttons={[
            {...answer, icon: 'thumb-up-outline', label: 'Yes', onPress: () => vote.mutate(true)},
            {...answer, icon: 'thumb-down-outline', label: 'No', onPress: () => vote.mutate(false)},
          ]}
        />
      )}
      <Failure error={vote.error} />
      {vote.variables === false && offersAgent && <StillStuck context={context} />}
    </Card>
  );
}
