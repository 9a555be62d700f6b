import type { Fields, Rejection } from '@all-one/sync';
import type { ColumnType, Generated } from 'kysely';

/** The columns that our own queries use. `db/migrations` has the full definitions. */
export interface Tables {
  user: { id: string; email: string; createdAt: Date };
  session: {
    id: string;
    userId: string;
    token: string;
    userAgent: string | null;
    expiresAt: Date;
    updatedAt: Date;
  };
  account: {
    id: string;
    userId: string;
    providerId: string;
    accountId: string;
    password: string | null;
    updatedAt: Date;
  };
  verification: { identifier: string; expiresAt: Date };
  rateLimit: { lastRequest: number };
  profiles: { user_id: string; handle: string; display_name: string };
  throttles: { key_hash: string; attempt_count: number; expires_at: Date };
  spaces: {
    id: string;
    owner_id: string;
    version: Generated<number>;
    record_count: Generated<number>;
    content_length: Generated<number>;
  };
  members: { space_id: string; user_id: string };
  records: {
    space_id: string;
    entity: string;
    id: string;
    parent_id: string | null;
    version: number;
    fields: Fields | null;
    stamps: Record<string, number>;
    added_by: string | null;
    deletion_mark: string | null;
    deleted_at: number | null;
  };
  outboxes: {
    user_id: string;
    id: string;
    last_number: Generated<number>;
    last_transaction_id: Generated<string>;
    last_stamp: Generated<number>;
    used_at: Generated<Date>;
    rejections: ColumnType<Rejection[], undefined, string>;
  };
  friendships: {
    requester_id: string;
    addressee_id: string;
    status: 'pending' | 'accepted' | 'declined';
    created_at: Date;
  };
  invites: {
    id: string;
    token_hash: string;
    inviter_id: string;
    space_id: string | null;
    created_at: Date;
    expires_at: Date;
  };
  push_tokens: { token: string; session_id: string };
  push_tickets: { id: string; token: string; created_at: Date };
  push_cooldowns: { space_id: string; actor_id: string; recipient_id: string; expires_at: Date };
  titles: {
    external_id: string;
    source: string;
    type: 'movie' | 'series';
    title: string;
    year: number | null;
    runtime_minutes: number | null;
    rating: number | null;
    vote_count: number | null;
    imdb_id: string | null;
    poster_path: string | null;
    popularity: number;
    compact_title: string;
    search_words: string;
  };
  posters: {
    external_id: string;
    source_path: string;
    status: 'fetching' | 'stored' | 'failed';
    content_type: string | null;
    content: Buffer | null;
    retry_at: Date | null;
  };
}
