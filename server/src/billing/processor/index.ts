import type {Feature} from '../../platform/feature';
import type {CardProcessor} from './cardProcessor';
import {createHyperswitch} from './hyperswitch';
import {processorSettings} from './settings';

export const cardProcessor: Feature = {
  settings: processorSettings,
  services: settings => ({processor: createHyperswitch(settings)}),
};

declare module '../../platform/services' {
  interface Services {
    processor: CardProcessor;
  }
}
