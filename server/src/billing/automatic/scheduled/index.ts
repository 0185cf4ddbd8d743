import type {Feature} from '../../../platform/feature';

export const scheduled: Feature = {};
