import type { SampleSong } from './sample-song';

export const TELUGU_SONGS: SampleSong[] = [
  {
    hymnNumber: 31,
    title: 'వేకువ వెలుగులో వందనం',
    originalKey: 'D',
    timeSignature: '4/4',
    tempoBpm: 88,
    topics: ['Praise', 'Morning', 'Grace', 'Joyful', 'Keerthana'],
    body: `{chorus}
[D]వేకువ వెలుగులో [G]వందనం, [A]యేసయ్యా నీకే [D]వందనం
[Bm]నీ కృప తలచిన [Em]ప్రతి క్షణం [A7]స్తుతితో నిండెను [D]నా మనం

{verse 1}
[D]రాతిరి అంతా [F#m]రెప్ప వేయక [G]కాచిన నా కా[A]పరివి
[G]అలసిన ప్రాణము [D]సేద తీర్చిన [A7]చల్లని నా ఊ[D]పిరివి

{verse 2}
[D]ఈ దినమంతా [F#m]నా అడుగులను [G]నీ బాటలో న[A]డుపుము
[G]పొద్దు వాలిన [D]వేళ నన్ను [A7]నీ సన్నిధిలో [D]నిలుపుము`,
  },
  {
    hymnNumber: 32,
    title: 'పాకలో పూసెను పరలోక వెలుగు',
    originalKey: 'D',
    timeSignature: '6/8',
    tempoBpm: 92,
    topics: ['Christmas', 'Salvation', 'Joyful', 'Carol'],
    body: `{chorus}
[D]పాకలో పూసెను [G]పరలోక వెలుగు, [A]రారండి చూడ[D]గా
[Bm]పేదల చెంతకు [Em]రారాజు వచ్చెను, [A7]ఊరంతా పండు[D]గ

{verse 1}
[D]చలిలో మందను [F#m]కాసే వారికి [G]దూతలు తెలిపిరి [A]వార్త
[G]పొత్తి గుడ్డలలో [D]నిదురించుచున్నాడు [A7]లోకాల సృష్టి[D]కర్త

{verse 2}
[D]చుక్కను చూచి [F#m]జ్ఞానులు నడిచిరి [G]ఎన్నో దేశాలు [A]దాటి
[G]మనమూ పాడుదాం [D]బాలుని ముందు [A7]హృదయ వీణను [D]మీటి`,
  },
  {
    hymnNumber: 33,
    title: 'గాలివానలో నా కోటవు',
    originalKey: 'Em',
    timeSignature: '4/4',
    tempoBpm: 74,
    topics: ['Psalm 46', 'Trust', 'Comfort', 'Reflective', 'Contemporary'],
    order: ['intro', 'chorus', 'verse 1', 'chorus', 'verse 2', 'bridge', 'chorus'],
    body: `{intro}
[Em] [C] [D] [Em]

{chorus}
[Em]గాలివానలో [C]నా కోటవు, [D]ఎండవేళలో [Em]నీడవు
[Am]ఎవరు నన్ను [Em]మరచిపోయినా [B7]నీవు నా చేయి [Em]వీడవు

{verse 1}
[G]కొండలు కదిలి [D]కడలిలో పడినా [C]కలవరపడదు నా [B7]మది
[Am]నీ పట్టణమున [Em]పారుచున్నది [B7]ఎన్నడు ఎండని [Em]నది

{verse 2}
[G]ఊరకుండుమని [D]నీవు పలుకగా [C]అణగిపోయెను [B7]అలలు
[Am]నీ రెక్కల కింద [Em]తీరిపోయెను [B7]నా గుండెలోని [Em]వెతలు

{bridge}
[C]నీవే తోడు, [D]నీవే నీడ, [Em]నాకిక భయమేల
[C]నీవే బలము, [D]నీవే జయము, [B7]నాకిక దిగులేల`,
  },
  {
    hymnNumber: 34,
    title: 'విరిగిన మనసే నా కానుక',
    originalKey: 'Am',
    timeSignature: '3/4',
    tempoBpm: 62,
    topics: ['Lent', 'Repentance', 'Prayer', 'Reverent', 'Keerthana'],
    body: `{chorus}
[Am]విరిగిన మనసే [G]నా కానుక, [F]చేకొనుమా [E]దేవా
[Dm]మరకలు నిండిన [Am]నా బ్రతుకును [E7]కడుగగ రా[Am]వా

{verse 1}
[C]దాచిన తప్పులు [G]భారమై నా [F]నిదురను దోచె[E]ను
[Dm]నీ ఎదుట నేను [Am]ఒప్పుకొనగనే [E7]నెమ్మది తోచె[Am]ను

{verse 2}
[C]పోయిన సంతసం [G]మరల ఇచ్చి [F]నా పెదవులు తె[E]రువు
[Dm]దారి తప్పిన [Am]వారికందరికి [E7]నీవే ఆద[Am]రువు`,
  },
  {
    hymnNumber: 35,
    title: 'తెల్లవారెను సమాధి తెరిచెను',
    originalKey: 'G',
    timeSignature: '4/4',
    tempoBpm: 122,
    topics: ['Easter', 'Resurrection', 'Victory', 'Triumphant', 'Gospel'],
    body: `{chorus}
[G]తెల్లవారెను, స[C]మాధి తెరిచెను, [D]యేసు లేచె[G]ను
[Em]మరణపు సంకెళ్లు [C]తెగిపోయెను, [D7]జీవము గెలిచె[G]ను

{verse 1}
[G]కన్నీటితో వచ్చిన [Bm]మరియను ప్రభువు [C]పేరుతో పిలిచె[D]ను
[Am]తలుపులు మూసిన [C]శిష్యుల మధ్యన [D7]శాంతితో నిలిచె[G]ను

{verse 2}
[G]పల్లె పల్లెకు [Bm]పరుగున వెళ్లి [C]ఈ మాట చాటు[D]దాం
[Am]లేచిన రాజుతో [C]చేయి కలిపి [D7]చీకటి దాటు[G]దాం`,
  },
  {
    hymnNumber: 36,
    title: 'పచ్చని చేలు పాడుచున్నవి',
    originalKey: 'C',
    timeSignature: '2/4',
    tempoBpm: 108,
    topics: ['Psalm 65', 'Harvest', 'Thanksgiving', 'Creation', 'Joyful', 'Folk'],
    body: `{chorus}
[C]పచ్చని చేలు [F]పాడుచున్నవి [G]నీ మేలులే [C]దేవా
[Am]నిండిన గాదెలు [Dm]చాటుచున్నవి [G7]నీ ప్రేమనే [C]దేవా

{verse 1}
[C]బీడు నేలపై [Em]తొలకరి జల్లు [F]కురిపించినది [G]నీవే
[F]మట్టిలో దాగిన [C]చిన్ని విత్తును [G7]మొలిపించినది [C]నీవే

{verse 2}
[C]తొలి పంటను [Em]సంతోషముతో [F]నీ సన్నిధికి [G]తెస్తాం
[F]ఆకలిగొన్న [C]పొరుగువారికి [G7]దోసిలి నిండా [C]ఇస్తాం`,
  },
  {
    hymnNumber: 37,
    title: 'ఈ ఇంటికి పునాది నీవే',
    originalKey: 'F',
    timeSignature: '3/4',
    tempoBpm: 86,
    topics: ['Wedding', 'Family', 'Love', 'Peaceful', 'Hymn'],
    body: `{chorus}
[F]ఈ ఇంటికి పు[Bb]నాది నీవే, [C]దీవించుము ప్ర[F]భూ
[Dm]ఈ జంటకు [Gm]తోడు నీవే, [C7]నడిపించుము ప్ర[F]భూ

{verse 1}
[F]కలిమిలోను [Am]లేమిలోను [Bb]కలిసి సాగ[C]నీ
[Bb]ఒకరి భారము [F]ఒకరు మోస్తూ [C7]ప్రేమలో ఎదగ[F]నీ

{verse 2}
[F]వాకిట పెరిగే [Am]ద్రాక్ష తీగలా [Bb]ఫలములు కాయ[C]నీ
[Bb]తరతరములకు [F]వీరి గడపలో [C7]శాంతి పూయ[F]నీ`,
  },
  {
    hymnNumber: 38,
    title: 'ఎండిన నేలపై వానలా',
    originalKey: 'Bm',
    timeSignature: '4/4',
    tempoBpm: 70,
    topics: ['Pentecost', 'Holy Spirit', 'Worship', 'Reflective', 'Contemporary'],
    body: `{chorus}
[Bm]ఎండిన నేలపై [G]వానలా [A]దిగిరా ఆత్ము[Bm]డా
[Em]ఆరిన వత్తిని [G]వెలిగించుము [F#7]పరిశుద్ధాత్ము[Bm]డా

{verse 1}
[D]వాగును వెదికే [A]లేడి వలె [G]నిన్నే వెదకు[F#]చున్నా
[Em]నీ స్వరము వినే [Bm]ఆశతో నేను [F#7]వాకిట వేచి [Bm]ఉన్నా

{verse 2}
[D]మాటలు రాని [A]వేళలలో [G]నాలో ప్రార్థిం[F#]చుము
[Em]యేసుని పోలిన [Bm]మనసును నాలో [F#7]నీవే నిర్మిం[Bm]చుము`,
  },
  {
    hymnNumber: 39,
    title: 'చిన్ని పిచ్చుక పాడెను',
    originalKey: 'E',
    timeSignature: '2/4',
    tempoBpm: 114,
    topics: ['Creation', 'Love', 'Joyful', 'Children'],
    body: `{chorus}
[E]చిన్ని పిచ్చుక [A]పాడెను, [B7]దేవుడు మంచి[E]వాడు
[C#m]చప్పట్లు కొట్టి [A]పాడుదాం, [B7]ఆయనే మనకు [E]తోడు

{verse 1}
[E]పువ్వుకు రంగులు [A]అద్దినది [B7]ఎవరో తెలుసా [E]నీకు
[A]ఆ తండ్రే ఈ [E]చిరునవ్వును [B7]ఇచ్చినాడు [E]నాకు

{verse 2}
[E]నింగిలో చుక్కలు [A]అన్నిటిని [B7]పేరుతో పిలిచే[E]వాడు
[A]బడిలో ఆటలో [E]నిదురలోను [B7]నాతో నిలిచే[E]వాడు`,
  },
  {
    hymnNumber: 40,
    title: 'నీ మాటే నా చేతి దివ్వె',
    originalKey: 'A',
    timeSignature: '6/8',
    tempoBpm: 78,
    topics: ['Psalm 119', 'Guidance', 'Hope', 'Peaceful', 'Hymn'],
    body: `{chorus}
[A]నీ మాటే నా [D]చేతి దివ్వె [E]చీకటి దారి[A]లో
[F#m]నీ మాటే నా [Bm]తీపి పాట [E7]పరదేశ యాత్ర[A]లో

{verse 1}
[A]వెండి బంగారు [C#m]రాశుల కన్నా [D]విలువైనది నీ [E]పలుకు
[D]గుండె లోతులో [A]దాచుకొందును [E7]తుది శ్వాస [A]వరకు

{verse 2}
[A]ఏటి ఒడ్డున [C#m]చెట్టు వలె నను [D]వేరు పారనీ [E]నీలో
[D]కరువు కాలమున [A]వాడిపోని [E7]ఫలము పండనీ [A]నాలో`,
  },
];
