import {access} from './access';
import {help} from './help';
import {money} from './money';
import {service} from './service';
import {settings} from './settings';

/** Every screen of the demo, by route. The accessibility test and the screenshots both take it. */
export const tour = {...access, ...money, ...service, ...help, ...settings};
