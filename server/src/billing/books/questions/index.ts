import type {Feature} from '../../../platform/feature';

export const billQuestions: Feature = {};
