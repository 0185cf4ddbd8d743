import type {Feature} from '../feature';

export const equipment: Feature = {};
