const NAME_SEPARATOR_PATTERN = /[;|/·]| & | and /;
const COMMA_PATTERN = /,(?! ?[JS]r\b)/;
const ALTERED_PATTERN = /\balt\./gi;
const DATES_PATTERN =
  /\([^()\d]*\d[^()]*\)|(?:\b(?:circa|ca?|[bd])\.? ?)?\b\d{3,4}\b(?: ?[-–] ?\d{0,4})?\.?/g;
const ROLE_PATTERN = /^(?:(?:words|music|written) )?by |^tr\. /i;
const PLACEHOLDER_PATTERN = /^(?:author unknown|unknown|undefined|words|music|-)?$/i;

/** @example splitNames('A. Rao (1850-1910), B. Das & C. Paul') // ['A. Rao', 'B. Das', 'C. Paul'] */
export function splitNames(credit: string): string[] {
  return credit
    .replace(DATES_PATTERN, '')
    .replace(ALTERED_PATTERN, '')
    .split(NAME_SEPARATOR_PATTERN)
    .flatMap(splitAtCommas)
    .map((name) => name.replace(ROLE_PATTERN, ''))
    .filter((name) => !PLACEHOLDER_PATTERN.test(name));
}

/** "Newton, John" is one name, so a comma separates only names of several words. */
function splitAtCommas(text: string): string[] {
  const parts = splitList(text, COMMA_PATTERN);
  return parts.every((part) => part.includes(' ')) ? parts : [parts.join(', ')];
}

export function splitList(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}
