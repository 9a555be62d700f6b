import { formatCount } from '@all-one/domain/common';
import { friendshipEntity } from '@all-one/domain/social';
import { selectByKeys } from '@all-one/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQuery } from '../../services';
import {
  AccentProvider,
  Icon,
  IconTile,
  ListRow,
  Screen,
  ScrollBody,
  SectionHeader,
  type AccentName,
  type IconName,
} from '../../ui';

interface DestinationRowProps {
  readonly title: string;
  readonly subtitle: string;
  readonly href: string;
  readonly icon: IconName;
  readonly accent: AccentName;
}

function DestinationRow({ href, icon, accent, ...props }: DestinationRowProps): ReactNode {
  return (
    <AccentProvider accent={accent}>
      <ListRow
        {...props}
        leading={<IconTile name={icon} size={48} />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => router.navigate(href)}
      />
    </AccentProvider>
  );
}

export function MoreScreen(): ReactNode {
  const requestCount = useQuery(selectByKeys(friendshipEntity, 'status', ['incoming']))?.length ?? 0;
  return (
    <Screen variant="tab" title="More">
      <ScrollBody>
        <DestinationRow
          title="Calendar"
          subtitle="Events and routines"
          href="/calendar"
          icon="calendar-month-outline"
          accent="calendar"
        />
        <DestinationRow
          title="Meals"
          subtitle="The week's menu and nutrition"
          href="/meals"
          icon="silverware-fork-knife"
          accent="meals"
        />
        <DestinationRow
          title="Shopping"
          subtitle="Lists to tick off together"
          href="/shopping"
          icon="cart-outline"
          accent="shopping"
        />
        <DestinationRow
          title="Watch"
          subtitle="Films and series to see"
          href="/watch"
          icon="movie-open-outline"
          accent="watch"
        />
        <SectionHeader title="You" />
        <DestinationRow
          title="Friends"
          subtitle={
            requestCount > 0 ? `${formatCount(requestCount, 'request')} waiting` : 'People you share with'
          }
          href="/friends"
          icon="account-multiple-outline"
          accent="friends"
        />
        <DestinationRow
          title="Settings"
          subtitle="Currency, units, targets and account"
          href="/settings"
          icon="cog-outline"
          accent="home"
        />
      </ScrollBody>
    </Screen>
  );
}
