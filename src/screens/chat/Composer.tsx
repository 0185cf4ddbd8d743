import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {outgoingSchema} from '#common/chat';
import {useUserStorage} from '../../api/UserScope';
import {Button} from '../../components/basics/Button';
import {Column, Line} from '../../components/basics/Layout';
import {Field} from '../../components/forms/Field';
import {reportError} from '../../device/crashReports';
import {LimitedText} from '../../theme/textSize';
import {useChatStyles} from './styles';

const DRAFT = 'chatDraft';
const resolver = zodResolver(outgoingSchema.pick({text: true}));

interface ComposerProps {
  /** What was already tried. It waits in the box, so that nothing is sent unseen. */
  context?: string;
  onSend(text: string): void;
}

function MessageBox({draft, context = '', onSend}: ComposerProps & {draft: string}) {
  const styles = useChatStyles();
  const storage = useUserStorage();
  const form = useForm({
    resolver,
    defaultValues: {text: [context, draft].filter(Boolean).join('\n')},
  });
  const text = useWatch({control: form.control, name: 'text'});
  const ownWords = text.replace(context, '').trim();
  useEffect(() => {
    storage.write(DRAFT, ownWords).catch(reportError);
  }, [storage, ownWords]);

  // The box shrinks to leave room for replies. iOS replaces its view then, which loses the focus.
  const [multiline, setMultiline] = useState(context !== '' || draft.includes('\n'));
  useEffect(() => {
    if (Keyboard.isVisible()) {
      form.setFocus('text');
    }
  }, [form, multiline]);

  const send = form.handleSubmit(message => {
    onSend(message.text);
    form.reset({text: ''});
    setMultiline(false);
  });
  return (
    <>
      <Line gap="sm" style={styles.composer}>
        <Column grow>
          <Field
            control={form.control}
            name="text"
            label="Message"
            multiline={multiline}
            numberOfLines={multiline ? 5 : 1}
            autoCorrect
            autoCapitalize="sentences"
            submitBehavior={multiline ? 'newline' : 'submit'}
            onSubmitEditing={() => send()}
          />
        </Column>
        <LimitedText>
          <Button label="Send" onPress={send} />
        </LimitedText>
      </Line>
      {ownWords !== text.trim() && (
        <Button
          look="link"
          label="Leave out what I tried"
          onPress={() => form.setValue('text', ownWords)}
        />
      )}
    </>
  );
}

/** The message box. What is typed in it is kept on the phone until it is sent. */
export function Composer(props: ComposerProps) {
  const storage = useUserStorage();
  const [draft, setDraft] = useState<string>();
  useEffect(() => {
    storage
      .read<string>(DRAFT)
      .catch(reportError)
      .then(saved => setDraft(saved || ''));
  }, [storage]);
  return draft === undefined ? null : <MessageBox {...props} draft={draft} />;
}
