import * as v from 'valibot';

import { clockTimeSchema, createNullableSchema, timestampSchema } from './valueSchemas';

export const settingsSchema = v.object({
  appearance: v.picklist(['system', 'light', 'dark']),
  reminderEnabled: v.boolean(),
  reminderTime: clockTimeSchema,
  notificationId: createNullableSchema(v.string()),
  onboardingDone: v.boolean(),
  schemaVersion: v.number(),
  celebratedAt: createNullableSchema(timestampSchema),
  lastExportedAt: createNullableSchema(timestampSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type AppearanceSetting = Settings['appearance'];
