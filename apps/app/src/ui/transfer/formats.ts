import { getLocalTime } from '@all-one/domain/common';
import type * as FormatsModule from '@all-one/formats';
import { useCommandContext, useServices, useSession } from '../../services';

export type Formats = typeof FormatsModule;

/** The parsers are large, so they stay out of the entry bundle and are evaluated on first use. */
export function loadFormats(): Promise<Formats> {
  return import('@all-one/formats');
}

/** Returns a function that reads the current time and connection state when it is called. */
export function useEnvironmentGetter(): () => FormatsModule.TransferEnvironment {
  const { store } = useSession();
  const { clock, titleCatalog } = useServices();
  const context = useCommandContext();
  return () => ({
    store,
    context,
    now: getLocalTime(clock.getTime(), clock.localTime.getSnapshot().timeZone),
    titleCatalog: store.status.getSnapshot().connection === 'offline' ? undefined : titleCatalog,
  });
}
