import { newId } from '../ids';
import type { ImageIo, TaskProgress } from '../ports/imageIo';
import { throwIfCancelled } from '../problem';

export interface TaskControl {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

/** Runs one long native call, with its progress and its cancel wired up. */
export async function runTask<Result>(
  io: ImageIo,
  { signal, onProgress }: TaskControl,
  call: (taskId: string) => Promise<Result>,
): Promise<Result> {
  throwIfCancelled(signal);
  const taskId = newId();
  // A cancel that does not arrive only lets this one call run to its end.
  const cancel = () => void io.cancel(taskId).catch(() => undefined);
  const subscription = io.addListener('onProgress', (progress) => {
    if (progress.taskId === taskId) onProgress?.(progress);
  });
  signal?.addEventListener('abort', cancel);
  try {
    return await call(taskId);
  } finally {
    signal?.removeEventListener('abort', cancel);
    subscription.remove();
  }
}
