import { formatCount } from '@all-one/domain/common';
import type { TitleDetail, TitleSummary } from '@all-one/domain/titles';
import type { ReactNode } from 'react';
import { HStack, Text, VStack } from '../../ui';
import { Poster } from '../../ui/watch/poster';
import { joinFacts, KIND_LABELS } from './title-text';

function Fact({ label, value, caption }: { label: string; value: string; caption?: string }): ReactNode {
  return (
    <VStack>
      <Text variant="bodySmall" tone="mutedText">
        {label}
      </Text>
      <Text variant="titleLarge">{value}</Text>
      {caption ? (
        <Text variant="bodySmall" tone="mutedText">
          {caption}
        </Text>
      ) : null}
    </VStack>
  );
}

export function TitleFacts({ detail }: { detail: TitleDetail }): ReactNode {
  const { type, runtime, rating, ratingSource, voteCount } = detail;
  return (
    <>
      <Fact label={type === 'series' ? 'Runtime per episode' : 'Runtime'} value={runtime ?? 'Unknown'} />
      <Fact
        label="Rating"
        value={rating === null ? 'Unknown' : `${rating} / 10`}
        caption={joinFacts(ratingSource, voteCount !== null && formatCount(voteCount, 'vote'))}
      />
    </>
  );
}

/** A large poster beside the title's type and year, with `children` under those. */
export function TitleOverview({ title, children }: { title: TitleSummary; children: ReactNode }): ReactNode {
  return (
    <HStack gap="lg">
      <Poster title={title} width={120} />
      <VStack fill gap="md">
        <Text variant="titleMedium" tone="accent">
          {joinFacts(KIND_LABELS[title.type], title.year)}
        </Text>
        {children}
      </VStack>
    </HStack>
  );
}
