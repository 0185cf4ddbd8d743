import type {Domain} from '../../navigation/domain';

export const help: Domain = {screens: {}};
