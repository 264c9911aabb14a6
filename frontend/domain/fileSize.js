import { UserFacingError } from './errors';

export const MEGABYTE = 1_000_000;

export function validateFileSize(byteCount, maxByteCount) {
  if (byteCount <= maxByteCount) return;
  throw new UserFacingError(
    `This file is too large: ${Math.ceil(byteCount / MEGABYTE)} MB, and the limit is ${maxByteCount / MEGABYTE} MB.`,
  );
}
