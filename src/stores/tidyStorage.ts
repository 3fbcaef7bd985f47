import { newDownloadJob, withState } from '../core/download/downloadJob';
import { locateImage } from '../core/io/imageFile';
import type { StoredFile } from '../core/ports';
import type { Context } from './context';
import { COPY_PREFIX } from './imageRecord';

/** A transfer with no job is what a cancel left behind, unless the job's record was lost. */
async function settleTransfer({ saved, fetcher, storage }: Context, stored: StoredFile[]): Promise<void> {
  const keptId = saved.get('kept')?.id;
  const { transfer } = await fetcher.status();
  if (!transfer || transfer.id === saved.get('download')?.id) return;

  const { id, response, receivedBytes } = transfer;
  const fileName = stored.find((file) => file.id === id)?.fileName;
  if (id !== keptId && saved.unreadable.size > 0 && !saved.get('download') && response && fileName) {
    const job = { ...newDownloadJob({ url: response.url, fileName, remote: response }), id, receivedBytes };
    return void saved.note('download', withState(job, 'paused'));
  }
  await fetcher.pause();
  if (id !== keptId) await storage.remove(id);
  await fetcher.forget();
}

/** A whole download whose record is lost becomes the kept image again. */
async function adoptLostDownload({ saved, storage, io }: Context, strays: StoredFile[]): Promise<void> {
  const downloads = strays
    .filter((file) => !file.id.startsWith(COPY_PREFIX) && file.sizeBytes > 0)
    .sort((a, b) => (a.id < b.id ? 1 : -1));
  const { id, fileName } =
    downloads.find((file) => file.id === saved.get('settings')?.lastImageId) ?? downloads[0] ?? {};
  if (!id || !fileName) return;
  const { sizeBytes, modifiedMs } = await locateImage(io, storage.placeOf(id, fileName));
  saved.commit('kept', { id, origin: 'link', fileName, sizeBytes, modifiedMs });
}

/** At launch, makes the app's storage agree with its records again, whenever and however the last run ended. */
export async function tidyStorage(context: Context): Promise<void> {
  const { saved, storage } = context;
  const picked = saved.get('picked');
  const extraction = saved.get('extraction');
  const isStillNeeded = extraction?.imageId === picked?.id && extraction?.state !== 'completed';
  if (picked?.id.startsWith(COPY_PREFIX) && !isStillNeeded) saved.note('picked', undefined);

  if (saved.get('kept') && saved.get('download')?.id === saved.get('kept')?.id) saved.note('download', undefined);

  await settleTransfer(context, await storage.list());
  const stored = await storage.list();
  const strays = () =>
    stored.filter(({ id }) => (['kept', 'picked', 'download'] as const).every((key) => saved.get(key)?.id !== id));
  const hasKeptFile = stored.some(({ id, sizeBytes }) => id === saved.get('kept')?.id && sizeBytes > 0);
  if (!hasKeptFile) await adoptLostDownload(context, strays());
  for (const { id } of strays()) await storage.remove(id);
}
