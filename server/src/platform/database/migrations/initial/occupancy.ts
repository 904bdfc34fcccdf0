export const occupancy = `
create table check_events (
  id bigint generated always as identity primary key,
  worker_id bigint not null,
  company_id bigint not null,
  property_id bigint not null references properties,
  type text not null check (type in ('in', 'out')),
  at timestamptz(3) not null,
  -- Why an assignment's end wrote this check-out; null when staff recorded it.
  cause text,
  recorded_by bigint,
  foreign key (worker_id, company_id) references workers (id, company_id)
);
create index check_events_company on check_events (company_id, at, id);
create index check_events_property on check_events (property_id, at, id);
create index check_events_time on check_events (at, id);
create index check_events_caused on check_events (at, id) where cause is not null;

-- The tracker reads these two tallies, so its cost does not grow with the number of people. Each is
-- kept by the statement that changes its rows, under the company's lock.
create table daily_checks (
  company_id bigint not null,
  property_id bigint not null,
  day date not null,
  ins integer not null,
  outs integer not null,
  primary key (day, company_id, property_id)
);
create function tally_checks() returns trigger language plpgsql as $$
begin
  insert into daily_checks as tally
  select company_id, property_id, (at at time zone interval '+03:00')::date,
    count(*) filter (where type = 'in'), count(*) filter (where type = 'out')
  from added group by 1, 2, 3
  on conflict (day, company_id, property_id)
    do update set ins = tally.ins + excluded.ins, outs = tally.outs + excluded.outs;
  return null;
end $$;
create trigger tally_after_insert after insert on check_events
  referencing new table as added execute function tally_checks();

-- Of open assignments.
create table head_counts (
  contract_id bigint not null,
  presence text not null,
  people integer not null,
  primary key (contract_id, presence)
);
create function count_heads() returns trigger language plpgsql as $$
begin
  insert into head_counts as tally
  select contract_id, presence, count(*) from added where ended_at is null group by 1, 2
  on conflict (contract_id, presence) do update set people = tally.people + excluded.people;
  if tg_op = 'UPDATE' then
    insert into head_counts as tally
    select contract_id, presence, -count(*) from replaced where ended_at is null group by 1, 2
    on conflict (contract_id, presence) do update set people = tally.people + excluded.people;
  end if;
  return null;
end $$;
create trigger count_after_insert after insert on assignments
  referencing new table as added execute function count_heads();
create trigger count_after_update after update on assignments
  referencing old table as replaced new table as added execute function count_heads();
`;
