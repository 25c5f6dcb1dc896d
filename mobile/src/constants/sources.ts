export interface Source {
  title: string;
  description: string;
  url?: string;
}

export const SOURCES = {
  aga: {
    title: 'AGA Clinical Practice Update on exocrine pancreatic insufficiency',
    description: 'Whitcomb, Buchner and Forsmark. Gastroenterology 2023;165:1292–1301',
    url: 'https://doi.org/10.1053/j.gastro.2023.07.007',
  },
  uk: {
    title: 'UK consensus guidelines for pancreatic exocrine insufficiency',
    description: 'BMJ Open Gastroenterology, 2021',
  },
  label: { title: 'Creon prescribing information', description: 'United States, February 2024' },
  nhs: { title: 'NHS guidance on pancreatitis', description: 'nhs.uk' },
} satisfies Record<string, Source>;
