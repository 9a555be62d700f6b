create extension if not exists pg_trgm;

create table titles (
  external_id text primary key,
  source text not null,
  type text not null check (type in ('movie', 'series')),
  title text not null,
  year integer,
  runtime_minutes integer,
  rating real,
  vote_count integer,
  imdb_id text,
  -- The path and query of the artwork on the source's image host.
  poster_path text,
  -- From 0 to 100, comparable across sources.
  popularity real not null,
  -- The title without case, accents, spaces, punctuation or a leading article.
  compact_title text not null,
  search_words tsvector not null
);
-- Without fastupdate, a search never has to scan the pending entries of a load.
create index titles_search_words_idx on titles using gin (search_words) with (fastupdate = off);
create index titles_compact_title_idx on titles (compact_title, popularity desc);
create index titles_imdb_id_idx on titles (imdb_id) where imdb_id is not null;

-- Short prefixes and misspellings match too many rows of the whole table, so they are looked up here.
create materialized view popular_titles as
select external_id, type, title, year, popularity, compact_title, search_words
from titles
order by popularity desc, external_id
limit 30000;
create unique index popular_titles_external_id_idx on popular_titles (external_id);
create index popular_titles_search_words_idx on popular_titles using gin (search_words) with (fastupdate = off);
create index popular_titles_trigram_idx on popular_titles using gin (compact_title gin_trgm_ops) with (fastupdate = off);

create table posters (
  external_id text primary key references titles on delete cascade,
  source_path text not null,
  status text not null check (status in ('fetching', 'stored', 'failed')),
  content_type text,
  content bytea,
  -- When another fetch may start. Null once the poster is stored.
  retry_at timestamptz
);
