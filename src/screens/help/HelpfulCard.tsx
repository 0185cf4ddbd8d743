import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Line} from '../../components/basics/Layout';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {useVote} from './api';
import {StillStuck} from './StillStuck';
import {useHelpStyles} from './styles';

export function HelpfulCard({articleId}: {articleId: string}) {
  const {wide} = useHelpStyles();
  const vote = useVote(articleId);
  const disabled = !useOnline() || vote.isPending;
  return (
    <Card title="Was this helpful?">
      {vote.isSuccess ? (
        <Callout tone="good" title="Thank you for telling us" announce />
      ) : (
        <Line>
          <Button
            look="outline"
            icon="thumb-up-outline"
            label="Yes"
            style={wide}
            disabled={disabled}
            onPress={() => vote.mutate(true)}
          />
          <Button
            look="outline"
            icon="thumb-down-outline"
            label="No"
            style={wide}
            disabled={disabled}
            onPress={() => vote.mutate(false)}
          />
        </Line>
      )}
      <Failure error={vote.error} />
      {vote.variables === false && <StillStuck />}
    </Card>
  );
}
