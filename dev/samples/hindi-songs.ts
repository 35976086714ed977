import type { SampleSong } from './sample-song';

export const HINDI_SONGS: SampleSong[] = [
  {
    hymnNumber: 11,
    title: 'भोर की पहली किरण से',
    originalKey: 'D',
    timeSignature: '4/4',
    tempoBpm: 92,
    topics: ['Praise', 'Morning', 'Thanksgiving', 'Joyful', 'Bhajan'],
    body: `{chorus}
[D]भोर की पहली [G]किरण से, प्रभु, [A]तेरा नाम मैं [D]गाऊँ
[Bm]साँझ के ढलते [G]सूरज तक [A7]तेरे गुण दोह[D]राऊँ

{verse 1}
[D]रात भर तूने [Bm]पहरा दिया, [G]मीठी नींद सु[A]लाया
[Em]नई दया का [G]थाल सजाकर [A7]फिर से मुझे ज[D]गाया

{verse 2}
[D]आज के सारे [Bm]काम मेरे [G]तेरे हाथ में [A]सौंपूँ
[Em]मन की सूखी [G]क्यारी में [A7]तेरा वचन मैं [D]रोपूँ`,
  },
  {
    hymnNumber: 12,
    title: 'चरनी में उतरा उजियाला',
    originalKey: 'D',
    timeSignature: '6/8',
    tempoBpm: 84,
    topics: ['Christmas', 'Peace', 'Joyful', 'Carol'],
    body: `{chorus}
[D]चरनी में उतरा [G]उजियाला, [A]जागो नगर के [D]लोगो
[Bm]आया है सबका [Em]रखवाला, [A7]जागो नगर के [D]लोगो

{verse 1}
[D]ठंडी हवा में [F#m]दूतों ने [G]मीठी खबर सु[A]नाई
[G]भेड़ें छोड़ के [D]चरवाहों ने [A7]आधी रात दौड़ ल[D]गाई

{verse 2}
[D]सोना नहीं है [F#m]पास मेरे, [G]न कोई भेंट नि[A]राली
[G]यीशु, तू आकर [D]रह ले यहाँ, [A7]दिल की कुटिया [D]खाली`,
  },
  {
    hymnNumber: 13,
    title: 'आँधी में मेरी चट्टान',
    originalKey: 'Am',
    timeSignature: '4/4',
    tempoBpm: 78,
    topics: ['Psalm 46', 'Trust', 'Comfort', 'Reflective', 'Contemporary'],
    order: ['intro', 'chorus', 'verse 1', 'chorus', 'verse 2', 'bridge', 'chorus'],
    body: `{intro}
[Am] [F] [G] [Am]

{chorus}
[Am]आँधी में मेरी [F]चट्टान तू, [G]धूप में ठंडी [Am]छाँव
[Dm]लहरें चाहे [Am]ऊँची उठें, [E7]डूबे न मेरी [Am]नाव

{verse 1}
[C]पर्वत अपनी [G]जगह से हिलें, [F]धरती भी [E]थर्राए
[Dm]तेरे नगर की [Am]शांत नदी [E7]फिर भी बहती [Am]जाए

{verse 2}
[C]तू कहता है, [G]थम जा ज़रा, [F]मुझको तू पह[E]चान
[Dm]तेरी इसी एक [Am]बात से ही [E7]आती जान में [Am]जान

{bridge}
[F]तू संग है, [G]तू संग है, [Am]अब कैसा डर
[F]तू ही गढ़, [G]तू ही ढाल, [E7]तू ही घर`,
  },
  {
    hymnNumber: 14,
    title: 'मैला मन मैं लाया हूँ',
    originalKey: 'Em',
    timeSignature: '3/4',
    tempoBpm: 66,
    topics: ['Lent', 'Repentance', 'Prayer', 'Reverent', 'Bhajan'],
    body: `{chorus}
[Em]मैला मन मैं [D]लाया हूँ, [C]धो दे, दया नि[B7]धान
[Am]टूटे दिल के [Em]सिवा नहीं [B7]कोई और बलि[Em]दान

{verse 1}
[Em]जग से जो भी [G]छिपा लिया, [Am]तुझसे कहाँ छि[D]पाऊँ
[C]तेरे द्वार को [Am]छोड़ के मैं [B7]किसके द्वारे [Em]जाऊँ

{verse 2}
[Em]खोई खुशी फिर [G]लौटा दे, [Am]बंद ये होंठ तू [D]खोल
[C]भटकों को मैं [Am]बतलाऊँ [B7]तेरी क्षमा अन[Em]मोल`,
  },
  {
    hymnNumber: 15,
    title: 'खाली कब्र गवाही दे',
    originalKey: 'G',
    timeSignature: '4/4',
    tempoBpm: 120,
    topics: ['Easter', 'Resurrection', 'Victory', 'Triumphant', 'Gospel'],
    body: `{chorus}
[G]खाली कब्र ग[C]वाही दे, [D]यीशु जी उठा [G]है
[Em]गली गली ये [C]सुनाई दे, [D7]यीशु जी उठा [G]है

{verse 1}
[G]रोती आई थी [Bm]मरियम जो, [C]हँसती लौट च[D]ली
[Am]बाग में तीसरे [C]दिन खिली [D7]जीवन की नई क[G]ली

{verse 2}
[G]मुहर भी टूटी, [Bm]पहरा भी, [C]मौत ने मानी [D]हार
[Am]जिसको कोई न [C]बंद करे, [D7]खुल गया वो [G]द्वार`,
  },
  {
    hymnNumber: 16,
    title: 'खेतों में सोना लहराया',
    originalKey: 'C',
    timeSignature: '2/4',
    tempoBpm: 104,
    topics: ['Psalm 65', 'Harvest', 'Thanksgiving', 'Creation', 'Joyful', 'Folk'],
    body: `{chorus}
[C]खेतों में सोना [F]लहराया, [G]दाता, तेरा [C]धन्यवाद
[Am]घर घर में दाना [Dm]पहुँचाया, [G7]दाता, तेरा [C]धन्यवाद

{verse 1}
[C]आँसू बहाकर [Em]बोया था, [F]गाते हुए अब [G]काटें
[F]तूने दिया है [C]खुले हाथ, [G7]हम भी खुलकर [C]बाँटें

{verse 2}
[C]बादल तेरे, [Em]मिट्टी तेरी, [F]तेरी ही पुर[G]वाई
[F]पहली पूली [C]चरणों में [G7]तेरी प्रजा ले [C]आई`,
  },
  {
    hymnNumber: 17,
    title: 'इस घर की नींव तू ही बन',
    originalKey: 'F',
    timeSignature: '3/4',
    tempoBpm: 88,
    topics: ['Wedding', 'Family', 'Love', 'Peaceful', 'Hymn'],
    body: `{chorus}
[F]इस घर की नींव [Bb]तू ही बन, [C]तू ही इसकी [F]छत
[Dm]तेरे बिना तो [Gm]व्यर्थ है [C7]हम सब की मेह[F]नत

{verse 1}
[F]दो राहें अब [Am]एक हुईं, [Bb]थाम ले इनके [C]हाथ
[Bb]सुख की सुबह, [F]दुख की रात, [C7]चलना इनके [F]साथ

{verse 2}
[F]आँगन में हो [Am]प्रेम की बेल, [Bb]बोली में हो मि[C]ठास
[Bb]जो भी आए [F]इस चौखट, [C7]लौटे न वो उ[F]दास`,
  },
  {
    hymnNumber: 18,
    title: 'प्यासी धरती जैसा मन',
    originalKey: 'Dm',
    timeSignature: '7/8',
    tempoBpm: 72,
    topics: ['Prayer', 'Holy Spirit', 'Worship', 'Reflective', 'Bhajan'],
    body: `{chorus}
[Dm]प्यासी धरती [C]जैसा मन, [Bb]तुझको ही पु[A]कारे
[Gm]पवित्र आत्मा, [Dm]बरस जा [A7]आँगन में ह[Dm]मारे

{verse 1}
[F]जीवन से भी [C]मीठी है [Gm]तेरी करुणा, [Dm]स्वामी
[Bb]बिन बोले सब [Gm]जानता [A7]तू है अंतर[Dm]यामी

{verse 2}
[F]रात के सूने [C]पहरों में [Gm]याद तेरी जब [Dm]आए
[Bb]तेरे पंखों [Gm]के तले [A7]मन मेरा मुस[Dm]काए`,
  },
  {
    hymnNumber: 19,
    title: 'नन्ही चिड़िया गाती है',
    originalKey: 'E',
    timeSignature: '2/4',
    tempoBpm: 112,
    topics: ['Creation', 'Love', 'Joyful', 'Children'],
    body: `{chorus}
[E]नन्ही चिड़िया [A]गाती है, [B7]पिता मेरा [E]अच्छा
[C#m]मैं भी ताली [A]दे गाऊँ, [B7]मैं हूँ उसका [E]बच्चा

{verse 1}
[E]किसने रंगे [A]तितली के पर, [B7]किसने चाँद ब[E]नाया
[A]उसी ने मेरा [E]नाम लिया, [B7]अपने पास बु[E]लाया

{verse 2}
[E]तारे सारे [A]गिनता है, [B7]गिनता मेरे [E]बाल
[A]सोते जगते [E]रखता है [B7]हर पल मेरा ख़[E]याल`,
  },
  {
    hymnNumber: 20,
    title: 'तेरा वचन है दीया मेरा',
    originalKey: 'A',
    timeSignature: '4/4',
    tempoBpm: 82,
    topics: ['Psalm 119', 'Guidance', 'Hope', 'Peaceful', 'Hymn'],
    body: `{chorus}
[A]तेरा वचन है [D]दीया मेरा, [E]जब हो राह अँ[A]धेरी
[F#m]एक कदम भर [Bm]जोत मिले, [E7]इतनी विनती [A]मेरी

{verse 1}
[A]मन की तिजोरी [C#m]में रखूँ [D]तेरी हर एक [E]बात
[D]शहद से मीठे [A]बोल तेरे [E7]सोचूँ मैं दिन [A]रात

{verse 2}
[A]खोई भेड़ सा [C#m]भटकूँ तो [D]ढूँढने मुझको [E]आना
[D]जानी पहचानी [A]टेर से [E7]फिर से घर ले [A]जाना`,
  },
];
