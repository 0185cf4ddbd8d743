import {useSyncExternalStore} from 'react';

/** A browser's font size setting leaves sizes in pixels alone, so the app applies it. */
export const SYSTEM_SCALES_TEXT: boolean = false;

const USUAL_FONT_SIZE = 16;

const readScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** The setting has no event of its own, but it resizes anything that is measured in rem. */
function subscribe(onChange: () => void) {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.width = '1rem';
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

export const useSystemTextScale = () => useSyncExternalStore(subscribe, readScale);
