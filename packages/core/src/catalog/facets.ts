import type { Facet, FacetType } from '@stuti/types';

type FacetRow = [serial: number, type: FacetType, slug: string, name: string, topics: RegExp];

// The serial number forms the facet's id, so it never changes and is never reused.
// prettier-ignore
const FACET_ROWS: FacetRow[] = [
  [1, 'occasion', 'advent', 'Advent', /\badvent\b/],
  [2, 'occasion', 'christmas', 'Christmas', /christmas|nativity|epiphany|\bmagi\b|\bcarols?\b/],
  [3, 'occasion', 'new-year', 'New Year', /new year/],
  [4, 'occasion', 'good-friday', 'Lent and Good Friday', /\b(passion|lent)\b|good friday|holy week|palm sunday|s sufferings/],
  [5, 'occasion', 'easter', 'Easter', /\beaster\b(?! week)|resurrection|ascension/],
  [6, 'occasion', 'pentecost', 'Pentecost', /pentecost/],
  [7, 'occasion', 'harvest', 'Harvest', /harvest(?! time)/],
  [8, 'occasion', 'communion', 'Communion', /communion|lord.?s (supper|table)|eucharist/],
  [9, 'occasion', 'baptism', 'Baptism', /baptism|confirmation/],
  [10, 'occasion', 'wedding', 'Wedding', /wedding|marriage|matrimony/],
  [11, 'occasion', 'funeral', 'Funeral', /funeral|burial/],
  [12, 'occasion', 'morning', 'Morning', /morning/],
  [13, 'occasion', 'evening', 'Evening', /evening/],
  [14, 'theme', 'praise', 'Praise', /prais|majesty|\bking\b/],
  [15, 'theme', 'worship', 'Worship', /worship|adoration|divine service|trinity|presence/],
  [16, 'theme', 'thanksgiving', 'Thanksgiving', /thank|gratitude/],
  [17, 'theme', 'prayer', 'Prayer', /prayer|fasting/],
  [18, 'theme', 'faith', 'Faith and trust', /\bfaith\b|trust|assurance|promise|faithfulness/],
  [19, 'theme', 'grace', 'Grace and mercy', /grace|mercy|forgive|pardon/],
  [20, 'theme', 'love', 'Love', /\blove\b|compassion|kindness|charity/],
  [21, 'theme', 'salvation', 'Salvation', /salvation|new birth|conversion|redemption|invitation|call accepted/],
  [22, 'theme', 'cross', 'The cross', /\bcross\b|atonement|\bblood\b|calvary/],
  [23, 'theme', 'repentance', 'Repentance', /repent|confession|contrition|returning to god/],
  [24, 'theme', 'holy-spirit', 'Holy Spirit', /holy (spirit|ghost)|spirit filled/],
  [25, 'theme', 'guidance', 'Guidance and care', /guid|leading|\bcare\b|provi[ds]|protection|sheph?[ae]rd/],
  [26, 'theme', 'comfort', 'Comfort and healing', /comfort\b|consolation|healing|affliction|trouble/],
  [27, 'theme', 'discipleship', 'Discipleship', /disciple|consecration|commitment|obedience|submission|following jesus|christian life|loyalty|holiness|holy life/],
  [28, 'theme', 'mission', 'Mission', /\bmission|\bsouls\b|the gospel|evangelism|activity|revival/],
  [29, 'theme', 'church', 'Church and fellowship', /church|fellowship|brotherhood|\bunity\b/],
  [30, 'theme', 'heaven', 'Heaven', /heaven|eternal life|home eternal/],
  [31, 'theme', 'second-coming', 'Second coming', /second coming|return of christ|waiting for christ/],
  [32, 'mood', 'joyful', 'Joyful', /\bjoy|celebration/],
  [33, 'mood', 'peaceful', 'Peaceful', /peace|\bcalm|^rest$|rest in/],
  [34, 'mood', 'hopeful', 'Hopeful', /\bhope|anticipation|aspiration/],
  [35, 'mood', 'reflective', 'Reflective', /reflect|lament|inner life|solitude|brevity of life/],
  [36, 'mood', 'reverent', 'Reverent', /reveren|humility|fear of the lord/],
  [37, 'mood', 'triumphant', 'Triumphant', /triumph|victory/],
  [38, 'genre', 'hymn', 'Hymn', /\bhymns?\b/],
  [39, 'genre', 'carol', 'Carol', /\bcarols?\b/],
  [40, 'genre', 'gospel', 'Gospel', /^gospel\b/],
  [41, 'genre', 'contemporary', 'Contemporary', /contemporary/],
  [42, 'genre', 'keerthana', 'Keerthana', /k(ee|i)rth?an/],
  [43, 'genre', 'bhajan', 'Bhajan', /bhajan/],
  [44, 'genre', 'psalm', 'Psalm', /psalm/],
  [45, 'genre', 'choir', 'Choir', /choir|choral|quartet|\bchants?\b|voices/],
  [46, 'genre', 'children', 'Children', /^children|\bkids\b|(sunday|sabbath) school/],
];

export const FACETS: Facet[] = FACET_ROWS.map(([serial, type, slug, name]) => ({
  id: `face7000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
  type,
  slug,
  name,
}));

export function findFacet(idOrSlug: string): Facet | undefined {
  const value = idOrSlug.toLowerCase();
  return FACETS.find((facet) => facet.slug === value || facet.id === value);
}

const TOPIC_PATTERNS = FACET_ROWS.map(([, , , , pattern]) => pattern);
const FACETS_BY_NAME = new Map(
  FACETS.flatMap((facet) =>
    [facet.id, facet.slug, facet.name.toLowerCase()].map((name) => [name, facet] as const),
  ),
);

function mapTopicToFacets(topic: string): Facet[] {
  const text = topic.trim().toLowerCase();
  const namedFacet = FACETS_BY_NAME.get(text);
  if (namedFacet) return [namedFacet];
  return FACETS.filter((_facet, index) => TOPIC_PATTERNS[index].test(text));
}

/** Maps free-text topics to facets. A facet's own id, slug or name gives that facet alone. */
export function mapTopicsToFacets(topics: string[]): Facet[] {
  const facets = new Set(topics.flatMap(mapTopicToFacets));
  return FACETS.filter((facet) => facets.has(facet));
}
