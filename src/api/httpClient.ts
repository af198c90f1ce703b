import axios, { type AxiosRequestConfig } from 'axios';
import { expireSession, useSessionStore } from '../auth/sessionStore';
import { createId } from '../utils/createId';
import {
  ApiError,
  convertToApiError,
  hasErrorCode,
  isConnectionError,
} from './apiError';
import { recordServerReachability } from './connectivity';
import type { components, operations, paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A named schema of openapi.json. */
export type Schema<Name extends keyof components['schemas']> =
  components['schemas'][Name];

type JsonContent<Content> = { content: { 'application/json': Content } };
type ResultOf<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Result> };
}
  ? Result
  : void;
type BodyOf<Operation> = Operation extends {
  requestBody: JsonContent<infer Body>;
}
  ? Body
  : never;
type ParametersOf<
  Operation,
  Location extends 'path' | 'query',
> = Operation extends { parameters: { [Key in Location]?: infer Values } }
  ? Values
  : never;

export type ResponseBody<Id extends keyof operations> = ResultOf<
  operations[Id]
>;
export type RequestBody<Id extends keyof operations> = BodyOf<operations[Id]>;
export type RequestQuery<Id extends keyof operations> = ParametersOf<
  operations[Id],
  'query'
>;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathOf<HttpMethod extends Method> = {
  [Path in keyof paths]: paths[Path][HttpMethod] extends object ? Path : never;
}[keyof paths];

interface RequestOptions<Operation> {
  params?: ParametersOf<Operation, 'path'>;
  query?: ParametersOf<Operation, 'query'>;
  body?: BodyOf<Operation>;
  signal?: AbortSignal;
  /** Pass the same key when a POST is submitted again. Each call has its own by default. */
  idempotencyKey?: string;
}

/** The one configured client. It adds the session token and rejects with ApiError. Use `api` for JSON operations. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function getAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

httpClient.interceptors.request.use(request => {
  request.headers.Authorization ??= getAuthorization();
  return request;
});

httpClient.interceptors.response.use(
  response => {
    recordServerReachability(true);
    return response;
  },
  failure => {
    const error = convertToApiError(failure);
    if (error instanceof ApiError) {
      recordServerReachability(!isConnectionError(error));
    }
    // A late response to an earlier session must not end the current one.
    if (
      hasErrorCode(error, 'unauthenticated', 'account_required') &&
      failure.config.headers.Authorization === getAuthorization()
    ) {
      expireSession();
    }
    throw error;
  },
);

async function sendWithRetry<Result>(
  request: AxiosRequestConfig,
): Promise<Result> {
  try {
    return (await httpClient.request<Result>(request)).data;
  } catch (error) {
    // Sign-in requests take no idempotency key: a repeat would send or use up another code.
    if (!hasErrorCode(error, 'timeout') || request.url?.startsWith('/auth/')) {
      throw error;
    }
    return (await httpClient.request<Result>(request)).data;
  }
}

function createCaller<HttpMethod extends Method>(
  method: HttpMethod,
): <Path extends PathOf<HttpMethod>>(
  path: Path,
  options?: RequestOptions<paths[Path][HttpMethod]>,
) => Promise<ResultOf<paths[Path][HttpMethod]>> {
  return (path, { params, query, body, signal, idempotencyKey } = {}) =>
    sendWithRetry({
      method,
      url: path.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent((params as Record<string, string>)[name]),
      ),
      params: query,
      // Arrays are sent as repeated parameters.
      paramsSerializer: { indexes: null },
      data: body,
      signal,
      headers: {
        Authorization: getAuthorization(),
        ...(method === 'post' && {
          'Idempotency-Key': idempotencyKey ?? createId(),
        }),
      },
    });
}

/** Calls an operation of openapi.json. A call that times out is retried once. */
export const api = {
  get: createCaller('get'),
  post: createCaller('post'),
  put: createCaller('put'),
  patch: createCaller('patch'),
  delete: createCaller('delete'),
};
