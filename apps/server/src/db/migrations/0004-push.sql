-- A token goes with its session: at sign-out, at revocation and with the account.
create table push_tokens (
  token text primary key,
  session_id text not null unique references "session" on delete cascade
);

-- Messages that Expo has accepted, and whose receipts have not been read.
create table push_tickets (
  id text primary key,
  token text not null references push_tokens on delete cascade,
  created_at timestamptz not null
);
create index push_tickets_token_idx on push_tickets (token);

-- Until expires_at, what the actor does in the space does not notify the recipient again.
create table push_cooldowns (
  recipient_id text not null references profiles on delete cascade,
  actor_id text not null references profiles on delete cascade,
  -- The shared item or, for a friend request, the recipient's private space.
  space_id text collate "C" not null references spaces on delete cascade,
  expires_at timestamptz not null,
  primary key (space_id, actor_id, recipient_id)
);
create index push_cooldowns_actor_id_idx on push_cooldowns (actor_id);
create index push_cooldowns_recipient_id_idx on push_cooldowns (recipient_id);
