import {SECOND} from '#common/dates';

const KEPT_FOR = 20 * SECOND;

/** Adds to the live region in index.html, since one that arrives with its text is often missed. */
export function announce(message: string): void {
  const line = Object.assign(document.createElement('p'), {textContent: message});
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), KEPT_FOR);
}
