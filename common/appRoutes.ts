// Each route that the app calls. The app imports only the types, so no schema runs at its start.
import type {z} from 'zod';
import {automaticPaymentShapes} from './routes/automaticPayments';
import {bankShapes} from './routes/bank';
import {equipmentShapes} from './routes/equipment';
import {helpShapes} from './routes/help';
import {homeShapes} from './routes/home';
import {loginShapes} from './routes/login';
import {notificationShapes} from './routes/notifications';
import {paymentMethodShapes} from './routes/paymentMethods';
import {paymentShapes} from './routes/payments';
import {serviceShapes} from './routes/services';
import {statementShapes} from './routes/statements';
import {supportShapes} from './routes/support';
import {usageShapes} from './routes/usage';

export const appRouteShapes = {
  ...loginShapes,
  ...notificationShapes,
  ...automaticPaymentShapes,
  ...statementShapes,
  ...paymentMethodShapes,
  ...paymentShapes,
  ...homeShapes,
  ...bankShapes,
  ...serviceShapes,
  ...equipmentShapes,
  ...usageShapes,
  ...supportShapes,
  ...helpShapes,
};

type Shapes = typeof appRouteShapes;
export type AppRoute = keyof Shapes;

type InputOf<Schema> = Schema extends z.ZodType ? z.input<Schema> : never;
export type RequestOf<Name extends AppRoute> = {
  [Part in Exclude<keyof Shapes[Name], 'reply'>]: InputOf<Shapes[Name][Part]>;
};
export type ReplyOf<Name extends AppRoute> = Shapes[Name] extends {
  reply: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : void;

/** The routes whose reply has this form, or this media type. */
export type RouteReplying<Reply> = {
  [Name in AppRoute]: ReplyOf<Name> extends Reply
    ? Name
    : Shapes[Name] extends {reply: Reply}
      ? Name
      : never;
}[AppRoute];

/** The declared half of a server's route. */
export function appRoute<Name extends AppRoute>(name: Name) {
  const [method, path] = name.split(' ') as [string, string];
  return {
    method: method.toLowerCase() as 'get' | 'post' | 'put' | 'delete',
    path,
    ...appRouteShapes[name],
  };
}
