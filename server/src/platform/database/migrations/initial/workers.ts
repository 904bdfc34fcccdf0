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

-- Kept by the statement that changes the workers, under the company's lock.
create table crew_counts (
  company_id bigint not null,
  has_left boolean not null,
  crew text,
  people integer not null,
  unique nulls not distinct (company_id, has_left, crew)
);
create function count_crews() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into crew_counts as tally
    select company_id, archived_at is not null, crew, count(*) from added group by 1, 2, 3
    on conflict (company_id, has_left, crew) do update set people = tally.people + excluded.people;
  else
    -- Netted, because a worker's sign-in updates their row without that lock.
    insert into crew_counts as tally
    select company_id, archived_at is not null, crew, sum(change)
    from (select 1 as change, * from added union all select -1, * from replaced) changes
    group by 1, 2, 3 having sum(change) <> 0
    on conflict (company_id, has_left, crew) do update set people = tally.people + excluded.people;
  end if;
  return null;
end $$;
create trigger count_after_insert after insert on workers
  referencing new table as added execute function count_crews();
create trigger count_after_update after update on workers
  referencing old table as replaced new table as added execute function count_crews();

create table invites (
  worker_id bigint primary key references workers,
  code_hash text not null unique,
  -- First use brings this forward to the end of the time allowed for a retry.
  expires_at timestamptz(3) not null,
  used_by_install_hash text
);
`;
