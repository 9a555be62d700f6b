create table titles (
  external_id text primary key,
  type text not null check (type in ('movie', 'series')),
  title text not null,
  year integer,
  runtime_minutes integer,
  rating numeric(3, 1),
  rating_source text,
  popularity real not null,
  -- The title without case, accents, spaces or punctuation.
  compact_title text not null,
  search_words tsvector not null
);
create index titles_search_words_idx on titles using gin (search_words);
