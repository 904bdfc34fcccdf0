export const documents = `
-- A certificate's status and last day follow from its assignment, so neither is stored.
create table certificates (
  id bigint generated always as identity primary key,
  assignment_id bigint not null unique references assignments,
  number text not null unique,
  issued_at date not null
);
`;
