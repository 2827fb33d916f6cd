import axios from 'axios';

import { createApiClient, type Api } from '@identity-check/common';

import { clock } from '../clock/clock';
import { serverOrigin } from './server-origin';

const options = { http: axios.create({ baseURL: serverOrigin }), onServerTime: clock.observe };

/** For the routes that anyone may call. */
export const publicApi = createApiClient(options);

/** Bound to one session, so that an account's queue can never go out under another's token. */
export const sessionApi = (token: string, onUnauthorized: () => void): Api =>
  createApiClient({ ...options, token: () => token, onUnauthorized });
