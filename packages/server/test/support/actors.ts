import { randomUUID } from 'node:crypto';

import {
  createApiClient,
  deleteAtOf,
  fieldsOf,
  fromBase64,
  generateKeyPair,
  routes,
  sealShare,
  toBase64,
  toInstant,
  type Api,
  type BusinessForm,
  type IdentityRecord,
  type RouteInput,
  type ShareMeta,
} from '@identity-check/common';
import { createSoftwarePasskeys } from '@identity-check/common/demo';
import axios from 'axios';

import { fictionalSiret } from '../../src/demo/businesses';
import { setStanding } from '../../src/directory/businesses';
import type { Server } from '../../src/server';

export const RECORD: IdentityRecord = {
  givenNames: 'INGRID MAJA',
  surname: 'SPECIMEN',
  level: 'quick',
  birthDate: '1988-04-23',
};

/** The app's own client, on the server's loopback port. */
export const apiFor = ({ port }: Pick<Server, 'port'>, token?: string): Api =>
  createApiClient({
    http: axios.create({ baseURL: `http://127.0.0.1:${port}`, proxy: false }),
    token: () => token ?? null,
  });

/** A software authenticator that fetches its own challenges. */
export function authenticator(server: Server, role: 'traveller' | 'staff', origin = server.url) {
  const passkeys = createSoftwarePasskeys({ origin });
  const options = (purpose: 'register' | 'login', as = role) =>
    apiFor(server)(routes.passkeyOptions, { body: { purpose, role: as } });
  return {
    create: async () => passkeys.create(await options('register')),
    get: async (as = role) => passkeys.get(await options('login', as)),
  };
}

export async function signUp(server: Server, locale = 'en') {
  const passkeys = authenticator(server, 'traveller');
  const body = { passkey: await passkeys.create(), locale };
  const session = await apiFor(server)(routes.register, { body });
  return { ...session, passkeys, api: apiFor(server, session.token) };
}
export type Traveller = Awaited<ReturnType<typeof signUp>>;

/** Enrols a hotel, which the operator verifies unless told otherwise. */
export async function openDesk(server: Server, { verified = true, siret = fictionalSiret() } = {}) {
  const form: BusinessForm = {
    name: 'Hôtel des Essais',
    category: 'hotel',
    street: '1 rue des Lilas',
    postcode: '75011',
    city: 'Paris',
    siret,
  };
  const { publicKey, privateKey } = await generateKeyPair();
  const passkeys = authenticator(server, 'staff');
  const key = { publicKey: toBase64(publicKey), backup: 'AAAA' };
  const body = { passkey: await passkeys.create(), business: form, key };
  const session = await apiFor(server)(routes.enrol, { body });
  if (verified) await setStanding(server.services.db, session.business.id, 'verified');
  return { ...session, form, privateKey, passkeys, api: apiFor(server, session.token) };
}
export type Desk = Awaited<ReturnType<typeof openDesk>>;

/** What a phone needs to seal a share. */
export interface Target {
  businessId: string;
  requestId: string;
  publicKey: string;
  retentionDays: number;
}

/** Opens a request: for the birth date, for 30 minutes, kept a day, unless `wanted` differs. */
export async function showCode(
  desk: Desk,
  wanted: Partial<RouteInput<typeof routes.createRequest>['body']> = {},
): Promise<Target> {
  const { id, retentionDays } = await desk.api(routes.createRequest, {
    body: { kind: 'screen', fields: ['birthDate'], retentionDays: 1, lifeMinutes: 30, ...wanted },
  });
  const { id: businessId, publicKey } = desk.business;
  return { businessId, requestId: id, publicKey, retentionDays };
}

export function seal(
  target: Target,
  sentAtMs: number,
  changes: Partial<ShareMeta> = {},
  record = RECORD,
) {
  const sentAt = toInstant(sentAtMs);
  const meta = {
    id: randomUUID(),
    businessId: target.businessId,
    requestId: target.requestId,
    fieldsSent: fieldsOf(record),
    sentAt,
    deleteAt: deleteAtOf(sentAt, target.retentionDays),
    ...changes,
  };
  return sealShare(meta, record, fromBase64(target.publicKey));
}

/** Seals and uploads a share, and gives its envelope. */
export async function send(traveller: Traveller, target: Target, sentAtMs: number) {
  const body = await seal(target, sentAtMs);
  await traveller.api(routes.sendShare, { body });
  return body;
}

/** The input of a route that takes an id. */
export const at = ({ id }: { id: string }) => ({ params: { id } });
