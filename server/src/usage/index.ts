import type {Feature} from '../feature';

export const usage: Feature = {};
