import {zodResolver} from '@hookform/resolvers/zod';
import {type ComponentRef, useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {outgoingSchema} from '#common/chat';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Callout} from '../../components/cards/Callout';
import {Field} from '../../components/forms/Field';
import {KEYBOARD_SCROLLABLE} from '../../components/frame/FormScroll';
import {Screen} from '../../components/frame/Screen';
import {callSupport} from '../../device/dialer';
import type {RouteProps} from '../../navigation/routes';
import {EMPTY_THREAD, openConversation, type Thread} from './conversation';
import {useChatStyles} from './styles';

const resolver = zodResolver(outgoingSchema.pick({text: true}));
/** The header's height, which the keyboard's arithmetic cannot see from inside the page. */
const HEADER_ALLOWANCE = 140;

function QueueStatus({progress, connected}: Thread) {
  if (progress?.type === 'ended') {
    return <Callout tone="info" title="This chat has ended" announce />;
  }
  if (!progress || !connected) {
    return <Callout tone="info" icon="clock-outline" title="Connecting…" />;
  }
  if (progress.type === 'agent_joined') {
    return <Callout tone="good" title={`${progress.name} has joined`} announce />;
  }
  return progress.agentsOnline ? (
    <Callout
      tone="info"
      icon="clock-outline"
      title={`You are number ${progress.position} in the queue`}
      announce
    />
  ) : (
    <Callout
      tone="warning"
      title="No agent is connected right now"
      message="Leave a message here, or call us."
      announce>
      <Button {...callSupport} />
    </Callout>
  );
}

function Bubble({text, own, note}: {text: string; own: boolean; note: string}) {
  const styles = useChatStyles();
  return (
    <View accessible style={[styles.bubble, own && styles.own]}>
      <Copy kind="label" ink={own ? 'onFill' : 'body'}>
        {note}
      </Copy>
      <Copy ink={own ? 'onFill' : 'heading'}>{text}</Copy>
    </View>
  );
}

export function ChatScreen({route}: RouteProps<'Chat'>) {
  const styles = useChatStyles();
  const online = useOnline();
  const [thread, setThread] = useState(EMPTY_THREAD);
  const conversation = useRef<ReturnType<typeof openConversation>>(undefined);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const context = route.params?.context;
  useEffect(() => {
    conversation.current = openConversation(setThread);
    return conversation.current.close;
  }, []);
  const reply = thread.messages.filter(({sender}) => sender === 'agent').at(-1);
  useAnnouncement(reply && `Agent: ${reply.text}`);

  // What was already tried waits in the box, so that nothing is sent unseen.
  const form = useForm({resolver, defaultValues: {text: context ?? ''}});
  const canSend = online && thread.progress?.type !== 'ended';
  const send = form.handleSubmit(({text}) => {
    conversation.current?.send(text);
    form.reset({text: ''});
  });

  return (
    <Screen
      title="Chat"
      fixed
      actions={[
        {
          label: 'End chat',
          icon: 'close',
          disabled: !canSend || !thread.connected,
          onPress: () => conversation.current?.end(),
        },
      ]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={HEADER_ALLOWANCE}
        style={styles.page}>
        <QueueStatus {...thread} />
        <ScrollView
          ref={scroller}
          {...KEYBOARD_SCROLLABLE}
          contentContainerStyle={styles.thread}
          onContentSizeChange={() => scroller.current?.scrollToEnd({animated: false})}>
          {thread.messages.map(({sequence, sender, text}) => (
            <Bubble
              key={sequence}
              text={text}
              own={sender === 'subscriber'}
              note={sender === 'agent' ? 'Agent' : 'You'}
            />
          ))}
          {thread.unsent.map(({id, text}) => (
            <Bubble key={id} text={text} own note="Not sent yet" />
          ))}
        </ScrollView>
        <Line gap="sm" style={styles.composer}>
          <Column grow>
            <Field
              control={form.control}
              name="text"
              label="Message"
              multiline={Boolean(context) && thread.messages.length === 0}
              autoCorrect
              autoCapitalize="sentences"
              onSubmitEditing={() => canSend && send()}
            />
          </Column>
          <Button label="Send" disabled={!canSend} onPress={send} />
        </Line>
      </KeyboardAvoidingView>
    </Screen>
  );
}
