import { reportText } from '@/locales/en/report';
import { html, type SafeHtml } from '@/utils/html';

import { calculateChartLayout } from '../chartLayout';
import { buildLegendPath, buildMarkerPaths, MARKER_HALO_WIDTH, MARKER_SIZE } from '../chartMarkers';
import type { Meal, RatedOutcome } from '../meal';

/** Small enough that the labels stay legible when a phone scales the chart down. */
const CHART_SIZE = { width: 520, height: 230, fontSize: 13 };

export function renderLegendMarker(outcome: RatedOutcome): SafeHtml {
  return html`<svg width="${MARKER_SIZE}" height="${MARKER_SIZE}" aria-hidden="true">
    <path class="${outcome}" d="${buildLegendPath(outcome)}" />
  </svg>`;
}

export function renderChart(meals: readonly Meal[]): SafeHtml {
  const { width, height, fontSize, description, gridPath, labels, points } = calculateChartLayout(
    meals,
    CHART_SIZE,
  );
  if (points.length === 0) return html`<p>${reportText.noChart}</p>`;

  return html`<svg
    class="chart"
    viewBox="0 0 ${width} ${height}"
    font-size="${fontSize}"
    role="img"
    aria-label="${description}"
  >
    <path class="grid" d="${gridPath}" />
    ${labels.map(({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`)}
    <g stroke="#fff" stroke-width="${MARKER_HALO_WIDTH}" paint-order="stroke">
      ${buildMarkerPaths(points).map(({ outcome, path }) => html`<path class="${outcome}" d="${path}" />`)}
    </g>
  </svg>`;
}
