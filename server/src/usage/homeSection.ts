import type {Home} from '../../../common/home';
import type {HomeSection} from '../home/section';

export const usageSection: HomeSection<Home['usage']> = {present: () => null};
