import type { TFunction } from 'i18next';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { EventStatus, LocalizedText } from '@/api/generated/types.gen';
import type { ContentKind } from '../records/contentKinds';
import type { RecordApi } from '../records/recordApi';

/** `status` is the one that the running save asks for. The record holds the saved one. */
export type RecordValues = FieldValues & { status: EventStatus };

/** What distinguishes one kind's form from the others. */
export interface FormDefinition<Saved, Values, Input> {
  kind: ContentKind;
  api: RecordApi<Saved, Input>;
  /** The schema validates the form's values and outputs the request's body. */
  createSchema: (t: TFunction) => z.ZodType<Input, Values>;
  /** Returns the values of `record`, or those of an empty form. */
  createValues: (record: Saved | null) => Values;
  /** Repairs references that a merge of two editors' changes has broken. */
  normalizeValues?: (values: Values) => Values;
  listTexts: (values: Values) => LocalizedText[];
}
