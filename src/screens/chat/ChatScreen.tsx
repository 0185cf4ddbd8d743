import {useFocusEffect} from '@react-navigation/native';
import {type ComponentRef, useRef, useState, useSyncExternalStore} from 'react';
import {KeyboardAvoidingView, Platform, ScrollView, View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {Copy} from '../../components/basics/Copy';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import {Callout} from '../../components/cards/Callout';
import {KEYBOARD_SCROLLABLE} from '../../components/frame/FormScroll';
import {Screen} from '../../components/frame/Screen';
import type {RouteProps} from '../../navigation/routes';
import {useConversation} from './ChatKeeper';
import {ChatStatus} from './ChatStatus';
import {Composer} from './Composer';
import {useChatStyles} from './styles';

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

/** The keyboard's arithmetic cannot see the header, whose height varies with phone and text size. */
function useHeaderHeight() {
  const screen = useRef<ComponentRef<typeof View>>(null);
  const page = useRef<ComponentRef<typeof View>>(null);
  const [height, setHeight] = useState(0);
  const measure = () =>
    screen.current && page.current?.measureLayout(screen.current, (_left, top) => setHeight(top));
  return {screen, page, height, measure};
}

export function ChatScreen({route}: RouteProps<'Chat'>) {
  const styles = useChatStyles();
  const conversation = useConversation();
  useFocusEffect(conversation.show);
  const thread = useSyncExternalStore(conversation.subscribe, conversation.current);
  const {messages, unsent, progress, connected} = thread;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const showNewest = () => scroller.current?.scrollToEnd({animated: false});
  const header = useHeaderHeight();
  const context = route.params?.context;
  const reply = messages.filter(({sender}) => sender === 'agent').at(-1);
  useAnnouncement(reply && `Agent: ${reply.text}`);

  return (
    <View ref={header.screen} collapsable={false} style={styles.fill}>
      <Screen
        title="Chat"
        fixed
        actions={[
          {
            label: 'End chat',
            icon: 'close',
            disabled: !connected || messages.length === 0,
            onPress: conversation.end,
          },
        ]}>
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'ios'}
          keyboardVerticalOffset={header.height}
          style={styles.fill}>
          <View ref={header.page} onLayout={header.measure} style={styles.page}>
            {progress?.type === 'agent_joined' && (
              <Callout tone="good" title={`${progress.name} has joined`} announce />
            )}
            <ScrollView
              ref={scroller}
              {...KEYBOARD_SCROLLABLE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.thread}
              onLayout={showNewest}
              onContentSizeChange={showNewest}>
              {messages.map(({sequence, sender, text}) => (
                <Bubble
                  key={sequence}
                  text={text}
                  own={sender === 'subscriber'}
                  note={sender === 'agent' ? 'Agent' : 'You'}
                />
              ))}
              {unsent.map(({id, text}) => (
                <Bubble key={id} text={text} own note="Not sent yet" />
              ))}
              <ChatStatus {...thread} />
            </ScrollView>
            <Composer
              key={context}
              context={context}
              onSend={text => conversation.send({id: uuid(), text})}
            />
          </View>
        </KeyboardAvoidingView>
      </Screen>
    </View>
  );
}
