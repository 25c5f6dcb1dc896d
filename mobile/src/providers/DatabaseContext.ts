import type { Database } from '@/db/database';

import { createRequiredContext } from './createRequiredContext';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('Database');
