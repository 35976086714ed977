import { array, type AnyObject, type ArraySchema, type ISchema } from 'yup';

/** An optional array. yup casts every element before it checks `max`, so a long input is cut first. */
export function createListSchema<Element>(
  elementSchema: ISchema<Element>,
  maxLength: number,
): ArraySchema<Element[] | undefined, AnyObject> {
  return array(elementSchema)
    .transform((value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value))
    .max(maxLength);
}
