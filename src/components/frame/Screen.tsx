import {type ReactNode, useState} from 'react';
import {Platform, RefreshControl, View} from 'react-native';
import {useOnline} from '../../api/useOnline';
import {LimitedText} from '../../theme/textSize';
import type {Action} from '../basics/Button';
import {ActionBar} from './ActionBar';
import {AboveKeyboard, FormScroll} from './FormScroll';
import {Header, type HeaderProps} from './Header';
import {type Freshness, StatusStrip} from './StatusStrip';
import {useFrameStyles} from './styles';

/** A phone shows another site's page within a `fixed` screen; a browser opens a window for it. */
export const SHOWS_PAGES_INSIDE = Platform.OS !== 'web';

export interface ScreenProps extends HeaderProps {
  /** For the action bar, after Menu. Falsy entries are left out. */
  actions?: (Action | false | null | undefined)[];
  freshness?: Freshness;
  /** Gives the content the whole space, for a view that scrolls by itself. */
  fixed?: boolean;
  children?: ReactNode;
}

/** The frame of every signed-in screen: header, content, status strip and action bar. */
export function Screen({actions = [], freshness, fixed, children, ...header}: ScreenProps) {
  const styles = useFrameStyles();
  const online = useOnline();
  const [pulling, setPulling] = useState(false);

  async function pull() {
    setPulling(true);
    await freshness?.reload();
    setPulling(false);
  }

  return (
    <View style={styles.screen}>
      <LimitedText>
        <Header {...header} />
      </LimitedText>
      {fixed ? (
        <AboveKeyboard>{children}</AboveKeyboard>
      ) : (
        <FormScroll
          contentContainerStyle={[styles.content, header.overlap && styles.contentOverHeader]}
          refreshControl={
            freshness && <RefreshControl refreshing={pulling && online} onRefresh={pull} />
          }>
          {children}
        </FormScroll>
      )}
      <LimitedText>
        <StatusStrip freshness={freshness} />
        <ActionBar actions={actions.filter(action => !!action)} />
      </LimitedText>
    </View>
  );
}
