import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

const SQLITE_BUSY = 5;

/**
 * Keeps other processes out of a folder until the result is called. Node has no file lock, but its SQLite takes
 * one from the system, which also frees it after `kill -9`, so that no lock is ever stale.
 */
export function lockFolder(folder: string): () => void {
  const lock = new DatabaseSync(join(folder, 'lock'));
  try {
    lock.exec('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { errcode?: number }).errcode !== SQLITE_BUSY) throw error;
    throw new Error(
      `Another server is using ${folder}. Stop it, choose another WASTE_DATA_DIR, or set DATABASE_URL to run several copies.`,
      { cause: error },
    );
  }
  return () => lock.close();
}
