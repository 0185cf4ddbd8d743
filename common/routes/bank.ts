import type {RouteShapes} from './shape';

export const bankShapes = {} as const satisfies RouteShapes;
