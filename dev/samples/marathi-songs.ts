import type { SampleSong } from './sample-song';

export const MARATHI_SONGS: SampleSong[] = [
  {
    hymnNumber: 21,
    title: 'पहाटेच्या प्रहरी देवा',
    originalKey: 'C',
    timeSignature: '4/4',
    tempoBpm: 84,
    topics: ['Praise', 'Morning', 'Prayer', 'Peaceful', 'Bhajan'],
    body: `{chorus}
[C]पहाटेच्या प्रहरी [F]देवा, [G]तुझे नाम [C]गातो
[Am]तुझ्या कृपेच्या [Dm]दवाने [G7]जीव माझा [C]न्हातो

{verse 1}
[C]रात्र सारी [Em]राखिलेस, [F]दिली शांत [G]नीज
[F]आज माझ्या [C]मनी पेर [G7]वचनाचे [C]बीज

{verse 2}
[C]हाती घेतो [Em]जे जे काम, [F]त्यास लाभो [G]साथ
[F]सांज होता [C]घरी आण [G7]धरुनिया [C]हात`,
  },
  {
    hymnNumber: 22,
    title: 'गोठ्यामध्ये दिवा लागला',
    originalKey: 'D',
    timeSignature: '6/8',
    tempoBpm: 88,
    topics: ['Christmas', 'Salvation', 'Joyful', 'Carol'],
    body: `{chorus}
[D]गोठ्यामध्ये [G]दिवा लागला, [A]येशू बाळ [D]आला
[Bm]दीनांसाठी [Em]स्वर्गीचा राजा [A7]आज दीन [D]झाला

{verse 1}
[D]माळावरती [F#m]मेंढपाळांना [G]दूत सांगती [A]वार्ता
[G]भिऊ नका हो, [D]जन्मा आला [A7]तुमचा तारण[D]कर्ता

{verse 2}
[D]पूर्वेकडुनी [F#m]ज्ञानी आले [G]तारा पाहत [A]पाहत
[G]आपणही जाऊ [D]चला गड्यांनो [A7]हृदय तयाला [D]वाहत`,
  },
  {
    hymnNumber: 23,
    title: 'तूच माझा गड देवा',
    originalKey: 'Am',
    timeSignature: '4/4',
    tempoBpm: 76,
    topics: ['Psalm 46', 'Trust', 'Comfort', 'Reflective', 'Contemporary'],
    order: ['intro', 'chorus', 'verse 1', 'chorus', 'verse 2', 'bridge', 'chorus'],
    body: `{intro}
[Am] [G] [F] [E7]

{chorus}
[Am]तूच माझा [G]गड देवा, [F]तूच माझी [E]ढाल
[Dm]आज उद्या [Am]तसाच तू, [E7]जसा होतास [Am]काल

{verse 1}
[C]वादळाने [G]वेढले तरी [F]सुटणार नाही [E]धीर
[Dm]तुझ्या एका [Am]शब्दासरशी [E7]नाव गाठी [Am]तीर

{verse 2}
[C]आपले जरी [G]दूर गेले, [F]तू न सोडसी [E]मला
[Dm]अंधारातही [Am]वाट माझी [E7]ठाऊक आहे [Am]तुला

{bridge}
[F]भिणार नाही, [G]ढळणार नाही, [Am]तू आहेस पाठी
[F]जागा असशी [G]रात्रंदिवस [E7]तूच माझ्यासाठी`,
  },
  {
    hymnNumber: 24,
    title: 'वधस्तंभाच्या पायथ्याशी',
    originalKey: 'Dm',
    timeSignature: '3/4',
    tempoBpm: 60,
    topics: ['Passion', 'Cross', 'Love', 'Reverent', 'Hymn'],
    body: `{chorus}
[Dm]वधस्तंभाच्या [Gm]पायथ्याशी [C]उभा मी निः[F]शब्द
[Bb]प्रीती तुझी [Gm]पाहुनिया [A7]आभाळही [Dm]स्तब्ध

{verse 1}
[Dm]काट्यांचा तो [F]मुकुट शिरी, [Gm]खिळे दोन्ही [A]हाती
[Bb]तरी क्षमेचे [Gm]बोल तुझ्या [A7]ओठांवरती [Dm]येती

{verse 2}
[Dm]माझे ओझे [F]वाहिलेस तू, [Gm]फेडिलेस ते [A]ऋण
[Bb]आता कसे मी [Gm]जगू प्रभू [A7]क्षणभर तुज[Dm]वीण`,
  },
  {
    hymnNumber: 25,
    title: 'धोंड सरली उजाडले',
    originalKey: 'G',
    timeSignature: '4/4',
    tempoBpm: 118,
    topics: ['Easter', 'Resurrection', 'Victory', 'Triumphant', 'Gospel'],
    body: `{chorus}
[G]धोंड सरली, [C]उजाडले, [D]उठला माझा [G]धनी
[Em]मरणाचे ते [C]भय आता [D7]उरले नाही [G]मनी

{verse 1}
[G]बागेमध्ये [Bm]मरियेला [C]नावाने हाक [D]आली
[Am]डोळ्यांमधली [C]आसवे मग [D7]आनंदाची [G]झाली

{verse 2}
[G]बंद दाराच्या [Bm]आत येऊनी [C]शांती देई [D]प्रभू
[Am]गावोगावी [C]सांगू वार्ता, [D7]नका कुणी रे [G]थांबू`,
  },
  {
    hymnNumber: 26,
    title: 'शिवार डोले आनंदाने',
    originalKey: 'E',
    timeSignature: '2/4',
    tempoBpm: 106,
    topics: ['Psalm 65', 'Harvest', 'Thanksgiving', 'Creation', 'Joyful', 'Folk'],
    body: `{chorus}
[E]शिवार डोले [A]आनंदाने, [B7]कणसात भरला [E]दाणा
[C#m]देणाऱ्याचे [A]उपकार सारे [B7]मिळून आज [E]माना

{verse 1}
[E]काळी माती [A]तहानलेली, [B7]तूच धाडिल्या [E]सरी
[A]ओढे नाले [E]गाऊ लागले, [B7]सुख आले [E]घरी

{verse 2}
[E]पहिली पेंढी [A]तुला वाहतो, [B7]दुसरी भुके[E]ल्याला
[A]तुझ्या दयेने [E]काठोकाठ [B7]भरला आमचा [E]प्याला`,
  },
  {
    hymnNumber: 27,
    title: 'भाकर मोडून दिलीस तू',
    originalKey: 'F',
    timeSignature: '3/4',
    tempoBpm: 68,
    topics: ['Communion', 'Grace', 'Reflective', 'Hymn'],
    body: `{chorus}
[F]भाकर मोडून [Bb]दिलीस तू, [C]प्याला दिला [F]हाती
[Dm]तुझ्या मेजाशी [Gm]जुळून आली [C7]तुटलेली [F]नाती

{verse 1}
[F]योग्य नसता [Am]बोलाविले, [Bb]दिले जवळ [C]स्थान
[Bb]येथे कोणी [F]थोर नाही, [C7]नाही कोणी [F]सान

{verse 2}
[F]पुन्हा येशील [Am]तोवर आम्ही [Bb]करू तुझे [C]स्मरण
[Bb]जीवन आम्हा [F]देऊन गेले [C7]प्रभू तुझे [F]मरण`,
  },
  {
    hymnNumber: 28,
    title: 'टाळ मृदंग घेऊनी या',
    originalKey: 'A',
    timeSignature: '4/4',
    tempoBpm: 126,
    topics: ['Praise', 'Call to Worship', 'Worship', 'Joyful', 'Bhajan'],
    body: `{chorus}
[A]टाळ मृदंग [D]घेऊनी या, [E]प्रभूच्या अंग[A]णी
[F#m]नवे गीत [Bm]गाऊ त्याला [E7]आनंदाच्या [A]क्षणी

{verse 1}
[A]त्याने आम्हा [C#m]घडविले, [D]आम्ही त्याची [E]लेकरे
[D]त्याच्या हिरव्या [A]कुरणातली [E7]लाडकी ही [A]मेंढरे

{verse 2}
[A]पिढ्यांमागून [C#m]पिढ्या जाती, [D]दया त्याची [E]राही
[D]त्याच्यासारखा [A]विश्वासू [E7]जगी कोणी [A]नाही`,
  },
  {
    hymnNumber: 29,
    title: 'सरले वर्ष तुझ्या कृपेत',
    originalKey: 'Bb',
    timeSignature: '4/4',
    tempoBpm: 80,
    topics: ['Psalm 90', 'New Year', 'Hope', 'Guidance', 'Peaceful', 'Hymn'],
    body: `{chorus}
[Bb]सरले वर्ष [Eb]तुझ्या कृपेत, [F]नवे उभे [Bb]दारी
[Gm]तूच आमचा [Cm]निवारा रे, [F7]तूच कैवा[Bb]री

{verse 1}
[Bb]गवतावरच्या [Dm]फुलापरी [Eb]आयुष्य हे [F]थोडे
[Eb]दिवस मोजण्या [Bb]शिकव आम्हा, [F7]चाल आमच्या [Bb]पुढे

{verse 2}
[Bb]रोज सकाळी [Dm]तृप्त कर [Eb]देऊन तुझी [F]माया
[Eb]कष्टांवरती [Bb]राहो आमच्या [F7]तुझी शीतल [Bb]छाया`,
  },
  {
    hymnNumber: 30,
    title: 'चमचम तारा सांगे काय',
    originalKey: 'G',
    timeSignature: '2/4',
    tempoBpm: 110,
    topics: ['Christmas', 'Love', 'Joyful', 'Children'],
    body: `{chorus}
[G]चमचम तारा [C]सांगे काय? [D]येशू जन्म[G]ला
[Em]टाळ्या वाजवा, [Am]नाचा गा, [D7]पाहायला च[G]ला

{verse 1}
[G]गवताची ती [C]गादी मऊ, [D]गाय उभी शे[G]जारी
[C]मरिया गाते [G]अंगाई, [D7]योसेफ उभा [G]दारी

{verse 2}
[G]छोटे माझे [C]हात जरी, [D]छोटे माझे [G]गाणे
[C]बाळ येशूला [G]आवडते [D7]माझे जवळ [G]येणे`,
  },
];
