import {useQueryClient} from '@tanstack/react-query';
import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {useAccountBlock, useHome} from '../api/home';
import {signOut} from '../api/session';
import {OpenMenu} from '../components/frame/ActionBar';
import {SideMenu} from '../components/frame/SideMenu';
import {domains, screenNames, screens} from './domains';
import {openLink} from './navigationRef';

/** Each time that Home loads, fetches what the other screens will need. */
function usePrefetching(): void {
  const client = useQueryClient();
  const {isFetchedAfterMount, isSuccess, data} = useHome();
  const loadedHome = isFetchedAfterMount && isSuccess ? data : undefined;
  useEffect(() => {
    if (loadedHome) {
      domains.forEach(domain => domain.prefetch?.(client));
    }
  }, [client, loadedHome]);
}

/** What surrounds every screen of a signed-in subscriber: the menu and background work. */
export function MemberShell({children}: {children: ReactNode}) {
  const [menuOpen, setMenuOpen] = useState(false);
  const openMenu = useCallback(() => setMenuOpen(true), []);
  const blocked = useAccountBlock() !== null;
  usePrefetching();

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
      {domains.map(({Background}, index) => Background && <Background key={index} />)}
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
