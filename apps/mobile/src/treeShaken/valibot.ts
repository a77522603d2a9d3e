// metro.transformer.js removes the code that these exports do not need.
export type * from 'valibot';
export {
  array,
  boolean,
  isoTimestamp,
  literal,
  nullable,
  number,
  object,
  parse,
  parseJson,
  partial,
  picklist,
  pipe,
  safeParse,
  string,
  tuple,
  variant,
} from 'valibot';
