import { newId } from '../ids';
import type { ImageIo } from '../ports/imageIo';
import { throwIfFailed } from './failures';
import { type ImageFile, requireUnchanged } from './imageFile';
import { StepList } from './stepList';
import { runTask, type TaskControl } from './task';

/** A native SHA-256 that has been fed the image from its start up to `position`. */
export interface RunningDigest {
  readonly id: string;
  position: number;
}

/**
 * The SHA-256 of a whole image. `feedFirst` lets a copy feed the digest with the bytes that it reads anyway;
 * what it leaves is then read here.
 */
export async function hashImage(
  io: ImageIo,
  image: ImageFile,
  control: TaskControl = {},
  feedFirst?: (digest: RunningDigest) => Promise<void>,
): Promise<string> {
  const digest = { id: newId(), position: 0 };
  let sha256: string;
  try {
    await feedFirst?.(digest);
    const rest = new StepList();
    rest.addImageRange({ offset: digest.position, length: image.sizeBytes - digest.position }, { hash: true });
    const pass = { digestId: digest.id, image: image.place, steps: rest.steps };
    throwIfFailed(await runTask(io, control, (taskId) => io.hash({ taskId, ...pass })));
  } finally {
    sha256 = await io.finishDigest(digest.id);
  }
  await requireUnchanged(io, image);
  return sha256;
}
