import { MIN_SONG_YEAR } from '@stuti/core/catalog/catalog-field-schemas';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { parseOrderText } from '@stuti/core/chart/section-order';
import { formatOrder } from '@stuti/core/setlists/order-text';
import type { ChartProblem } from '@stuti/core/submissions/chart-problems';
import { createSongDraft } from '@stuti/core/submissions/song-draft';
import { songDraftSchema } from '@stuti/core/submissions/song-draft-schema';
import type { SongDraft } from '@stuti/types';
import { string, type ValidationError } from 'yup';
import type { ValidatedForm } from '@/components/useValidatedForm';
import { i18n } from '@/i18n/i18n';

const MAX_QUOTED_WORD_COUNT = 8;

/** A song draft as its fields show it. */
export interface SongFormValues extends Pick<
  SongDraft,
  'title' | 'language' | 'body' | 'originalKey' | 'timeSignature' | 'topics'
> {
  altTitles: string;
  artists: string;
  songwriters: string;
  year: string;
  capo: string;
  tempoBpm: string;
  orderText: string;
  copyright: string;
  /** The draft that the form was filled from. */
  initialDraft: SongDraft;
}

/** The part of a form that the song fields use, so the form may have further values. */
export type SongForm = Pick<
  ValidatedForm<SongFormValues>,
  | 'values'
  | 'errors'
  | 'bindText'
  | 'setFieldValue'
  | 'submitCount'
  | 'submitError'
  | 'isSubmitting'
> & {
  setValues(update: <Values extends SongFormValues>(values: Values) => Values): unknown;
};

export function toSongFormValues(song: Partial<SongDraft>): SongFormValues {
  const draft = createSongDraft(song);
  const { order, ...fields } = draft;
  return {
    ...fields,
    altTitles: draft.altTitles.join('\n'),
    artists: draft.artists.join(', '),
    songwriters: draft.songwriters.join(', '),
    year: String(draft.year ?? ''),
    capo: String(draft.capo ?? ''),
    tempoBpm: String(draft.tempoBpm ?? ''),
    orderText: formatOrder(order),
    copyright: draft.copyright ?? '',
    initialDraft: draft,
  };
}

/** Unedited text keeps its names, because a name such as "Ray Palmer, Jr." contains the separator. */
function parseNames(text: string, initialNames: string[]): string[] {
  return text === initialNames.join(', ')
    ? initialNames
    : text.split(',').map((name) => name.trim());
}

function parseFormValues(values: SongFormValues): object {
  const { initialDraft, orderText } = values;
  const isOrderEdited = orderText !== formatOrder(initialDraft.order);
  return {
    ...values,
    altTitles: values.altTitles.split('\n').map((title) => title.trim()),
    artists: parseNames(values.artists, initialDraft.artists),
    songwriters: parseNames(values.songwriters, initialDraft.songwriters),
    year: values.year.trim() || null,
    capo: values.capo.trim() || null,
    tempoBpm: values.tempoBpm.trim() || null,
    copyright: values.copyright.trim() || null,
    order: isOrderEdited
      ? parseOrderText(orderText, parseChart(values.body)).order
      : initialDraft.order,
  };
}

const orderTextSchema = string().test('order', (text, { parent, createError }) => {
  if (!text || text === formatOrder(parent.initialDraft.order)) return true;
  const [name] = parseOrderText(text, parseChart(parent.body)).unknownTokens;
  return name === undefined || createError({ params: { name } });
});

export const songFormSchema = songDraftSchema
  .shape({ orderText: orderTextSchema })
  .transform(parseFormValues);

/** `values` must be valid. */
export function toSongDraft(values: SongFormValues): SongDraft {
  return createSongDraft(songFormSchema.cast(values));
}

function describeChartProblem({ code, lineNumber, lineText }: ChartProblem): string {
  return i18n.t('submissions:validation.line', {
    lineNumber,
    problem: i18n.t(`submissions:validation.${code}`),
    lineText: lineText.split(' ', MAX_QUOTED_WORD_COUNT).join(' '),
  });
}

export function translateSongFormError({
  path,
  type,
  params,
}: ValidationError): string | undefined {
  if (path === 'year') {
    return i18n.t('submissions:validation.year', {
      min: MIN_SONG_YEAR,
      max: new Date().getFullYear(),
    });
  }
  if (type === 'chart') return describeChartProblem(params?.problem as ChartProblem);
  if (type === 'order') return i18n.t('submissions:validation.order', { name: params?.name });
  if (type === 'lyrics') return i18n.t('submissions:validation.lyrics');
  return undefined;
}
