import { GrpcStatus } from 'firebase-admin/firestore';

const WRITE_CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Returns true when a commit failed because another writer locked or changed one of its documents. */
export function isWriteConflict(error: unknown): boolean {
  return WRITE_CONFLICT_CODES.includes((error as { code?: unknown }).code);
}
