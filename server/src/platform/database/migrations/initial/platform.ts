export const platform = `
create table installation (
  is_only_row boolean primary key default true check (is_only_row),
  has_sample_data boolean not null
);

create table idempotency_keys (
  user_id bigint not null,
  route text not null,
  key text not null,
  input_hash text not null,
  outcome jsonb,
  created_at timestamptz(3) not null,
  primary key (user_id, route, key)
);
create index idempotency_keys_age on idempotency_keys (created_at);

create table rate_limits (
  key_hash text primary key,
  count integer not null,
  resets_at timestamptz(3) not null
);

create table outbox (
  id bigint generated always as identity primary key,
  address text not null,
  subject text not null,
  text text not null,
  sent_for bigint,
  tries integer not null default 0,
  next_try_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
`;
