import type { SyncProgress } from '@/domain/connection/connection';
import { computeExpiresAt, MAX_SYNCED_RIDE_COUNT } from '@/domain/connection/sync-policy';
import type { LibraryRecord, PlatformSource } from '@/domain/library/library-record';

import type { PlatformContext } from '../platform-context';
import type { ListPage, PlatformClient } from '../platform-gateway';

interface ListSync<Entry> {
  phase: SyncProgress['phase'];
  fetchPage: (pageNumber: number) => Promise<ListPage<Entry>>;
  /** Paging stops after the page that reaches this count. */
  maxCount?: number;
  repository: {
    listRecords: () => Promise<LibraryRecord[]>;
    upsertSummaries: (
      source: PlatformSource,
      summaries: (NoInfer<Entry> & Pick<LibraryRecord, 'expiresAt'>)[],
    ) => Promise<void>;
    deleteRecords: (ids: string[]) => Promise<void>;
  };
}

/**
 * Saves each page as it arrives, and deletes the unlisted records only after the last page, so a
 * failure halfway loses nothing.
 */
async function syncList<Entry extends { externalId: string }>(
  { source, clock, connectionStore }: PlatformContext,
  { phase, fetchPage, maxCount = Infinity, repository }: ListSync<Entry>,
) {
  const listedIds = new Set<string | null>();
  connectionStore.setProgress({ phase, completedCount: 0, totalCount: null });
  for (let pageNumber = 1; ; pageNumber++) {
    const { entries, isLastPage, totalCount } = await fetchPage(pageNumber);
    const expiresAt = computeExpiresAt(source, clock.now());
    const summaries = entries.map((entry) => ({ ...entry, expiresAt }));
    await repository.upsertSummaries(source, summaries);
    for (const { externalId } of entries) listedIds.add(externalId);
    connectionStore.setProgress({ phase, completedCount: listedIds.size, totalCount });
    if (isLastPage || listedIds.size >= maxCount) break;
  }

  const records = await repository.listRecords();
  const unlistedRecords = records.filter(
    (record) => record.source === source && !listedIds.has(record.externalId),
  );
  await repository.deleteRecords(unlistedRecords.map(({ id }) => id));
}

export async function syncRouteList(context: PlatformContext, client: PlatformClient) {
  const { fetchPage } = client.routes;
  await syncList(context, { phase: 'routes', fetchPage, repository: context.storage.routes });
}

const fetchEmptyPage = () => Promise.resolve({ entries: [], isLastPage: true, totalCount: null });

export async function syncRideList(context: PlatformContext, client: PlatformClient) {
  if (!client.rides) return;
  const { missingPermissions } = await context.connectionStore.readConnection();
  // An empty list deletes the rides of an earlier authorization that had the permission.
  const fetchPage = missingPermissions.includes('rides') ? fetchEmptyPage : client.rides.fetchPage;
  await syncList(context, {
    phase: 'rides',
    fetchPage,
    maxCount: MAX_SYNCED_RIDE_COUNT,
    repository: context.storage.rides,
  });
}
