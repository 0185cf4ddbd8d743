import type {Domain} from '../../navigation/domain';

export const equipment: Domain = {screens: {}};
