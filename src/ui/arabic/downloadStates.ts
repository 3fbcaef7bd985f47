import type { DownloadJob } from '../../core/download/downloadJob';

export const DOWNLOAD_STATES: Record<DownloadJob['state'], string> = {
  queued: 'جارٍ التنزيل',
  running: 'جارٍ التنزيل',
  paused: 'التنزيل متوقف مؤقتًا',
  failed: 'تعذّر التنزيل',
  completed: 'اكتمل التنزيل',
  cancelled: 'أُلغي التنزيل',
};
