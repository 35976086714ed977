const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

let codesByName: Map<string | undefined, string> | undefined;

/** Reads "hi", "hi-IN", "hin" or "Hindi" as the shortest ISO 639 code. Returns null for other text. */
export function readLanguageCode(text: string): string | null {
  const [name] = text.trim().toLowerCase().split(/[-_ ]/);
  const tag = /^[a-z]{2,3}$/.test(name) ? name : findCodeByName(name);
  if (!tag) return null;
  const { language } = new Intl.Locale(tag);
  const code = language.length === 2 ? language : tag;
  return languageNames.of(code) ? code : null;
}

function findCodeByName(name: string): string | undefined {
  codesByName ??= new Map(
    LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).map((code) => [
      languageNames.of(code)?.toLowerCase(),
      code,
    ]),
  );
  // The locale data calls Bengali "Bangla".
  return name === 'bengali' ? 'bn' : codesByName.get(name);
}
