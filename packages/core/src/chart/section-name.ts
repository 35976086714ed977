import type { SectionKind } from '@stuti/types';
import { foldDigits } from '../search/fold-text';

interface SectionIdentity {
  kind: SectionKind;
  number: number | null;
}

/** Lowercase labels without spaces or hyphens. The anupallavi counts as a pre-chorus. */
const LABELS_BY_KIND: Record<Exclude<SectionKind, 'other'>, string> = {
  verse: 'verse v stanza charanam saranam antara अंतरा अन्तरा पद कडवे चरण சரணம் చరణం చరణము ಚರಣ ചരണം',
  chorus: 'chorus c ch refrain pallavi कोरस टेक स्थायी मुखड़ा ध्रुवपद धृ பல்லவி పల్లవి ಪಲ್ಲವಿ പല്ലവി',
  'pre-chorus': 'prechorus p pc anupallavi அனுபல்லவி అనుపల్లవి ಅನುಪಲ್ಲವಿ അനുപല്ലവി',
  bridge: 'bridge b ब्रिज',
  intro: 'intro i introduction',
  interlude: 'interlude int instrumental',
  ending: 'ending e end outro coda',
};

const KIND_BY_LABEL = new Map(
  Object.entries(LABELS_BY_KIND).flatMap(([kind, labels]) =>
    labels.split(' ').map((label) => [label.normalize('NFC'), kind as SectionKind] as const),
  ),
);

const MAX_NAME_LENGTH = 40;

/** @example parseSectionName('Verse 2') // { kind: 'verse', number: 2 } */
export function parseSectionName(name: string): SectionIdentity {
  const match = name.length > MAX_NAME_LENGTH ? null : /^(\D*)(\d{0,3})$/.exec(compactName(name));
  if (!match) return { kind: 'other', number: null };
  const [, label, digits] = match;
  // A bare number, as in "{2}", is a verse.
  const kind = label === '' && digits ? 'verse' : KIND_BY_LABEL.get(label);
  if (!kind) return { kind: 'other', number: null };
  return { kind, number: digits ? Number(digits) : null };
}

function compactName(name: string): string {
  return foldDigits(name)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\-_.:]/g, '');
}
