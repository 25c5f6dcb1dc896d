import { commonText } from './common';

export const exportText = {
  title: 'Export',
  introduction: 'A report for your clinician: a one-page summary, then your meals day by day.',
  patientSection: 'Shown on the report, not stored',
  patientName: 'Your name (optional)',
  weight: 'Weight (optional)',
  weightUnit: 'Weight unit',
  weightUnits: { kg: 'kg', lb: 'lb' },
  weightHelp: 'With a weight, the report adds lipase units per kg.',
  privacyNote:
    'The report is made on this phone and includes your meal names and notes. ' +
    'Anyone you share it with can read it.',
  create: 'Create report',
  sharePdf: 'Share as PDF',
  failed: "Couldn't create the report. Check that your phone has free storage.",
  formatMealCount: (count: number): string =>
    count === 0 ? 'No meals in this range' : `${commonText.formatMeals(count)} in this range`,
};
