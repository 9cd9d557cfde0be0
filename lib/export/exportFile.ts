import type { AllData } from '@/lib/database/allData';
import type { CalendarDate } from '@/lib/domain/calendarDate';
import type { SharedFile } from '@/lib/services/services';

import { serializeCsvExport } from './csvExport';
import { serializeJsonExport } from './jsonExport';

export type ExportFormat = 'json' | 'csv';

export function createExportFile(
  format: ExportFormat,
  data: AllData,
  today: CalendarDate,
  exportedAt: string,
): SharedFile {
  const name = `checkins-${today}.${format}`;
  return format === 'json'
    ? { name, mimeType: 'application/json', content: serializeJsonExport(data, exportedAt) }
    : { name, mimeType: 'text/csv', content: serializeCsvExport(data.checkIns) };
}
