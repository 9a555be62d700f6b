import { formatCount } from '@all-one/domain/common';
import { friendshipEntity } from '@all-one/domain/social';
import { selectByKeys } from '@all-one/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQuery, useVisibleModules } from '../../services';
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
import { MODULE_APPEARANCES } from '../../ui/modules';

const TAB_MODULE_NAMES = ['plan', 'money', 'fitness'];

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
  const moduleNames = useVisibleModules()?.filter((name) => !TAB_MODULE_NAMES.includes(name));
  const requestCount = useQuery(selectByKeys(friendshipEntity, 'status', ['incoming']))?.length ?? 0;
  return (
    <Screen variant="tab" title="More">
      <ScrollBody>
        {moduleNames?.map((name) => {
          const { label, description, icon } = MODULE_APPEARANCES[name];
          return (
            <DestinationRow
              key={name}
              title={label}
              subtitle={description}
              href={`/${name}`}
              icon={icon}
              accent={name}
            />
          );
        })}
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
