export const maintenance = `
create table maintenance_requests (
  id bigint generated always as identity primary key,
  property_id bigint not null references properties,
  -- Null for a shared area.
  room_id bigint,
  -- Null when staff raised it.
  company_id bigint references companies,
  raised_by bigint not null references users,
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
`;
