import type {Feature} from '../../platform/feature';
import type {CardProcessor} from './cardProcessor';
import {createHyperswitch} from './hyperswitch';
import {unreportedChanges} from './notes/report';
import {processorSettings} from './settings';

export const cardProcessor: Feature = {
  settings: processorSettings,
  services: settings => ({processor: createHyperswitch(settings), notesFolder: settings.NOTES_DIR}),
};

export const accountNotes: Feature = {sweeps: {unreportedChanges}};

declare module '../../platform/services' {
  interface Services {
    processor: CardProcessor;
    /** Holds the notes that the processor could not be given. */
    notesFolder: string;
  }
}
