import {homeSchema} from '../home';
import type {RouteShapes} from './shape';

export const homeShapes = {
  'GET /v1/home': {reply: homeSchema},
} as const satisfies RouteShapes;
