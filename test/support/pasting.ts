import { compareWith, findPublished } from '../../src/core/fingerprint/published';
import { reasonOf } from '../../src/core/problem';

export function resultOfPasting(text, fileName, sha256) {
  try {
    return compareWith(findPublished(text, fileName), sha256);
  } catch (error) {
    return reasonOf(error).code;
  }
}
