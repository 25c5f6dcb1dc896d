import { listMealsSince } from '@/db/mealReads';
import { type DateRange, resolveRangeStart } from '@/domain/dateRange';
import type { PatientDetails } from '@/domain/report/reportForm';
import { createReportFileName, renderReportHtml } from '@/domain/report/reportHtml';
import { useClock } from '@/providers/ClockProvider';
import { useDatabase } from '@/providers/DatabaseContext';
import { useServices } from '@/providers/ServicesContext';

type ShareReport = (
  range: DateRange,
  patient: PatientDetails,
  format: 'html' | 'pdf',
) => Promise<void>;

export function useShareReport(): ShareReport {
  const database = useDatabase();
  const { fileSharing } = useServices();
  const { timeZone, uses24HourClock } = useClock();

  return async (range, patient, format) => {
    const createdAt = Date.now();
    const rangeStart = resolveRangeStart(range, createdAt);
    const mealsNewestFirst = await database.read((orm) => listMealsSince(orm, rangeStart));
    const report = renderReportHtml({
      mealsNewestFirst,
      rangeStart,
      createdAt,
      timeZone,
      uses24HourClock,
      patient,
    });

    const fileName = createReportFileName(createdAt, format);
    if (format === 'pdf') await fileSharing.sharePdf(fileName, report);
    else await fileSharing.shareText(fileName, report, 'html');
  };
}
