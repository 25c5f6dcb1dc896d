import { palette } from './palette';

export type Status = 'positive' | 'caution' | 'negative' | 'neutral' | 'accent';

export interface StatusColors {
  marker: string;
  fill: string;
  text: string;
}

export interface Colors {
  background: string;
  card: string;
  inset: string;
  divider: string;
  outline: string;
  scrim: string;
  text: string;
  secondaryText: string;
  action: string;
  onAction: string;
  selectedFill: string;
  error: string;
  status: Record<Status, StatusColors>;
}

const { amber, green, indigo, paper, red, stone, translucentBlack } = palette;

export const lightColors: Colors = {
  background: paper[100],
  card: paper[50],
  inset: paper[200],
  divider: paper[200],
  outline: stone[400],
  scrim: translucentBlack[40],
  text: stone[850],
  secondaryText: stone[600],
  action: indigo[700],
  onAction: paper[50],
  selectedFill: indigo[100],
  error: red[600],
  status: {
    positive: { marker: green[600], fill: green[100], text: green[800] },
    caution: { marker: amber[600], fill: amber[100], text: amber[800] },
    negative: { marker: red[600], fill: red[100], text: red[800] },
    neutral: { marker: stone[400], fill: paper[200], text: stone[600] },
    accent: { marker: indigo[700], fill: indigo[700], text: paper[50] },
  },
};

export const darkColors: Colors = {
  background: stone[900],
  card: stone[800],
  inset: stone[950],
  divider: stone[700],
  outline: stone[450],
  scrim: translucentBlack[60],
  text: paper[150],
  secondaryText: stone[300],
  action: indigo[300],
  onAction: indigo[900],
  selectedFill: indigo[800],
  error: red[400],
  status: {
    positive: { marker: green[400], fill: green[900], text: green[200] },
    caution: { marker: amber[400], fill: amber[900], text: amber[200] },
    negative: { marker: red[400], fill: red[900], text: red[200] },
    neutral: { marker: stone[450], fill: stone[950], text: stone[300] },
    accent: { marker: indigo[300], fill: indigo[300], text: indigo[900] },
  },
};
