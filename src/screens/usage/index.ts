import type {Domain} from '../../navigation/domain';

export const usage: Domain = {screens: {}};
