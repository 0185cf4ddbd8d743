import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Callout} from '../../components/cards/Callout';
import {callSupport} from '../../device/dialer';
import type {Thread} from './conversation';

const FREE_TO_LEAVE = 'You can leave: we will tell you when an agent replies.';

/** What happens next, shown under the last message. */
export function ChatStatus({progress, connected, messages}: Thread) {
  const online = useOnline();
  const lastSender = messages.at(-1)?.sender;
  if (!online) {
    return (
      <Callout
        tone="info"
        icon="clock-outline"
        title="Waiting for a connection"
        message="What you send is kept, and goes when the app is online again."
      />
    );
  }
  if (progress?.type === 'ended') {
    return (
      <Callout
        tone="info"
        title="This chat has ended"
        message="Send a message to start a new one."
        announce
      />
    );
  }
  if (!progress || !connected) {
    return <Callout tone="info" icon="clock-outline" title="Connecting…" />;
  }
  if (!progress.agentsOnline && lastSender !== 'agent') {
    return (
      <Callout
        tone="warning"
        title="No agent is connected right now"
        message={
          lastSender
            ? `Your message is waiting for an answer. ${FREE_TO_LEAVE}`
            : 'Leave a message here, or call us.'
        }
        announce>
        <Button {...callSupport} />
      </Callout>
    );
  }
  if (progress.type === 'agent_joined') {
    return null;
  }
  return progress.joined ? (
    <Callout
      tone="info"
      icon="clock-outline"
      title={`You are number ${progress.position} in the queue`}
      message={FREE_TO_LEAVE}
      announce
    />
  ) : (
    <Callout
      tone="info"
      icon="chat"
      title="How can we help?"
      message="Send a message to join the queue."
    />
  );
}
