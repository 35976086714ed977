import type { SampleSong } from './sample-song';

export const NEPALI_SONGS: SampleSong[] = [
  {
    hymnNumber: 51,
    title: 'हिमालमा घाम झुल्कँदा',
    originalKey: 'G',
    timeSignature: '4/4',
    tempoBpm: 94,
    topics: ['Praise', 'Morning', 'Creation', 'Joyful', 'Folk'],
    body: `{chorus}
[G]हिमालमा घाम [C]झुल्कँदा [D]तपाईंको नाम [G]गाउँछु
[Em]बेसीमा साँझ [C]ओर्लँदा [D7]धन्यवाद च[G]ढाउँछु

{verse 1}
[G]रातभरि मलाई [Bm]जोगाउने [C]तपाईंकै त्यो [D]हात हो
[Am]उकाली अनि [C]ओरालीमा [D7]तपाईंकै त [G]साथ हो

{verse 2}
[G]खोलाले ताली [Bm]बजाउँछ, [C]गुराँस वनमा [D]फुल्छ
[Am]सृष्टिको गीत [C]सुनेर प्रभु, [D7]मेरो नि ओठ [G]खुल्छ`,
  },
  {
    hymnNumber: 52,
    title: 'गोठमा बल्यो मुक्तिको दियो',
    originalKey: 'D',
    timeSignature: '6/8',
    tempoBpm: 98,
    topics: ['Christmas', 'Salvation', 'Joyful', 'Carol'],
    body: `{chorus}
[D]गोठमा बल्यो [G]मुक्तिको दियो, [A]आओ है साथी [D]हो
[Bm]स्वर्गले आज [Em]धरती छोयो, [A7]गाओ है साथी [D]हो

{verse 1}
[D]जाडोको रातमा [F#m]गोठालाहरू [G]खबर सुनेर [A]धाए
[G]परालमाथि [D]सुतेका बालक [A7]येशूलाई [D]भेट्टाए

{verse 2}
[D]मादल बजाई [F#m]आँगन आँगन [G]यो खुसी बाँड्न [A]जाऔँ
[G]पाहुनाघरमा [D]ठाउँ नपाउनेलाई [A7]मनमा दिऔँ [D]ठाउँ`,
  },
  {
    hymnNumber: 53,
    title: 'पहिरोमा पनि मेरो चट्टान',
    originalKey: 'Em',
    timeSignature: '4/4',
    tempoBpm: 76,
    topics: ['Psalm 46', 'Trust', 'Comfort', 'Reflective', 'Contemporary'],
    order: ['intro', 'chorus', 'verse 1', 'chorus', 'verse 2', 'bridge', 'chorus'],
    body: `{intro}
[Em] [Cmaj7] [D] [Em]

{chorus}
[Em]पहिरोमा पनि [C]मेरो चट्टान, [D]झरीमा मेरो [Em]ओत
[Am]तपाईं नै प्रभु, [Em]कहिल्यै नसुक्ने [B7]मेरो आशाको [Em]स्रोत

{verse 1}
[G]धरती हल्लियोस्, [D]पहाड खसोस्, [C]म त डराउँ[B7]दिनँ
[Am]बाक्लो कुहिरोले [Em]बाटो छेके नि [B7]म त हराउँ[Em]दिनँ

{verse 2}
[G]शान्त होऊ भनी [D]बोल्नुहुँदा [C]थामिन्छ मनको [B7]भेल
[Am]तपाईंकै पखेटा[Em]मुनि पाउँछु [B7]विश्राम अनि [Em]मेल

{bridge}
[C]साथमा हुनुहुन्छ, [D]साथमा हुनुहुन्छ, [Em]छैन अब डर
[C]तपाईं नै किल्ला, [D]तपाईं नै ढाल, [B7]तपाईं नै घर`,
  },
  {
    hymnNumber: 54,
    title: 'भारी बिसाउने चौतारी',
    originalKey: 'Am',
    timeSignature: '3/4',
    tempoBpm: 64,
    topics: ['Lent', 'Cross', 'Repentance', 'Reverent', 'Bhajan'],
    body: `{chorus}
[Am]भारी बिसाउने [G]चौतारी [F]प्रभुको क्रूस[E]मुनि
[Dm]थाकेको यात्री [Am]आएँ म [E7]मायाको बोली [Am]सुनी

{verse 1}
[C]पापको डोको [G]बोकेर [F]धेरै नै वर्ष [E]हिँडेँ
[Dm]क्षमाको ढोका [Am]खुलेको [E7]देखेर भित्र [Am]छिरेँ

{verse 2}
[C]हिउँभन्दा सेतो [G]पारेर [F]धोइदिनुहोस् यो [E]मन
[Dm]टुटेको हृदय[Am]बाहेक [E7]छैन मसँग [Am]धन`,
  },
  {
    hymnNumber: 55,
    title: 'रित्तो छ चिहान हेर न',
    originalKey: 'A',
    timeSignature: '4/4',
    tempoBpm: 120,
    topics: ['Easter', 'Resurrection', 'Victory', 'Triumphant', 'Gospel'],
    body: `{chorus}
[A]रित्तो छ चिहान, [D]हेर न, [E]येशू बौरनु[A]भयो
[F#m]शोकको लुगा [D]फेर न, [E7]मृत्युको रात [A]गयो

{verse 1}
[A]रुँदै आएकी [C#m]मरियम [D]हाँस्दै फर्किन् [E]घर
[D]जीवित प्रभुलाई [A]देखेपछि [E7]भाग्यो चेलाको [A]डर

{verse 2}
[A]मेचीदेखि [C#m]कालीसम्म [D]यो खबर [E]फैलाऔँ
[D]डाँडापाखा [A]गाउँबस्तीमा [E7]जयको गीत [A]गाऔँ`,
  },
  {
    hymnNumber: 56,
    title: 'गह्रा गह्रामा धान झुल्यो',
    originalKey: 'C',
    timeSignature: '2/4',
    tempoBpm: 108,
    topics: ['Psalm 65', 'Harvest', 'Thanksgiving', 'Joyful', 'Folk'],
    body: `{chorus}
[C]गह्रा गह्रामा [F]धान झुल्यो, [G]धन्यवाद [C]प्रभु
[Am]बारीभरि [Dm]तोरी फुल्यो, [G7]धन्यवाद [C]प्रभु

{verse 1}
[C]असारमा हामीले [Em]रोपेको बीउ [F]तपाईंले हुर्काउनु[G]भयो
[F]मंसिरमा हाम्रो [C]रित्तो भकारी [G7]अन्नले भराउनु[C]भयो

{verse 2}
[C]पहिलो बिटा [Em]खुसीसाथ [F]चरणमा ल्याउँ[G]छौँ
[F]भोको छिमेकी [C]सँगै राखी [G7]बाँडेर खुवाउँ[C]छौँ`,
  },
  {
    hymnNumber: 57,
    title: 'पानीबाट नयाँ जीवनमा',
    originalKey: 'F',
    timeSignature: '3/4',
    tempoBpm: 80,
    topics: ['Baptism', 'Commitment', 'Grace', 'Peaceful', 'Hymn'],
    body: `{chorus}
[F]पानीबाट [Bb]नयाँ जीवनमा [C]उठेँ म येशू[F]सँग
[Dm]पुरानो सबै [Gm]बगेर गयो, [C7]मन भयो आज [F]दङ्ग

{verse 1}
[F]नाम काढेर [Am]बोलाउनुभयो, [Bb]आफ्नै सन्तान [C]भनी
[Bb]केही नभएको [F]म गरिब [C7]अनुग्रहले [F]धनी

{verse 2}
[F]साँघुरो बाटो [Am]भए पनि [Bb]पछि पछि [C]आउँछु
[Bb]लडेँ भने [F]उठाउने [C7]त्यही हात [F]पाउँछु`,
  },
  {
    hymnNumber: 58,
    title: 'सुक्खा खेतले झरी पर्खेझैँ',
    originalKey: 'Dm',
    timeSignature: '4/4',
    tempoBpm: 68,
    topics: ['Prayer', 'Holy Spirit', 'Worship', 'Reflective', 'Bhajan'],
    body: `{chorus}
[Dm]सुक्खा खेतले [C]झरी पर्खेझैँ [Bb]पर्खन्छ मेरो [A]प्राण
[Gm]पवित्र आत्मा, [Dm]आउनुहोस् [A7]बनेर जीवन[Dm]दान

{verse 1}
[F]आधा रातमा [C]ब्युँझँदा [Gm]तपाईंलाई [Dm]सम्झन्छु
[Bb]कसैलाई भन्न [Gm]नसकेको [A7]तपाईंलाई नै [Dm]भन्छु

{verse 2}
[F]निभ्नै लागेको [C]अगेनामा [Gm]आगो फुकिदिनु[Dm]होस्
[Bb]चिसो भएको [Gm]यो मनलाई [A7]अँगालोमा लिनु[Dm]होस्`,
  },
  {
    hymnNumber: 59,
    title: 'सानो तारा टल्कियो',
    originalKey: 'E',
    timeSignature: '2/4',
    tempoBpm: 112,
    topics: ['Christmas', 'Love', 'Joyful', 'Children'],
    body: `{chorus}
[E]सानो तारा [A]टल्कियो [B7]बेथलेहेम[E]माथि
[C#m]येशू राजा [A]जन्मनुभो, [B7]ताली बजाऊ [E]साथी

{verse 1}
[E]पाठो उफ्र्यो [A]बुरुक्क, [B7]गाईले हेर्‍यो [E]पुलुक्क
[A]आमाको न्यानो [E]काखमा [B7]बालक हाँसे [E]मुसुक्क

{verse 2}
[E]सुन र चाँदी [A]छैन नि, [B7]के उपहार [E]ल्याऊँ
[A]सानो मेरो [E]मुटु दिई [B7]मीठो गीत [E]गाऊँ`,
  },
  {
    hymnNumber: 60,
    title: 'नयाँ वर्षको सँघारमा',
    originalKey: 'Bb',
    timeSignature: '4/4',
    tempoBpm: 84,
    topics: ['Psalm 90', 'New Year', 'Hope', 'Guidance', 'Peaceful', 'Hymn'],
    body: `{chorus}
[Bb]नयाँ वर्षको [Eb]सँघारमा [F]उभिएका छौँ [Bb]हामी
[Gm]अघि अघि [Cm]हिँड्नुहोस्, [F7]हे युगयुगका [Bb]स्वामी

{verse 1}
[Bb]शीतको थोपा [Dm]जस्तै छोटो [Eb]हाम्रो यो जिन्द[F]गानी
[Eb]हरेक दिनको [Bb]मोल बुझ्ने [F7]बनाउनुहोस् [Bb]ज्ञानी

{verse 2}
[Bb]बितेका दिनका [Dm]आँसु जति [Eb]खुसीमा फेरि[F]ऊन्
[Eb]हाम्रा घर र [Bb]हातका काम [F7]कृपाले घेरि[Bb]ऊन्`,
  },
];
