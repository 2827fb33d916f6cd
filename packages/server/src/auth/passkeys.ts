import {
  ApiError,
  MINUTE_MS,
  type PasskeyOptions,
  type PasskeyResponse,
} from '@identity-check/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { convertCOSEtoPKCS } from '@simplewebauthn/server/helpers';

import type { Db, PasskeyRow } from '../database/tables';
import type { Services } from '../services';

type Role = 'traveller' | 'staff';
type Purpose = 'register' | 'login';
export type NewPasskey = Omit<PasskeyRow, 'user_id' | 'member_id'>;

const CHALLENGE_LIFE_MS = 15 * MINUTE_MS;
const ES256 = -7;
const RS256 = -257;
/** A traveller's passkey signs proofs, which are ES256. Some Windows desks only have RS256. */
const ALGORITHMS = { traveller: [ES256], staff: [ES256, RS256] };
const ACCOUNT_NAMES = { traveller: 'Identity Check', staff: 'Identity Check (réception)' };

export const rpIdOf = (origin: string): string => new URL(origin).hostname;

const keyBytes = (passkey: NewPasskey) =>
  new Uint8Array(Buffer.from(passkey.public_key, 'base64url'));

/** Base64url of an ES256 passkey's uncompressed P-256 point. */
export const rawPublicKey = (passkey: NewPasskey): string =>
  Buffer.from(convertCOSEtoPKCS(keyBytes(passkey))).toString('base64url');

/** Options for a discoverable, user-verified passkey that carries nobody's name. */
export async function passkeyOptions(
  { db, now, origin }: Services,
  purpose: Purpose,
  role: Role,
): Promise<PasskeyOptions> {
  const shared = { rpID: rpIdOf(origin()), timeout: 5 * MINUTE_MS };
  const options =
    purpose === 'login'
      ? await generateAuthenticationOptions({ ...shared, userVerification: 'required' })
      : await generateRegistrationOptions({
          ...shared,
          rpName: 'Identity Check',
          userName: ACCOUNT_NAMES[role],
          userDisplayName: ACCOUNT_NAMES[role],
          supportedAlgorithmIDs: ALGORITHMS[role],
          authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
        });
  await db
    .insertInto('challenges')
    .values({
      challenge: options.challenge,
      purpose: `${purpose} ${role}`,
      expires_at: now() + CHALLENGE_LIFE_MS,
    })
    .execute();
  return { ...options };
}

function rejected(): never {
  throw new ApiError('passkey_rejected', 'The passkey, its origin or its challenge is not good.');
}

/** Spends the response's challenge, and gives what the response must then match. */
async function expectations(services: Services, response: PasskeyResponse, purpose: string) {
  const { db, now, origin, settings } = services;
  const clientData = Buffer.from(response.response.clientDataJSON, 'base64url').toString();
  const spent = await db
    .deleteFrom('challenges')
    .where('challenge', '=', /"challenge"\s*:\s*"([\w-]+)"/.exec(clientData)?.[1] ?? '')
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now())
    .returning('challenge')
    .executeTakeFirst();
  const androidOrigins = settings.ANDROID_CERT_SHA256.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return {
    expectedChallenge: spent?.challenge ?? rejected(),
    expectedOrigin: [origin(), ...androidOrigins],
    expectedRPID: rpIdOf(origin()),
    requireUserVerification: true,
  };
}

/** The passkey that `response` has just made, not yet stored. Throws `passkey_rejected`. */
export async function checkNewPasskey(
  services: Services,
  response: PasskeyResponse,
  role: Role,
): Promise<NewPasskey> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await expectations(services, response, `register ${role}`)),
    response: response as unknown as RegistrationResponseJSON,
    supportedAlgorithmIDs: ALGORITHMS[role],
  }).catch(rejected);
  const { id, publicKey, counter } = registrationInfo?.credential ?? rejected();
  const public_key = Buffer.from(publicKey).toString('base64url');
  return { id, public_key, counter, created_at: services.now() };
}

/** Throws `passkey_rejected` if its id is taken. */
export async function storePasskey(
  db: Db,
  passkey: NewPasskey,
  holder: { user_id: string } | { member_id: string },
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('passkeys')
    .values({ ...passkey, ...holder })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) rejected();
}

/** The passkey that signed `response`, and the id of its account or member. Throws `passkey_*`. */
export async function checkSignIn(
  services: Services,
  response: PasskeyResponse,
  role: Role,
): Promise<{ passkey: PasskeyRow; holderId: string }> {
  const { db } = services;
  const expected = await expectations(services, response, `login ${role}`);
  const passkey = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', response.id)
    .executeTakeFirst();
  if (!passkey) throw new ApiError('passkey_unknown', 'No account has this passkey.');
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: response as unknown as AuthenticationResponseJSON,
    credential: { id: passkey.id, publicKey: keyBytes(passkey), counter: passkey.counter },
  }).catch(rejected);
  if (!verified) rejected();
  const holderId = role === 'traveller' ? passkey.user_id : passkey.member_id;
  if (!holderId) throw new ApiError('passkey_wrong_role', `This is not a ${role} passkey.`);
  await db
    .updateTable('passkeys')
    .set({ counter: authenticationInfo.newCounter })
    .where('id', '=', passkey.id)
    .execute();
  return { passkey, holderId };
}
