import { format } from 'date-fns/format';

export function formatDateTime(timestamp: string): string {
  return format(new Date(timestamp), 'd MMM yyyy, HH:mm');
}

export function describeLastBackup(lastBackupAt: string | null): string {
  return lastBackupAt === null ? 'No backup file yet' : `Backup file made ${formatDateTime(lastBackupAt)}`;
}
