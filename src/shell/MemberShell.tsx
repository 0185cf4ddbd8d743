import {type ReactNode, useCallback, useState} from 'react';
import {useAccountBlock} from '../api/home';
import {signOut} from '../api/session';
import {Deferred} from '../components/basics/Deferred';
import {OpenMenu} from '../components/frame/ActionBar';
import {SideMenu} from '../components/frame/SideMenu';
import {awaitedScreen} from '../navigation/awaitedLink';
import {openLink} from '../navigation/navigationRef';
import {BackgroundWork} from './BackgroundWork';
import {screenNames, screens} from './domains';

interface MemberShellProps {
  startsWithMenu?: boolean;
  children: ReactNode;
}

/** What surrounds every screen of a signed-in subscriber: the menu and background work. */
export function MemberShell({startsWithMenu, children}: MemberShellProps) {
  const [menuOpen, setMenuOpen] = useState(startsWithMenu);
  const openMenu = useCallback(() => setMenuOpen(true), []);
  const blocked = useAccountBlock() !== null;

  const destinations = screenNames.flatMap(screen => {
    const {title, menuIcon, openWhenBlocked} = screens[screen];
    const onPress = () => {
      setMenuOpen(false);
      openLink({screen});
    };
    return menuIcon && (openWhenBlocked || !blocked) ? {label: title, icon: menuIcon, onPress} : [];
  });

  return (
    <OpenMenu value={openMenu}>
      {children}
      <Deferred when={awaitedScreen() !== undefined}>
        <BackgroundWork />
      </Deferred>
      {menuOpen && (
        <SideMenu
          destinations={destinations}
          onSignOut={signOut}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </OpenMenu>
  );
}
