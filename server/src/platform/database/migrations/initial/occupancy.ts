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
`;
