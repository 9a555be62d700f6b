-- A row is deleted when its link is used or withdrawn, once it has expired, and with the inviter's account.
create table invites (
  id uuid primary key,
  token_hash text not null unique,
  inviter_id text not null references profiles on delete cascade,
  -- The item that accepting also shares.
  space_id text collate "C" references spaces on delete set null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index invites_inviter_id_idx on invites (inviter_id);
create index invites_space_id_idx on invites (space_id);
