export const workers = `
create table workers (
  id bigint generated always as identity primary key,
  company_id bigint not null references companies,
  user_id bigint references users,
  name text not null,
  -- The name in search form; also the order of lists.
  search_name text collate "C" not null,
  id_number text not null check (id_number ~ '^[12][0-9]{9}$'),
  nationality text not null check (nationality ~ '^[A-Z]{2}$'),
  gender text not null check (gender in ('male', 'female')),
  phone text check (phone ~ '^[+]9665[0-9]{8}$'),
  crew text,
  created_at timestamptz(3) not null,
  archived_at timestamptz(3),
  -- In this order, so that the planner cannot prefer it to workers_by_name for a company's list.
  unique (id_number, company_id),
  unique (id, company_id)
);
create unique index workers_user on workers (user_id) where user_id is not null;
create index workers_by_name on workers (company_id, search_name, id);

create table invites (
  worker_id bigint primary key references workers,
  code_hash text not null unique,
  -- First use brings this forward to the end of the time allowed for a retry.
  expires_at timestamptz(3) not null,
  used_by_install_hash text
);
`;
