import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Label } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Label role="heading">{title}</Label>
      {children}
    </Column>
  );
}
