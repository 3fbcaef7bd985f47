import type { IoFailure, Outcome } from '../ports/imageIo';
import { Problem, type ProblemCode } from '../problem';

const GONE = ['ENOENT', 'ENOTDIR', 'ENODEV', 'ENXIO', 'ENOTCONN'];
const DENIED = ['EACCES', 'EPERM', 'ESTALE'];
const BAD_NAME = ['EINVAL', 'EILSEQ', 'ENAMETOOLONG', 'ERENAMED'];

export const isDiskFull = (errno: string | undefined) => errno === 'ENOSPC' || errno === 'EDQUOT';

function imageCode({ errno }: IoFailure): ProblemCode {
  if (GONE.includes(errno) || DENIED.includes(errno) || errno === 'EISDIR') return 'file-unavailable';
  return errno === 'EOF' ? 'image-changed' : 'image-read-failed';
}

function destinationCode({ errno, operation }: IoFailure): ProblemCode {
  if (GONE.includes(errno)) return 'destination-unavailable';
  // Access is decided when a file is opened. Some drivers answer any failed write with EPERM.
  if (DENIED.includes(errno) && operation !== 'write') return 'destination-access-lost';
  if (isDiskFull(errno)) return 'destination-full';
  if (errno === 'EROFS') return 'destination-read-only';
  if (errno === 'EEXIST' || errno === 'ENOTEMPTY') return 'destination-not-empty';
  if (operation === 'create' && BAD_NAME.includes(errno)) return 'name-refused';
  return operation === 'open' || operation === 'list' ? 'destination-unavailable' : 'write-failed';
}

export function throwIfFailed({ failure }: { failure?: IoFailure }): void {
  if (failure) throw problemOf(failure);
}

function problemOf(failure: IoFailure): Problem {
  if (failure.errno === 'ECANCELED') return new Problem('cancelled');
  if (failure.side === 'image') return new Problem(imageCode(failure), {}, { cause: failure });
  return new Problem(destinationCode(failure), failure.path ? { path: failure.path } : {}, { cause: failure });
}

export function valueOf<Value>(outcome: Outcome<Value>): Value {
  if (outcome.failure) throw problemOf(outcome.failure);
  return outcome.value;
}
