import { t } from 'i18next';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()),
});

/** The code of a response that a proxy or captive portal sent instead of the server. */
const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

type RequestErrorDetails = z.infer<typeof errorBodySchema> & { status: number | null };

/** A failed request. `message` and `fieldErrors` are translated and can be shown as they are. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  /** Null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor({ status, code, message, fieldErrors }: RequestErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** For a failure that the app detects itself. */
export function createLocalError(
  code: string,
  message: string,
  status: number | null = null
): RequestError {
  return new RequestError({ status, code, message, fieldErrors: {} });
}

export function createOfflineError(): RequestError {
  return createLocalError('offline', t('sync:errors.offline'));
}

/** `status` is null if no response arrived. */
export function createResponseError(status: number | null, body?: unknown): RequestError {
  if (status === null) {
    return createLocalError('no_response', t('sync:errors.noResponse'));
  }
  const { data: errorBody } = errorBodySchema.safeParse(body);
  return errorBody
    ? new RequestError({ status, ...errorBody })
    : createLocalError(UNEXPECTED_RESPONSE_CODE, t('sync:errors.unexpectedResponse'), status);
}

/** Replaces the technical message of any other exception with a general one. */
export function convertToRequestError(error: unknown): RequestError {
  return error instanceof RequestError
    ? error
    : createLocalError('unknown', t('sync:errors.unknown'));
}

export function getErrorMessage(error: unknown): string {
  return convertToRequestError(error).message;
}

/** Whether the same request can succeed later without any change. */
export function isTransientError({ status, code }: RequestError): boolean {
  return status === null || status === 429 || status >= 500 || code === UNEXPECTED_RESPONSE_CODE;
}
