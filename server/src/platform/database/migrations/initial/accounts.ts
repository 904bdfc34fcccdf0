export const accounts = `
create table companies (
  id bigint generated always as identity primary key,
  name text not null,
  cr_number text not null unique check (cr_number ~ '^[0-9]{10}$'),
  city text not null,
  contact_user_id bigint not null,
  created_at timestamptz(3) not null
);

create table users (
  id bigint generated always as identity primary key,
  role text not null check (role in ('newcomer', 'company', 'worker', 'owner', 'staff')),
  name text not null default '',
  phone text unique check (phone ~ '^[+]9665[0-9]{8}$'),
  email text unique,
  language text not null check (language in ('ar', 'en')),
  company_id bigint references companies,
  is_lead boolean not null default false,
  push_enabled boolean not null default true,
  messages_enabled boolean not null default true,
  created_at timestamptz(3) not null,
  disabled_at timestamptz(3),
  deletion_requested_at timestamptz(3),
  deleted_at timestamptz(3),
  is_active boolean not null
    generated always as (disabled_at is null and deletion_requested_at is null) stored,
  check ((role in ('company', 'worker')) = (company_id is not null)),
  check (role = 'staff' or not is_lead),
  check (role <> 'worker' or (phone is null and email is null))
);
create index users_managers on users (company_id) where role = 'company';
create index users_staff on users (id) where role = 'staff';
alter table companies add foreign key (contact_user_id) references users;

create table sessions (
  token_hash text primary key,
  user_id bigint not null references users,
  last_used_at timestamptz(3) not null
);
create index sessions_user on sessions (user_id);

create table sign_in_codes (
  address text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz(3) not null
);

create table colleague_invitations (
  id bigint generated always as identity primary key,
  company_id bigint not null references companies,
  address text not null,
  created_at timestamptz(3) not null,
  unique (address, company_id)
);

create table notices (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  kind text not null,
  details jsonb not null,
  target_type text not null,
  target_id bigint not null,
  created_at timestamptz(3) not null,
  is_read boolean not null default false
);
create index notices_user on notices (user_id, id);
create index notices_unread on notices (user_id) where not is_read;
`;
