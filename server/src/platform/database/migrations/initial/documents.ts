export const documents = `
-- A certificate's status and last day follow from its assignment, so neither is stored.
create table certificates (
  id bigint generated always as identity primary key,
  assignment_id bigint not null unique references assignments,
  company_id bigint not null references companies,
  number text not null unique,
  issued_at date not null
);
create index certificates_company on certificates (company_id, id);

create table compliance_documents (
  id bigint generated always as identity primary key,
  property_id bigint not null references properties,
  kind text not null check (kind in ('licence', 'inspection')),
  file_key text not null,
  uploaded_on date not null,
  unique (property_id, kind)
);
`;
