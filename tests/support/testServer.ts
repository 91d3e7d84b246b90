import { create as createAxios } from 'axios';

export function getServerUrl() {
  return process.env.TEST_SERVER_URL;
}

/** For public pages and dev routes. It resolves for every status. */
export const serverHttp = createAxios({ baseURL: getServerUrl(), validateStatus: null });
