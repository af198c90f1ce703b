import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context';

export interface Session {
  id: string;
  identityId: string;
  /** Null until sign-up is complete. */
  userId: string | null;
  isStaff: boolean;
}

/**
 * - `public`: no session is read.
 * - `optional`: works without a session, and receives `userId` when there is one.
 * - `session`: a verified address, with or without an account.
 * - `user`: an active account.
 * - `staff`: an active account with the staff role.
 */
export type Access = 'public' | 'optional' | 'session' | 'user' | 'staff';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  context: AppContext;
  session: RouteAccess extends 'public' | 'optional' ? Session | null : Session;
  userId: RouteAccess extends 'user' | 'staff' ? string : string | null;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: Request;
  response: Response;
}

interface RouteDeclaration<RouteAccess extends Access, Params, Query, Body> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax, for example `/places/{placeId}`. */
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Error codes by status, beyond those of validation, access and rate limits. */
  errors?: Record<number, string[]>;
  /** Documents a multipart request body, which the handler reads from `request`. */
  multipartBody?: z.ZodType;
}

interface JsonRoute<
  RouteAccess extends Access,
  Params,
  Query,
  Body,
  Result,
> extends RouteDeclaration<RouteAccess, Params, Query, Body> {
  /** Undeclared fields are removed from the result. Without a schema the status is 204. */
  response?: Result;
  handle(
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ): Promise<Result extends z.ZodType ? z.input<Result> : void>;
}

interface RawRoute<
  RouteAccess extends Access,
  Params,
  Query,
  Body,
> extends RouteDeclaration<RouteAccess, Params, Query, Body> {
  contentType: string;
  /** Documents a JSON body that the handler sends as text. It is not applied to that text. */
  documentedResponse?: z.ZodType;
  handle(input: RouteInput<RouteAccess, Params, Query, Body>): Promise<void>;
}

export interface Route extends RouteDeclaration<
  Access,
  z.ZodObject,
  z.ZodObject,
  z.ZodType
> {
  response?: z.ZodType;
  contentType?: string;
  documentedResponse?: z.ZodType;
  handle(
    input: RouteInput<Access, z.ZodType, z.ZodType, z.ZodType>,
  ): Promise<unknown>;
}

/** Declares a JSON operation. Its schemas give validation, handler types and openapi.json. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>(route: JsonRoute<RouteAccess, Params, Query, Body, Result>): Route {
  return route as unknown as Route;
}

/** Declares an operation whose handler writes `response` itself: a page, a tile or a file. */
export function defineRawRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
>(route: RawRoute<RouteAccess, Params, Query, Body>): Route {
  return route as unknown as Route;
}

export function requiresAccount(route: Route): boolean {
  return route.access === 'user' || route.access === 'staff';
}

export function acceptsIdempotencyKey(route: Route): boolean {
  return (
    route.method === 'post' &&
    requiresAccount(route) &&
    !route.contentType &&
    !route.multipartBody
  );
}
