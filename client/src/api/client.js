import { create } from 'axios';

import { ApiError, NETWORK_ERROR_CODE } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns the `Authorization` header for `token`. */
export function getAuthorizationHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

function convertToApiError({ response, message }) {
  if (!response) return new ApiError({ code: NETWORK_ERROR_CODE, message });
  // A proxy in front of the server answers with HTML, which has none of these fields.
  return new ApiError({
    code: 'unknown',
    message,
    ...pickErrorFields(response.data),
    status: response.status,
  });
}

function pickErrorFields(body) {
  return body?.code ? { code: body.code, message: body.message, fields: body.fields } : {};
}

/** Creates the app's axios instance. Every failure rejects with an `ApiError`. */
export function createApi({ http, getServerUrl, getToken, onUnauthorized }) {
  const api = create({ adapter: http, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });

  api.interceptors.request.use(
    (config) => {
      const token = getToken();
      config.baseURL ??= getServerUrl();
      if (token) config.headers.set(getAuthorizationHeaders(token), false);
      return config;
    },
    null,
    { synchronous: true },
  );

  api.interceptors.response.use(null, (error) => {
    // A late answer to an earlier session's request must not end the current session.
    const isCurrentSession = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && isCurrentSession) onUnauthorized();
    throw convertToApiError(error);
  });

  return api;
}
