import { clsx } from 'clsx';

import { outcomeText } from '@/locales/en/common';
import { reportText } from '@/locales/en/report';
import { reviewText } from '@/locales/en/review';
import { formatDateWithYear } from '@/utils/dateFormatting';
import { html, type SafeHtml } from '@/utils/html';
import { formatDecimal, formatInteger } from '@/utils/numberFormatting';

import { type Meal, OUTCOMES } from '../meal';
import { listProductUses } from '../productStatistics';
import { type OutcomeSummary, summarizeBySize, summarizeOutcomes } from '../statistics';
import { renderChart, renderLegendMarker } from './chartHtml';
import { calculateIntakeFigures, type IntakeFigures, type LoggedDay } from './reportFigures';

function renderTable(headings: string[], rows: [label: string, ...cells: string[]][]): SafeHtml {
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        ([label, ...cells]) =>
          html`<tr>
            <th scope="row">${label}</th>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function renderProducts(meals: readonly Meal[]): SafeHtml {
  return renderTable(
    reportText.productColumns,
    listProductUses(meals).map(({ product, firstUsedAt, lastUsedAt }) => [
      product.enzymeNameSnapshot,
      formatInteger(product.lipaseUnitsPerPillSnapshot),
      formatDateWithYear(firstUsedAt),
      formatDateWithYear(lastUsedAt),
    ]),
  );
}

function renderOutcomeCounts({ outcomeCounts }: OutcomeSummary): SafeHtml {
  const items = OUTCOMES.map(
    (outcome) =>
      html`<li>
        <strong>${formatInteger(outcomeCounts[outcome])}</strong>
        ${outcome !== 'unrated' && renderLegendMarker(outcome)} ${outcomeText[outcome]}
      </li>`,
  );
  return html`<ul class="counts">
    ${items}
  </ul>`;
}

function renderMedians(meals: readonly Meal[], overall: OutcomeSummary): SafeHtml {
  const summaries = [
    { label: reportText.allMeals, ...overall },
    ...summarizeBySize(meals).map((summary) => ({
      label: reviewText.sizes[summary.size],
      ...summary,
    })),
  ];
  return renderTable(
    reportText.medianColumns,
    summaries.map((summary) => [
      summary.label,
      reviewText.formatWorkedShare(summary),
      summary.medianLipasePerGFat === null
        ? reviewText.notEnoughMeals
        : formatInteger(summary.medianLipasePerGFat),
    ]),
  );
}

function renderIntake(figures: IntakeFigures): SafeHtml {
  return renderTable(reportText.intakeColumns, [
    [reportText.loggedDays, formatInteger(figures.loggedDayCount)],
    [reportText.averagePills, formatDecimal(figures.averageDailyPills)],
    [reportText.averageLipase, formatInteger(figures.averageDailyLipase)],
    [reportText.fatWithoutPills, formatInteger(figures.fatWithoutPillsCount)],
    [reportText.aiEstimated, formatInteger(figures.aiEstimatedCount)],
  ]);
}

function renderIntakePerKg(figures: IntakeFigures, weightKg: number): SafeHtml {
  return renderTable(reportText.perKgColumns, [
    [reportText.averagePerDay, formatInteger(figures.averageDailyLipase / weightKg)],
    [reportText.highestPerDay, formatInteger(figures.highestDailyLipase / weightKg)],
    [reportText.highestPerMeal, formatInteger(figures.highestMealLipase / weightKg)],
  ]);
}

export function renderSummary(
  daysOldestFirst: readonly LoggedDay[],
  weightKg: number | null,
): SafeHtml {
  const meals = daysOldestFirst.flatMap((day) => day.meals);
  const overall = summarizeOutcomes(meals);
  const figures = calculateIntakeFigures(daysOldestFirst);

  return html`<section class="summary">
    ${renderProducts(meals)}
    <h2>${reportText.outcomes}</h2>
    ${renderOutcomeCounts(overall)} ${renderChart(meals)} ${renderMedians(meals, overall)}
    <div class="${clsx({ columns: weightKg !== null })}">
      ${renderIntake(figures)} ${weightKg !== null && renderIntakePerKg(figures, weightKg)}
    </div>
    <p class="note">${reviewText.medianRule} ${reportText.method}</p>
  </section>`;
}
