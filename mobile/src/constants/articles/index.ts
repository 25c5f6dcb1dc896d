import { type Source, SOURCES } from '../sources';
import { clinicianBody } from './clinician';
import { conditionBody } from './condition';
import { enzymesBody } from './enzymes';
import { ratioBody } from './ratio';

export interface Article {
  id: string;
  title: string;
  summary: string;
  /** Markdown. */
  body: string;
  sources: Source[];
}

export const ARTICLES: Article[] = [
  {
    id: 'condition',
    title: 'What is exocrine pancreatic insufficiency?',
    summary: 'Causes, signs and the usual first test',
    body: conditionBody,
    sources: [SOURCES.aga, SOURCES.uk, SOURCES.label],
  },
  {
    id: 'enzymes',
    title: 'Why you need enzymes',
    summary: 'What is in the pills and how they are taken',
    body: enzymesBody,
    sources: [SOURCES.aga, SOURCES.uk, SOURCES.label],
  },
  {
    id: 'ratio',
    title: 'Dosing by ratio',
    summary: 'What lipase per gram of fat can tell you',
    body: ratioBody,
    sources: [SOURCES.aga, SOURCES.uk, SOURCES.label],
  },
  {
    id: 'clinician',
    title: 'When to talk to a clinician',
    summary: 'Signs that need attention, and what to bring',
    body: clinicianBody,
    sources: [SOURCES.label, SOURCES.nhs, SOURCES.uk],
  },
];
