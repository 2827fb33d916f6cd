import type { AskState, Category, ServerAlert, StoredStatus } from '@identity-check/common';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970, flags are 0 or 1, and lists of fields are joined by commas,
// so that one query serves both databases.
export type Flag = 0 | 1;

export interface UserRow {
  id: string;
  locale: string;
  email: string | null;
  email_confirmed: Flag;
  /** The hash of the pass's lookup token. */
  pass_hash: string | null;
  created_at: number;
}

export interface BusinessRow {
  id: string;
  name: string;
  category: Category;
  street: string;
  postcode: string;
  city: string;
  country_code: string;
  siret: string;
  public_key: string;
  key_backup: string;
  standing: 'unverified' | 'verified' | 'suspended';
  created_at: number;
}

export interface MemberRow {
  id: string;
  business_id: string;
  role: 'owner' | 'staff';
  label: string;
  created_at: number;
}

export interface PasskeyRow {
  id: string;
  user_id: string | null;
  member_id: string | null;
  /** Base64url of the COSE key. */
  public_key: string;
  counter: number;
  created_at: number;
}

export interface RequestRow {
  id: string;
  business_id: string;
  kind: 'screen' | 'poster';
  fields: string;
  retention_days: number;
  withdrawn: Flag;
  created_at: number;
  expires_at: number;
}

export interface AskRow {
  id: string;
  user_id: string;
  /** Null for staff with no account. */
  business_id: string | null;
  desk_hash: string | null;
  /** Of everything that was posted, to tell a retry from another ask. */
  digest: string;
  /** The `AskTerms` as JSON. */
  terms: string;
  mac: string;
  state: Exclude<AskState['state'], 'expired'>;
  share_id: string | null;
  created_at: number;
  expires_at: number;
}

/**
 * A share or, with no digest, the tombstone of a revoke that came before its upload. They have one
 * table so that its primary key settles a race between the two.
 */
export interface ShareRow {
  id: string;
  user_id: string;
  business_id: string;
  request_id: string;
  fields: string;
  sent_at: number;
  delete_at: number;
  status: StoredStatus;
  handled: Flag;
  business_name: string;
  city: string | null;
  /** Of the whole upload, to tell a retry from other bytes even after the purge. */
  digest: string | null;
  revoked_at: number | null;
  wrapped_key: string | null;
  ciphertext: string | null;
}

export interface AlertRow {
  id: string;
  user_id: string;
  cause: ServerAlert['cause'];
  business_name: string | null;
  desk_hash: string | null;
  /** When the thing happened: a send's `sentAt`, which may be long before its upload. */
  event_at: number;
  created_at: number;
  read_at: number | null;
}

export interface Tables {
  users: UserRow;
  businesses: BusinessRow;
  members: MemberRow;
  passkeys: PasskeyRow;
  requests: RequestRow;
  asks: AskRow;
  shares: ShareRow;
  alerts: AlertRow;
  /** Exactly one of the three holders is set. */
  sessions: {
    token_hash: string;
    user_id: string | null;
    member_id: string | null;
    ask_id: string | null;
    expires_at: number;
  };
  challenges: { challenge: string; purpose: string; expires_at: number };
  invitations: {
    id: string;
    business_id: string;
    token_hash: string;
    label: string;
    expires_at: number;
  };
  qr_tokens: { token_hash: string; user_id: string; used: Flag; expires_at: number };
  email_codes: { user_id: string; code_hash: string; attempts: number; expires_at: number };
  familiar_desks: { user_id: string; desk_hash: string };
  messages: { id: string; user_id: string; email: string; message: string; created_at: number };
  trust_roots: { fingerprint: string; country: string; der: string };
  meta: { name: string; value: string };
}

export type Db = Kysely<Tables>;
