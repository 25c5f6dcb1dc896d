import { commonText } from '@/locales/en/common';
import { reportText } from '@/locales/en/report';
import { formatDateWithYear, formatIsoDate, formatUtcOffset } from '@/utils/dateFormatting';
import { html, type SafeHtml } from '@/utils/html';
import { formatDecimal } from '@/utils/numberFormatting';

import type { Meal } from '../meal';
import { renderDiary } from './diaryHtml';
import { convertToKilograms, groupMealsByDay } from './reportFigures';
import type { PatientDetails } from './reportForm';
import { reportStyles } from './reportStyles';
import { renderSummary } from './summaryHtml';

export interface ReportInput {
  mealsNewestFirst: readonly Meal[];
  /** Null for a report on the whole log. */
  rangeStart: number | null;
  createdAt: number;
  timeZone: string | null;
  uses24HourClock: boolean;
  patient: PatientDetails;
}

export function createReportFileName(createdAt: number, extension: 'html' | 'pdf'): string {
  return `enzyme-log-${formatIsoDate(createdAt)}.${extension}`;
}

function renderHeader({
  mealsNewestFirst,
  rangeStart,
  createdAt,
  timeZone,
  patient,
}: ReportInput): SafeHtml {
  const start = rangeStart ?? mealsNewestFirst.at(-1)?.eatenAt ?? createdAt;
  const end = Math.max(createdAt, mealsNewestFirst[0]?.eatenAt ?? createdAt);
  const weight =
    patient.weight === null ? '' : `${formatDecimal(patient.weight)} ${patient.weightUnit}`;
  const patientLine = [patient.patientName, weight].filter(Boolean).join(' · ');

  return html`<header>
    <h1>${reportText.title}</h1>
    ${patientLine && html`<p class="patient">${patientLine}</p>`}
    <p>
      ${reportText.formatPeriod(formatDateWithYear(start), formatDateWithYear(end), timeZone ?? formatUtcOffset(createdAt))}
    </p>
    <p class="note">${reportText.origin} ${commonText.disclaimer}.</p>
  </header>`;
}

/** Renders one self-contained document, with no script and no external request. */
export function renderReportHtml(input: ReportInput): string {
  const { weight, weightUnit } = input.patient;
  const weightKg = weight === null ? null : convertToKilograms(weight, weightUnit);
  const days = groupMealsByDay([...input.mealsNewestFirst].reverse());
  const content =
    days.length === 0
      ? html`<p>${reportText.noMeals}</p>`
      : html`${renderSummary(days, weightKg)}${renderDiary(days, input.uses24HourClock)}`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${reportText.title} ${formatIsoDate(input.createdAt)}</title>
        ${reportStyles}
      </head>
      <body>
        ${renderHeader(input)} ${content}
      </body>
    </html>`.toString();
}
