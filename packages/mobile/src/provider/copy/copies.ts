import * as z from 'zod';

import { instantSchema, typedText } from '@identity-check/common';

import { defineSlot } from '../storage/cell';
import { rectSchema } from './masks';

export const recipientSchema = typedText(60);

const copySchema = z.object({
  id: z.string(),
  documentId: z.string(),
  recipient: z.string(),
  createdAt: instantSchema,
  maskRects: z.array(rectSchema),
  used: z.boolean(),
});
export type WatermarkCopy = z.infer<typeof copySchema>;

/** The copies that were shared, newest first. Their pixels are not kept, so none goes out twice. */
export const copiesSlot = defineSlot('copies', z.array(copySchema), []);
