-- One row. After a restore from a backup, `update sync_epoch set id = default` makes devices download afresh.
create table sync_epoch (
  id uuid not null default gen_random_uuid()
);
create unique index sync_epoch_single_row_idx on sync_epoch ((true));
insert into sync_epoch default values;

create table spaces (
  id text collate "C" primary key,
  owner_id text not null references profiles on delete cascade,
  -- Raised once per changed record, under this row's lock.
  version bigint not null default 0,
  -- Of the live records, for the limits on a space.
  record_count integer not null default 0,
  content_length bigint not null default 0
);
create index spaces_owner_id_idx on spaces (owner_id);

-- Everyone with access to a space, its owner included.
create table members (
  space_id text collate "C" not null references spaces on delete cascade,
  user_id text not null references profiles on delete cascade,
  primary key (space_id, user_id)
);
create index members_user_id_idx on members (user_id);

create table records (
  space_id text collate "C" not null references spaces on delete cascade,
  entity text collate "C" not null,
  id text collate "C" not null,
  parent_id text collate "C",
  version bigint not null,
  -- Not jsonb: SQL never looks inside these, and converting them back to text would dominate a download.
  fields json,
  stamps json not null,
  added_by text,
  deletion_mark text,
  -- Epoch milliseconds, like the stamps.
  deleted_at bigint,
  -- Bounds a response without reading the fields that it leaves out.
  content_bytes integer not null generated always as (coalesce(octet_length(fields::text), 0)) stored,
  primary key (space_id, entity, id),
  check ((deletion_mark is null) = (deleted_at is null)),
  check (fields is not null or deletion_mark is not null)
);
-- While spaces are small, the planner rates all indexes on space_id alike, and the wrong one reads a whole
-- space per lookup. So each has its own name for byte order ("C", "POSIX", ucs_basic), and a statement
-- selects an index by comparing in that collation.
create unique index records_version_idx on records (space_id collate "POSIX", version);
create index records_parent_idx on records (space_id collate ucs_basic, parent_id, entity)
  where parent_id is not null;
create index records_erasable_idx on records (deleted_at) where deleted_at is not null and fields is not null;
-- These records are keyed by a user id, so this finds every copy of a user's profile.
create index records_profile_copy_idx on records (id) where entity in ('member', 'friendship');

create table outboxes (
  user_id text not null references profiles on delete cascade,
  id text not null,
  last_number bigint not null default 0,
  last_transaction_id text not null default '',
  last_stamp bigint not null default 0,
  used_at timestamptz not null default now(),
  -- Kept until a later request shows that the device has received them.
  rejections jsonb not null default '[]',
  primary key (user_id, id)
);

create table friendships (
  requester_id text not null references profiles on delete cascade,
  addressee_id text not null references profiles on delete cascade,
  status text not null check (status in ('pending', 'accepted', 'declined')),
  created_at timestamptz not null,
  primary key (requester_id, addressee_id),
  check (requester_id <> addressee_id)
);
create unique index friendships_pair_idx on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
create index friendships_addressee_id_idx on friendships (addressee_id);
