import { MAX_DESCRIPTION_LENGTH } from '@withmeals/contract';
import { z } from 'zod';

import { estimateText } from '@/locales/en/estimate';

import { createTextFieldSchema } from './fieldSchemas';

export const descriptionFormSchema = z.object({
  description: createTextFieldSchema(MAX_DESCRIPTION_LENGTH).min(
    1,
    estimateText.descriptionRequired,
  ),
});
