import { SONG_DRAFT_FIELDS, type SongDraftInput } from '@stuti/types';
import { string, type ObjectSchema, type StringSchema } from 'yup';
import { songRecordSchema } from '../catalog/song-record-schema';
import { normalizeTimeSignature } from '../catalog/time-signature';
import { LINE_BREAK_PATTERN } from '../chart/chart-syntax';
import { normalizeKey } from '../music/key';
import { findChartProblem, type ChartProblemCode } from './chart-problems';

const PROBLEM_MESSAGES: Record<ChartProblemCode, string> = {
  emptyBracket: 'has an empty bracket',
  unclosedBracket: 'has "[" without "]"',
  unopenedBracket: 'has "]" without "["',
  incompleteMarker: 'has an incomplete section marker',
};

/** An import drops a value that it cannot read. A person who typed the value gets an error. */
function createNotationSchema(
  normalize: (text: string) => string | null,
  example: string,
): StringSchema<string | null | undefined> {
  return string()
    .nullable()
    .transform((text) => (typeof text === 'string' ? normalize(text) || text.trim() || null : text))
    .test(
      'notation',
      `\${path} must be written like "${example}"`,
      (text) => !text || normalize(text) !== null,
    );
}

const bodySchema = (songRecordSchema.fields.body as StringSchema<string>)
  .transform((body) =>
    typeof body === 'string' ? body.split(LINE_BREAK_PATTERN).join('\n') : body,
  )
  .test('chart', (_body, { originalValue, path, createError }) => {
    // The cast body is trimmed, which would shift the line numbers.
    const problem = findChartProblem(String(originalValue));
    if (!problem) return true;
    const message = `${path} line ${problem.lineNumber} ${PROBLEM_MESSAGES[problem.code]}`;
    return createError({ message, params: { problem } });
  });

/** Accepts the draft fields of any song that the catalog can hold. */
export const storedDraftSchema: ObjectSchema<SongDraftInput> =
  songRecordSchema.pick(SONG_DRAFT_FIELDS);

/** A song as a contributor or an editor writes it. */
export const songDraftSchema: ObjectSchema<SongDraftInput> = storedDraftSchema.shape({
  body: bodySchema,
  originalKey: createNotationSchema(normalizeKey, 'F#m'),
  timeSignature: createNotationSchema(normalizeTimeSignature, '3/4'),
});
