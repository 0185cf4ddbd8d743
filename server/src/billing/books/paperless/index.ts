import type {Feature} from '../../../platform/feature';

export const paperless: Feature = {};
