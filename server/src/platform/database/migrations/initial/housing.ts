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
-- Room on each page lets a check-in rewrite its rows without touching an index.
) with (fillfactor = 50);
-- Open rows collide on their nulls, and ended ones differ by id. Partial indexes would say the same,
-- but once they have looked empty the planner scans a whole one for each bed or worker it looks up.
create unique index one_assignment_per_bed
  on assignments (bed_id, ended_at, (case when ended_at is not null then id end)) nulls not distinct;
create unique index one_assignment_per_worker
  on assignments (worker_id, ended_at, (case when ended_at is not null then id end)) nulls not distinct;
create index assignments_contract on assignments (contract_id, ended_at, worker_id);
`;
