import Sqlite from 'better-sqlite3';

/**
 * Locks a file against other processes. Returns the function that unlocks it, or null if another process holds it.
 * Node has no file locks, so this holds SQLite's, which the system releases even if the process is killed.
 */
export function tryLock(file: string): (() => void) | null {
  const holder = new Sqlite(file, { timeout: 0 });
  try {
    holder.exec('pragma journal_mode = memory; begin immediate');
    return () => void holder.close();
  } catch (error) {
    holder.close();
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
