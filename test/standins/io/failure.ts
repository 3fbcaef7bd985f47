import type { IoFailure, Outcome } from '../../../src/core/ports/imageIo';

type Where = Omit<IoFailure, 'errno'>;

class IoError extends Error {
  constructor(readonly failure: IoFailure) {
    super(failure.errno);
  }
}

export const errnoOf = (error: unknown) => (error as NodeJS.ErrnoException).code ?? 'EIO';

export const ioError = (where: Where, errno: string) => new IoError({ ...where, errno });

/** Says of whatever `work` throws where it happened. */
export async function at<Result>(where: Where, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof IoError ? error : ioError(where, errnoOf(error));
  }
}

export async function outcomeOf<Value>(work: Promise<Value>): Promise<Outcome<Value>> {
  try {
    return { value: await work };
  } catch (error) {
    if (error instanceof IoError) return { failure: error.failure };
    throw error;
  }
}

export async function failureOf(work: Promise<unknown>): Promise<{ failure?: IoFailure }> {
  const { failure } = await outcomeOf(work);
  return failure ? { failure } : {};
}
