import type {z} from 'zod';

export type RouteShapes = Record<
  `${'GET' | 'POST' | 'PUT' | 'DELETE'} /v1/${string}`,
  {
    params?: z.ZodObject;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** A schema for JSON, a media type for a file, or nothing for a 204. */
    reply?: z.ZodType | `${string}/${string}`;
  }
>;
