import { sql, type Migration } from 'kysely';

import type { DatabaseKind } from '../database';

function statements(kind: DatabaseKind): string[] {
  const id = kind === 'postgres' ? 'uuid' : 'text';
  const to = (table: string) => `references ${table} (id) on delete cascade`;
  const roomToUpdate = kind === 'postgres' ? 'with (fillfactor = 80)' : '';
  return [
    `create table users (
      id ${id} primary key, locale text not null, email text, email_confirmed integer not null,
      pass_hash text unique, created_at bigint not null)`,

    `create table businesses (
      id ${id} primary key, name text not null, category text not null, street text not null,
      postcode text not null, city text not null, country_code text not null, siret text not null,
      public_key text not null, key_backup text not null, standing text not null,
      created_at bigint not null)`,
    `create unique index businesses_siret on businesses (siret) where standing = 'verified'`,

    `create table members (
      id ${id} primary key, business_id ${id} not null ${to('businesses')}, role text not null,
      label text not null, created_at bigint not null)`,
    `create index members_business on members (business_id)`,

    `create table invitations (
      id ${id} primary key, business_id ${id} not null ${to('businesses')},
      token_hash text not null unique, label text not null, expires_at bigint not null)`,
    `create index invitations_business on invitations (business_id)`,

    `create table passkeys (
      id text primary key, user_id ${id} ${to('users')}, member_id ${id} ${to('members')},
      public_key text not null, counter bigint not null, created_at bigint not null)`,
    `create index passkeys_user on passkeys (user_id)`,
    `create index passkeys_member on passkeys (member_id)`,

    `create table challenges (
      challenge text primary key, purpose text not null, expires_at bigint not null)`,

    `create table requests (
      id ${id} primary key, business_id ${id} not null ${to('businesses')}, kind text not null,
      fields text not null, retention_days integer not null, withdrawn integer not null,
      created_at bigint not null, expires_at bigint not null)`,
    `create index requests_business on requests (business_id, kind, created_at, id)`,

    `create table qr_tokens (
      token_hash text primary key, user_id ${id} not null ${to('users')}, used integer not null,
      expires_at bigint not null)`,
    `create index qr_tokens_user on qr_tokens (user_id)`,

    `create table asks (
      id ${id} primary key, user_id ${id} not null ${to('users')},
      business_id ${id} ${to('businesses')}, desk_hash text, digest text not null,
      terms text not null, mac text not null, state text not null, share_id ${id},
      created_at bigint not null, expires_at bigint not null)`,
    `create index asks_user on asks (user_id, expires_at)`,

    `create table sessions (
      token_hash text primary key, user_id ${id} ${to('users')}, member_id ${id} ${to('members')},
      ask_id ${id} ${to('asks')}, expires_at bigint not null)`,
    `create index sessions_user on sessions (user_id)`,
    `create index sessions_member on sessions (member_id)`,
    `create index sessions_ask on sessions (ask_id)`,

    // No index depends on what an expiry changes, so a sweep rewrites its rows in place and
    // costs the same however large the table is.
    `create table shares (
      id ${id} not null, user_id ${id} not null ${to('users')}, business_id ${id} not null,
      request_id ${id} not null, fields text not null, sent_at bigint not null,
      delete_at bigint not null, status text not null, handled integer not null,
      business_name text not null, city text, digest text, revoked_at bigint, wrapped_key text,
      ciphertext text, primary key (id, user_id)) ${roomToUpdate}`,
    `create unique index shares_id on shares (id) where digest is not null`,
    `create index shares_user on shares (user_id, sent_at, id)`,
    `create index shares_inbox on shares (business_id, sent_at, id, delete_at)`,
    `create index shares_due on shares (delete_at)`,
    `create index shares_revoked on shares (revoked_at) where revoked_at is not null`,

    `create table alerts (
      id ${id} primary key, user_id ${id} not null ${to('users')}, cause text not null,
      business_name text, desk_hash text, event_at bigint not null, created_at bigint not null,
      read_at bigint)`,
    `create index alerts_user on alerts (user_id, created_at, id)`,
    `create index alerts_created on alerts (created_at)`,

    `create table familiar_desks (
      user_id ${id} not null ${to('users')}, desk_hash text not null,
      primary key (user_id, desk_hash))`,

    `create table email_codes (
      user_id ${id} primary key ${to('users')}, code_hash text not null, attempts integer not null,
      expires_at bigint not null)`,

    `create table messages (
      id ${id} primary key, user_id ${id} not null ${to('users')}, email text not null,
      message text not null, created_at bigint not null)`,
    `create index messages_user on messages (user_id)`,

    `create table trust_roots (fingerprint text primary key, country text not null, der text not null)`,
    `create table meta (name text primary key, value text not null)`,

    ...[
      'invitations',
      'challenges',
      'requests',
      'qr_tokens',
      'asks',
      'sessions',
      'email_codes',
    ].map((table) => `create index ${table}_expiry on ${table} (expires_at)`),
  ];
}

export const firstRelease = (kind: DatabaseKind): Migration => ({
  async up(db) {
    for (const statement of statements(kind)) await sql.raw(statement).execute(db);
  },
});
