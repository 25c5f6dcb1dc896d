import { lightColors as colors } from '@/design-system/tokens/colors';
import { reportText } from '@/locales/en/report';
import { html } from '@/utils/html';

const units = reportText.diaryUnits;

// prettier-ignore
export const reportStyles = html`<style>
  body { max-width: 52rem; margin: 0 auto; padding: 1rem; background: #fff; color: ${colors.text};
    font: 15px/1.4 system-ui, sans-serif; font-variant-numeric: tabular-nums; }
  h1 { margin: 0; font-size: 1.7em; color: ${colors.action}; }
  h2 { margin: 0.9em 0 0.3em; font-size: 1.2em; color: ${colors.action}; break-after: avoid; }
  p { margin: 0.2em 0; }
  .patient { font-size: 1.15em; font-weight: 600; }
  .patient, .meal, .dose, .notes, tbody th { overflow-wrap: anywhere; }
  .note, .notes, small, thead, .unrated .outcome { color: ${colors.secondaryText}; }
  .note, small, thead { font-size: 0.9em; }
  small { display: block; font-weight: 400; }

  table { width: 100%; margin: 0.9em 0; border-collapse: collapse; }
  th, td { padding: 0.22em 0.4em; text-align: left; vertical-align: top; }
  tr { border-bottom: 1px solid ${colors.divider}; break-inside: avoid; }
  thead tr { border-color: ${colors.outline}; }
  thead th { vertical-align: bottom; }
  tbody th { font-weight: 400; }

  .summary tr > :not(:first-child) { text-align: right; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; align-items: start; column-gap: 2em; }
  .counts { display: flex; flex-wrap: wrap; gap: 0.3em 1em; margin: 0 0 0.5em; padding: 0; list-style: none; }
  .counts strong { display: block; font-size: 1.6em; line-height: 1.2; }
  .chart { display: block; width: 100%; max-width: 38rem; margin: 0 auto; }
  .chart text { fill: ${colors.secondaryText}; }
  path.grid { stroke: ${colors.divider}; }
  path.worked { fill: ${colors.status.positive.marker}; }
  path.unsure { fill: ${colors.status.caution.marker}; }
  path.didnt_work { fill: ${colors.status.negative.marker}; }

  .diary table { break-inside: avoid; }
  .diary caption { padding: 0 0.4em; font-weight: 700; text-align: left; }
  .dose, .notes { white-space: pre-wrap; }
  .notes { padding-top: 0; font-style: italic; }
  .annotated { border: 0; }
  .fat, .protein, .carbs, .lipase, .ratio { text-align: right; }
  .dose, .outcome { padding-left: 1em; }
  .time, .outcome { white-space: nowrap; }
  th.time { width: 8.5%; }
  th.fat, th.carbs { width: 5.5%; }
  th.protein { width: 6.5%; }
  th.dose { width: 18%; }
  th.lipase { width: 8.5%; }
  th.ratio { width: 9.5%; }
  th.outcome { width: 13%; }
  .failure .outcome { color: ${colors.status.negative.text}; font-weight: 700; }
  .total { border: 0; font-weight: 700; }

  @media screen and (max-width: 46rem) {
    .summary { font-size: 13px; }
    .summary tbody th { min-width: 7.5em; }
    .columns, .diary table, .diary caption, .diary tbody { display: block; }
    .diary thead, .diary td:empty { display: none; }
    .diary caption { padding: 0.4em; background: ${colors.background}; }
    .diary tr { display: flex; flex-wrap: wrap; column-gap: 0.9em; padding: 0.5em 0.4em; }
    .diary td { padding: 0; }
    td.meal { order: -1; width: 100%; font-weight: 700; }
    td.fat::after { content: ' ${units.fat}'; }
    td.protein::after { content: ' ${units.protein}'; }
    td.carbs::after { content: ' ${units.carbs}'; }
    td.lipase::after { content: ' ${units.lipase}'; }
    td.ratio::after { content: ' ${units.ratio}'; }
  }

  @page { margin: 0.5in; }
  @media print {
    body { max-width: none; padding: 0; font-size: 9.5pt; }
    .diary { break-before: page; }
    .diary table { font-size: 8pt; }
  }
</style>`;
