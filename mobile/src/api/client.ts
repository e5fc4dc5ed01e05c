import { create, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ApiError, convertAxiosError, isConnectionError, isTokenError } from "./errors";

const REQUEST_TIMEOUT_MS = 20_000;
const HEALTH_CHECK_TIMEOUT_MS = 15_000;

export interface TokenProvider {
  /** Refreshes the token first when it has expired. */
  getAccessToken(): Promise<string>;
  refreshAccessToken(): Promise<string>;
}

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});
let tokenProvider: TokenProvider | null = null;
let handleConnectionError: (() => void) | undefined;

export function configureApiClient(apiUrl: string, onConnectionError: () => void): void {
  httpClient.defaults.baseURL = apiUrl;
  handleConnectionError = onConnectionError;
}

export function getApiUrl(): string {
  return httpClient.getUri({ url: "" });
}

export function setTokenProvider(provider: TokenProvider | null): void {
  tokenProvider = provider;
}

async function sendWithoutToken<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  try {
    return await httpClient.request<Body>(config);
  } catch (axiosError) {
    const error = convertAxiosError(axiosError);
    if (isConnectionError(error)) handleConnectionError?.();
    throw error;
  }
}

async function sendWithToken<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  // Read once, so that a retry never carries the token of an account that signed in meanwhile.
  const provider = tokenProvider;
  if (!provider) throw new ApiError("unauthenticated", 401);
  const sendAs = (token: string): Promise<AxiosResponse<Body>> =>
    sendWithoutToken({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });

  const accessToken = await provider.getAccessToken();
  try {
    return await sendAs(accessToken);
  } catch (error) {
    if (!isTokenError(error)) throw error;
    return sendAs(await provider.refreshAccessToken());
  }
}

/** Resolves to false on any failure, without calling `onConnectionError`. */
export function isServerReachable(signal: AbortSignal): Promise<boolean> {
  return httpClient.head("/health", { signal, timeout: HEALTH_CHECK_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

export async function sendPublicRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  return (await sendWithoutToken<Body>(config)).data;
}

export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  return (await sendWithToken<Body>(config)).data;
}

/** Null when the server answered 304 Not Modified. */
export type ConditionalResponse<Body> = { body: Body; etag: string | undefined } | null;

export async function getIfModified<Body>(
  url: string,
  etag: string | undefined,
  params?: object,
): Promise<ConditionalResponse<Body>> {
  const response = await sendWithToken<Body>({
    url,
    params,
    headers: { "If-None-Match": etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304
    ? null
    : { body: response.data, etag: response.headers.etag as string | undefined };
}
