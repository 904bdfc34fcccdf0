export const properties = `
create table properties (
  id bigint generated always as identity primary key,
  owner_id bigint not null references users,
  name text not null,
  city text not null,
  district text not null,
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  licence_no text not null,
  licence_expiry date not null,
  -- The expiry that the owner and staff were last warned of.
  warned_expiry date,
  -- A renewed licence that waits for review.
  renewal_no text,
  renewal_expiry date check ((renewal_expiry is null) = (renewal_no is null)),
  status text not null check (status in ('draft', 'review', 'live', 'rejected', 'suspended')),
  reject_reason text,
  amenities text[] not null,
  gender_designation text not null check (gender_designation in ('male', 'female')),
  -- Both counts are written only by the triggers on beds and contract_beds.
  bed_count integer not null default 0,
  free_beds integer not null default 0 check (free_beds between 0 and bed_count),
  created_at timestamptz(3) not null
);
create index properties_owner on properties (owner_id);

create table rooms (
  id bigint generated always as identity primary key,
  property_id bigint not null references properties,
  label text not null,
  search_label text not null,
  -- The room's place in its property when sorted by label.
  position integer not null,
  bed_count integer not null check (bed_count between 1 and 12),
  unique (property_id, label),
  unique (property_id, position),
  unique (id, property_id)
);

-- A property's beds are made together in the order of their rooms, so their ids sort by place.
create table beds (
  id bigint generated always as identity primary key,
  room_id bigint not null,
  property_id bigint not null,
  label text not null,
  position integer not null check (position between 1 and 12),
  out_of_service boolean not null default false,
  foreign key (room_id, property_id) references rooms (id, property_id),
  unique (room_id, position),
  unique (property_id, id)
);

create table prices (
  property_id bigint not null references properties,
  effective_from date not null,
  bed_rate_halalas integer not null check (bed_rate_halalas > 0),
  fees jsonb not null,
  per_bed_halalas integer not null check (per_bed_halalas >= bed_rate_halalas),
  primary key (property_id, effective_from)
);

create table property_photos (
  id bigint generated always as identity primary key,
  property_id bigint not null references properties,
  added_by bigint not null references users,
  file_key text not null,
  thumbnail_key text not null
);
create index property_photos_property on property_photos (property_id, id);

create table ratings (
  id bigint generated always as identity primary key,
  worker_id bigint not null references workers,
  property_id bigint not null references properties,
  month text not null check (month ~ '^[0-9]{4}-[0-9]{2}$'),
  stars integer not null check (stars between 1 and 5),
  comment text check (char_length(comment) <= 300),
  unique (worker_id, property_id, month)
);
create index ratings_property on ratings (property_id, id);
`;
