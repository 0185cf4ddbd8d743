import type {Feature} from '../../../platform/feature';

export const billingYears: Feature = {};
