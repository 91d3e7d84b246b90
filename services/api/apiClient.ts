import { AxiosError, create as createAxios, isAxiosError, type AxiosResponse } from 'axios';
import i18next from 'i18next';

import type { CrashReporter } from '../device/deviceServices';
import {
  createOfflineError,
  createResponseError,
  isTransientError,
  type RequestError,
} from './requestError';
import { createClient, type Client } from './generated/client';
import { REQUEST_TIMEOUT_MS } from './timeouts';

interface ApiClientOptions {
  baseUrl: string;
  crashReporter: CrashReporter;
  getConnection: () => { isConnected: boolean; isServerReachable: boolean };
  onReachabilityChange: (isServerReachable: boolean) => void;
  onTokenRejected: (token: string) => void;
}

/** Binds a client to one token, so a request can never go out under a later session's account. */
export type CreateApiClient = (token?: string) => Client;

/** Sets up one axios instance. Every client built on it rejects with RequestError. */
export function createApiClientFactory(options: ApiClientOptions): CreateApiClient {
  const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

  httpClient.interceptors.request.use((config) => {
    if (!options.getConnection().isConnected) {
      throw createOfflineError();
    }
    config.headers.set('Accept-Language', i18next.language);
    return config;
  });
  httpClient.interceptors.response.use(rejectHtmlResponse);
  httpClient.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      throw isAxiosError(error) ? handleFailure(error, options) : error;
    }
  );

  return (token) =>
    createClient({ axios: httpClient, baseURL: options.baseUrl, auth: token, throwOnError: true });
}

/** A captive portal answers any request with 200 and its sign-in page. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).includes('text/html')) {
    const message = 'Expected an API response, received Content-Type text/html';
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, response.config, null, response);
  }
  return response;
}

function handleFailure({ config, response }: AxiosError, options: ApiClientOptions): RequestError {
  const error = createResponseError(response?.status ?? null, response?.data);

  const isKnownOutage = !response && !options.getConnection().isServerReachable;
  if (isTransientError(error) && !isKnownOutage) {
    // The URL and the body can hold personal data, so the report names neither.
    const details = `method=${config?.method} status=${error.status} code=${error.code}`;
    options.crashReporter.reportError(new Error(`API request failed: ${details}`));
  }
  options.onReachabilityChange(response !== undefined);

  const authorization = config?.headers.get('Authorization');
  if (error.status === 401 && !isTransientError(error) && typeof authorization === 'string') {
    options.onTokenRejected(authorization.replace('Bearer ', ''));
  }
  return error;
}
