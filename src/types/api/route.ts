import type { z } from 'zod';

/** One call of the HTTP API. The server's handlers, the app's client and OpenAPI derive from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  access: 'public' | 'reader' | 'curator';
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** Set where the reply is a file of one of these media types; `response` is then its text. */
  produces?: readonly string[];
  /** Set on a call that changes nothing, though it is no GET. */
  readOnly?: boolean;
  /** What one caller may ask of this route. On a public route, a caller is an address. */
  limits?: {
    /** Further calls get 429. Without it, writes share one allowance and reads have none. */
    perMinute?: number;
    /** Further calls wait for their turn. */
    atOnce?: number;
  };
}

type Part<R extends Route> = keyof R & ('params' | 'query' | 'body');

/** What a caller sends. */
export type RouteRequest<R extends Route> = { [P in Part<R>]: z.input<R[P]> };

/** What a handler receives, validated. */
export type RouteInput<R extends Route> = { [P in Part<R>]: z.output<R[P]> };

export type RouteResponse<R extends Route> = z.output<R['response']>;
