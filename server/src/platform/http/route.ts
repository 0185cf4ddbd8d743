import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Services} from '../services';
import type {Access, Caller} from './access';

/** A reply that is not JSON. */
export class Content {
  constructor(
    readonly body: Buffer | string,
    readonly filename?: string,
  ) {}
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type MediaType = `${string}/${string}`;
type ReplyValue<Reply> = Reply extends z.ZodType
  ? z.output<Reply>
  : Reply extends MediaType
    ? Content
    : void;

interface RouteSpec<Who extends Access, Params, Query, Body, Reply> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  access: Who;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The size limit of the body, when it is not the default for the route's callers. */
  maxBodyBytes?: number;
  /** Hands the body over as bytes, in `req.body`, such as to check a signature. */
  rawBody?: boolean;
  /** The media type of a body that the handler streams from `req` itself. */
  upload?: MediaType;
  /** A schema for JSON, a media type for `Content`, or nothing for a 204. */
  reply?: Reply;
  status?: number;
  handle(
    input: {
      caller: Caller[Who];
      params: Parsed<Params>;
      query: Parsed<Query>;
      body: Parsed<Body>;
      req: Request;
      res: Response;
    },
    services: Services,
  ): Promise<NoInfer<ReplyValue<Reply>>>;
}

export type Route = RouteSpec<
  Access,
  z.ZodObject | undefined,
  z.ZodObject | undefined,
  z.ZodType | undefined,
  z.ZodType | MediaType | undefined
>;

/** One declaration drives a route's access check, validation and OpenAPI entry. */
export function route<
  Who extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Reply extends z.ZodType | MediaType | undefined = undefined,
>(spec: RouteSpec<Who, Params, Query, Body, Reply>): Route {
  return spec as Route;
}

export const successStatus = ({status, reply}: Route) => status ?? (reply ? 200 : 204);
