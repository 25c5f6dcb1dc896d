import { clsx } from 'clsx';

import { commonText, outcomeText } from '@/locales/en/common';
import { reportText } from '@/locales/en/report';
import { formatDateWithWeekday, formatTime } from '@/utils/dateFormatting';
import { html, type HtmlValue, type SafeHtml } from '@/utils/html';
import { formatDecimal } from '@/utils/numberFormatting';

import { calculateLipasePerGFat, calculateTotalLipase, calculateUnitsPerGram } from '../dose';
import { formatDoses, formatUnits } from '../doseFormatting';
import type { Meal } from '../meal';
import type { MealTotals } from '../mealTotals';
import type { LoggedDay } from './reportFigures';

type DiaryColumn = keyof typeof reportText.diaryColumns;

/** Each name is also the CSS class of the column's cells. */
const DIARY_COLUMNS = Object.keys(reportText.diaryColumns) as DiaryColumn[];

const headingCells = DIARY_COLUMNS.map(
  (column) => html`<th class="${column}">${reportText.diaryColumns[column]}</th>`,
);

function renderCells(cells: Record<DiaryColumn, HtmlValue>): SafeHtml[] {
  return DIARY_COLUMNS.map((column) => html`<td class="${column}">${cells[column]}</td>`);
}

function renderNotesRow(notes: string): SafeHtml {
  return html`<tr>
    <td></td>
    <td class="notes" colspan="${DIARY_COLUMNS.length - 1}">${notes}</td>
  </tr>`;
}

function renderMealRow(meal: Meal, uses24HourClock: boolean): SafeHtml {
  const cells = renderCells({
    time: formatTime(meal.eatenAt, uses24HourClock),
    meal: [
      meal.name,
      meal.estimateSource === 'ai_confirmed' && html`<small>${reportText.aiEstimate}</small>`,
    ],
    fat: formatDecimal(meal.fatG),
    protein: formatDecimal(meal.proteinG),
    carbs: meal.carbsG !== null && formatDecimal(meal.carbsG),
    dose: formatDoses(meal.doses, '\n'),
    lipase: formatUnits(calculateTotalLipase(meal.doses)),
    ratio: formatUnits(calculateLipasePerGFat(meal)),
    outcome: outcomeText[meal.outcome],
  });
  const classNames = clsx({
    failure: meal.outcome === 'didnt_work',
    unrated: meal.outcome === 'unrated',
    annotated: meal.notes !== null,
  });
  return html`<tr class="${classNames}">
      ${cells}
    </tr>
    ${meal.notes !== null && renderNotesRow(meal.notes)}`;
}

function renderTotalsRow({ fatG, proteinG, pills, lipaseUnits }: MealTotals): SafeHtml {
  const cells = renderCells({
    time: null,
    meal: reportText.dayTotal,
    fat: formatDecimal(fatG),
    protein: formatDecimal(proteinG),
    // Carbs are optional, so their sum could understate the day.
    carbs: null,
    dose: commonText.formatPills(pills),
    lipase: formatUnits(lipaseUnits),
    ratio: formatUnits(calculateUnitsPerGram(lipaseUnits, fatG)),
    outcome: null,
  });
  return html`<tr class="total">
    ${cells}
  </tr>`;
}

/** Each day is a table with its own header, because WebKit does not repeat one across pages. */
function renderDay({ date, meals, totals }: LoggedDay, uses24HourClock: boolean): SafeHtml {
  return html`<table>
    <caption>
      ${formatDateWithWeekday(date)}
    </caption>
    <thead>
      <tr>
        ${headingCells}
      </tr>
    </thead>
    <tbody>
      ${meals.map((meal) => renderMealRow(meal, uses24HourClock))} ${renderTotalsRow(totals)}
    </tbody>
  </table>`;
}

export function renderDiary(days: readonly LoggedDay[], uses24HourClock: boolean): SafeHtml {
  return html`<section class="diary">
    <h2>${reportText.diary}</h2>
    ${days.map((day) => renderDay(day, uses24HourClock))}
  </section>`;
}
