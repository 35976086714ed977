import {
  CYRILLIC_MARKER_WORDS,
  DEVANAGARI_MARKER_WORDS,
  LATIN_MARKER_WORDS,
  type MarkerWords,
} from './marker-words';

interface LanguageEvidence {
  /** ISO 639-1 codes, likeliest first. */
  candidates: string[];
  /** "assumed" is a few plain Latin words, which are English unless a person says otherwise. */
  certainty: 'certain' | 'assumed' | 'ambiguous';
}

const LANGUAGES_BY_SCRIPT: Record<string, string | MarkerWords> = {
  Devanagari: DEVANAGARI_MARKER_WORDS,
  Tamil: 'ta',
  Telugu: 'te',
  Kannada: 'kn',
  Malayalam: 'ml',
  Bengali: 'bn',
  Gujarati: 'gu',
  Gurmukhi: 'pa',
  Oriya: 'or',
  Sinhala: 'si',
  Thai: 'th',
  Hangul: 'ko',
  Hiragana: 'ja',
  Han: 'zh',
  Greek: 'el',
  Hebrew: 'he',
  Cyrillic: CYRILLIC_MARKER_WORDS,
};
const SCRIPTS = Object.entries(LANGUAGES_BY_SCRIPT).map(([name, languages]) => ({
  pattern: new RegExp(`\\p{Script=${name}}`, 'u'),
  languages,
}));

const DISTINCTIVE_LETTERS = { cs: /[řěů]/, sk: /[ľĺŕ]/, pl: /[łź]/, hu: /[őű]/, vi: /[ơư]/ };

/** Low, because many files print a romanization under each line. */
const MIN_SCRIPT_SHARE = 0.25;
const MIN_MARKER_COUNT = 4;
/** Romanized Indian languages hit a few European markers by chance. */
const MIN_LATIN_MARKER_SHARE = 0.12;
const MIN_LATIN_LEAD = 1.3;
const MIN_OTHER_LEAD = 4;
const MAX_ASSUMED_WORD_COUNT = 25;
const NOT_ENGLISH_PATTERN =
  /[^a-z]|aa|^(?:bh|dh|jh|kh)|^(?:y?esh?u|prabh|sth?uth?i|masih|kh?rist)|^(?:hai|[mt]er[aei]|naa?m)$/;

export function detectLanguage(lyrics: string): LanguageEvidence {
  const words = lyrics.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  const scriptEvidence = listScriptEvidence(words);
  if (scriptEvidence.length <= 1) return scriptEvidence[0] ?? detectLatinLanguage(words);
  // The text holds a song and its translation.
  return {
    candidates: scriptEvidence.flatMap(({ candidates }) => candidates),
    certainty: 'ambiguous',
  };
}

/** One result for each script other than Latin that a large share of `words` is written in. */
function listScriptEvidence(words: string[]): LanguageEvidence[] {
  const evidence: LanguageEvidence[] = [];
  let remainingWords = words.filter((word) => word.charCodeAt(0) > 0x2ff);
  for (const { pattern, languages } of SCRIPTS) {
    const scriptWords = remainingWords.filter((word) => pattern.test(word));
    if (scriptWords.length <= words.length * MIN_SCRIPT_SHARE) continue;
    evidence.push(
      typeof languages === 'string'
        ? { candidates: [languages], certainty: 'certain' }
        : rankLanguages(scriptWords, languages, MIN_OTHER_LEAD),
    );
    // A Japanese word mixes Hiragana and Han, and counts once.
    remainingWords = remainingWords.filter((word) => !pattern.test(word));
  }
  return evidence;
}

function detectLatinLanguage(words: string[]): LanguageEvidence {
  const { candidates, certainty } = rankLanguages(words, LATIN_MARKER_WORDS, MIN_LATIN_LEAD);
  const [language] = candidates;
  const markers = words.filter((word) => LATIN_MARKER_WORDS[language].test(word));
  const hasMarkers = markers.length >= words.length * MIN_LATIN_MARKER_SHARE;
  if (certainty === 'certain' && hasMarkers) return { candidates: [language], certainty };

  const text = words.join(' ');
  const letterMatch = Object.entries(DISTINCTIVE_LETTERS).find(([, letters]) => letters.test(text));
  if (letterMatch) return { candidates: [letterMatch[0]], certainty: 'certain' };

  const isPlausible =
    (language === 'en' && hasMarkers) || new Set(words).size <= MAX_ASSUMED_WORD_COUNT;
  const hasForeignMarkers = language !== 'en' && hasMarkers && new Set(markers).size > 1;
  if (isPlausible && !hasForeignMarkers && !words.some((word) => NOT_ENGLISH_PATTERN.test(word))) {
    return { candidates: ['en'], certainty: 'assumed' };
  }
  return { candidates: hasMarkers ? [language] : [], certainty: 'ambiguous' };
}

function rankLanguages(
  words: string[],
  markerWords: MarkerWords,
  minLead: number,
): LanguageEvidence {
  const distinctWords = [...new Set(words)];
  const scores = Object.entries(markerWords)
    .map(([language, markers]) => ({
      language,
      count: distinctWords.filter((word) => markers.test(word)).length,
    }))
    .sort((left, right) => right.count - left.count);
  const [first, second] = scores;
  const isCertain = first.count >= MIN_MARKER_COUNT && first.count >= second.count * minLead;
  return {
    candidates: scores.map(({ language }) => language),
    certainty: isCertain ? 'certain' : 'ambiguous',
  };
}
