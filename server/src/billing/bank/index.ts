import type {Feature} from '../../platform/feature';

export const bank: Feature = {};
