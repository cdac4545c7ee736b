import Constants from 'expo-constants';

const DEMO_PORT = 3000;

const { extra, hostUri } = Constants.expoConfig ?? {};

/** Without `API_URL`, a development build looks for the service on the computer that serves its bundle. */
export const origin: string =
  extra?.apiUrl?.replace(/\/+$/, '') ?? `http://${hostUri?.split(':')[0] ?? 'localhost'}:${DEMO_PORT}`;
