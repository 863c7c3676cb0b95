/** A bar chart drawn as a table column, so that it continues over pages. A unit is a millimetre. */

import { i18n } from '@/i18n';
import type { Gender, GenderRates } from '@/services/api/generated';
import { formatPercentage } from '@/utils/formatting/numbers';

import { type Markup, markup, type MarkupValue } from './markup';
import type { Column } from './sections';
import { COLORS } from './stylesheet';

const CHART_WIDTH = 84;
const CHART_HEIGHT = 7.6;
const AXIS_START = 4;
const AXIS_LENGTH = 75;
const BAR_HEIGHT = 2.6;
const TICK_RATES = [0, 25, 50, 75, 100];

// Solid against hollow, which a photocopy preserves.
const BAR_STYLES = {
  F: markup`fill="${COLORS.girls}" stroke="${COLORS.girls}"`,
  M: markup`fill="${COLORS.control}" stroke="${COLORS.info}"`,
};

function scaleRate(rate: number): number {
  return (rate * AXIS_LENGTH) / 100;
}

function renderSvg(content: MarkupValue): Markup {
  return markup`<svg width="${CHART_WIDTH}mm" height="${CHART_HEIGHT}mm" viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}" aria-hidden="true">${content}</svg>`;
}

function renderBar(gender: Gender, x: number, y: number, width: number): Markup {
  return markup`<rect x="${x}" y="${y}" width="${width}" height="${BAR_HEIGHT}" rx="0.6" stroke-width="0.3" ${BAR_STYLES[gender]}/>`;
}

function renderLegendItem(gender: Gender, x: number): MarkupValue {
  const label = i18n.t(`common.genderPlural.${gender}`);
  return [
    renderBar(gender, x, 0.6, 5),
    markup`<text x="${x + 6.5}" y="2.9" font-size="2.8">${label}</text>`,
  ];
}

export function buildGenderChartColumn(): Column<GenderRates> {
  const ticks = TICK_RATES.map((rate) => ({ rate, x: AXIS_START + scaleRate(rate) }));
  const tickLabels = ticks.map(
    ({ rate, x }) =>
      markup`<text x="${x}" y="7.2" font-size="2.5" font-weight="normal" text-anchor="middle">${formatPercentage(rate)}</text>`,
  );
  const gridLines = ticks.map(
    ({ x }) =>
      markup`<path d="M${x} 0v${CHART_HEIGHT}" stroke="${COLORS.muted}" stroke-width="0.1"/>`,
  );
  return {
    label: renderSvg([renderLegendItem('F', 22), renderLegendItem('M', 43), tickLabels]),
    width: CHART_WIDTH,
    className: 'centered',
    renderCell: ({ girls_rate, boys_rate }) =>
      renderSvg([
        gridLines,
        girls_rate !== null && renderBar('F', AXIS_START, 0.9, scaleRate(girls_rate)),
        boys_rate !== null && renderBar('M', AXIS_START, 4.1, scaleRate(boys_rate)),
      ]),
  };
}
