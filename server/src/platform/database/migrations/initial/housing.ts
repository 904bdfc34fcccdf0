export const housing = `
create table assignments (
  id bigint generated always as identity primary key,
  worker_id bigint not null,
  bed_id bigint not null,
  contract_id bigint not null,
  company_id bigint not null,
  property_id bigint not null,
  -- Not yet arrived, checked in, or on leave. Written with the check event that changes it.
  presence text not null default 'expected' check (presence in ('expected', 'in', 'away')),
  assigned_at timestamptz(3) not null,
  assigned_by bigint not null,
  ended_at timestamptz(3) check (ended_at >= assigned_at),
  ended_by bigint,
  end_reason text,
  check ((ended_at is null) = (end_reason is null)),
  foreign key (worker_id, company_id) references workers (id, company_id),
  foreign key (contract_id, company_id, property_id)
    references contracts (id, company_id, property_id),
  foreign key (contract_id, bed_id) references contract_beds
);
create unique index one_assignment_per_bed on assignments (bed_id) where ended_at is null;
create unique index one_assignment_per_worker on assignments (worker_id) where ended_at is null;
create index assignments_open on assignments (contract_id) where ended_at is null;
create index assignments_history on assignments (worker_id, id);
`;
