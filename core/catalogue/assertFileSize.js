import { LIMITS } from '../limits.js';
import { RuleError } from '../RuleError.js';

/** Separate from openWorkbook, so that a caller can check `byteCount` without loading xlsx or reading the file. */
export function assertFileSize(byteCount) {
  if (byteCount > LIMITS.importBytes) {
    throw new RuleError('importing.errors.tooLarge', { megabytes: LIMITS.importBytes / 2 ** 20 });
  }
}
