export const maintenance = `
-- The work queue. A job groups the unresolved requests about one fault, and goes when they are resolved.
create table maintenance_jobs (
  id bigint generated always as identity primary key,
  property_id bigint not null references properties,
  room_id bigint,
  category text not null,
  status text not null check (status in ('open', 'assigned', 'in_progress')),
  staff_id bigint references users,
  due_at timestamptz(3) not null,
  leads_told boolean not null default false,
  foreign key (room_id, property_id) references rooms (id, property_id)
);
create unique index one_job_per_fault on maintenance_jobs (room_id, category)
  where category <> 'other';
create index jobs_by_due on maintenance_jobs (due_at, id);

create table maintenance_requests (
  id bigint generated always as identity primary key,
  property_id bigint not null references properties,
  -- Null for a shared area.
  room_id bigint,
  -- Null when staff raised it.
  company_id bigint references companies,
  raised_by bigint not null references users,
  -- Null once resolved.
  job_id bigint references maintenance_jobs,
  category text not null
    check (category in ('plumbing', 'electrical', 'ac', 'pest', 'furniture', 'other')),
  description text not null,
  status text not null check (status in ('open', 'assigned', 'in_progress', 'resolved', 'closed')),
  created_at timestamptz(3) not null,
  due_at timestamptz(3) not null,
  resolved_at timestamptz(3),
  staff_id bigint references users,
  resolution_note text,
  foreign key (room_id, property_id) references rooms (id, property_id),
  check ((status in ('resolved', 'closed')) = (resolved_at is not null))
);
create index requests_unresolved on maintenance_requests (company_id, due_at)
  where resolved_at is null;
create index requests_to_close on maintenance_requests (resolved_at) where status = 'resolved';
create index requests_job on maintenance_requests (job_id, id) where job_id is not null;
create index requests_company on maintenance_requests (company_id, id);
create index requests_property on maintenance_requests (property_id, id);
create index requests_reporter on maintenance_requests (raised_by, id);
create index requests_recent on maintenance_requests (created_at);

create table request_events (
  id bigint generated always as identity primary key,
  request_id bigint not null references maintenance_requests,
  kind text not null,
  staff_id bigint references users,
  note text,
  at timestamptz(3) not null
);
create index request_events_request on request_events (request_id, id);

create table request_photos (
  id bigint generated always as identity primary key,
  request_id bigint not null references maintenance_requests,
  position integer not null check (position between 1 and 3),
  file_key text not null,
  thumbnail_key text not null,
  unique (request_id, position)
);
`;
