import { defineEntity, type Row } from '@all-one/sync';
import { type, type Type } from 'arktype';
import {
  createIntegerType,
  createNameType,
  createTextType,
  dateType,
  noteType,
  orderType,
} from '../common/index.ts';
import { externalIdType, posterUrlType, titleKindType } from '../titles/catalog.ts';

export const MAX_STARS = 5;
/** Also bounds seasons, which some series number by year. */
const MAX_EPISODE_NUMBER = 99_999;

const yearTextType: Type<string> = type(/^\d{0,4}$/);

export const episodeType = type({
  season: createIntegerType(1, MAX_EPISODE_NUMBER),
  episode: createIntegerType(1, MAX_EPISODE_NUMBER),
});

export const watchListEntity = defineEntity({
  name: 'watchList',
  shareable: true,
  fields: () => type({ name: createNameType('Enter a name') }),
});

/** Its id is its `externalId`. It copies the catalogue's facts, so that it is complete offline. */
export const watchItemEntity = defineEntity({
  name: 'watchItem',
  parent: watchListEntity,
  fields: () =>
    type({
      externalId: externalIdType,
      title: createNameType('Enter a title'),
      year: yearTextType.default(''),
      type: titleKindType,
      posterUrl: posterUrlType.or('null').default(null),
      runtime: createTextType(20).or('null').default(null),
      rating: createTextType(20).or('null').default(null),
      ratingSource: createTextType(100).or('null').default(null),
      voteCount: 'number.integer >= 0 | null = null',
      watched: 'boolean = false',
      /** Written together with `watched`. Null for a watched title means that the date is unknown. */
      watchedOn: dateType.or('null').default(null),
      /** The episode of a series that was watched last. */
      lastEpisode: episodeType.or('null').default(null),
      note: noteType.default(''),
      order: orderType,
    }),
  indexes: { watchedOn: ({ watched, watchedOn }) => (watched ? watchedOn : null) },
});

/** The stars of the user who added it: each member of a shared list has their own. */
export const watchRatingEntity = defineEntity({
  name: 'watchRating',
  parent: watchItemEntity,
  fields: () =>
    type({ stars: type.enumerated(0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, null).as<number | null>() }),
});

export const watchEntities = [watchListEntity, watchItemEntity, watchRatingEntity];

export type WatchList = Row<typeof watchListEntity>;
export type WatchItem = Row<typeof watchItemEntity>;
export type Episode = typeof episodeType.infer;
