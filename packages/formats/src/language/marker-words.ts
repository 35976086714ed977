/** Frequent words that tell apart the languages of one script, by ISO 639-1 code. */
export type MarkerWords = Record<string, RegExp>;

/** An entry that starts with a hyphen is an ending. */
function createMarkerWords(wordsByLanguage: Record<string, string>): MarkerWords {
  return Object.fromEntries(
    Object.entries(wordsByLanguage).map(([code, words]) => {
      const alternatives = words.replace(/\s+/g, '|').replace(/-/g, '.+');
      return [code, new RegExp(`^(?:${alternatives})$`)];
    }),
  );
}

export const DEVANAGARI_MARKER_WORDS = createMarkerWords({
  hi: `हैं में मैं और से नहीं मेरा तेरा तेरी तेरे मेरे मुझे मुझको तुझे तुझको हूँ हूं लिए लिये किया अपने अपनी
    अपना वह यह उसका उसकी उसके उसने तूने हमें हमारा हमारे हमारी हुआ था भी इस उस कोई क्या रहा होगा है
    का की तुम वो कभी फिर गया गई गए हमको उसको उसे उससे जिसने कुछ होंगे थी थे
    -ओं -ेगा -ेगी -ेंगे -एगा -एगी -एंगे -एँगे -ूंगा -ूँगा -ऊंगा -ऊँगा`,
  mr: `आहे आहेस आणि नाही मला मी माझा माझी माझे माझ्या तुझा तुझी तुझ्या तुला आम्ही आम्हा आमचा आमुचा त्याचा
    त्याची त्याचे त्याच्या त्याला ह्या त्या किती आता झाला केला केले मज येशूला येशूचे देवाचे ख्रिस्ता होतो आपुल्या
    आम्हां आम्हाला तुम्ही आहेत त्यास त्याने कोणी कुठे होईल तूच प्रेमाने
    -ाचा -ाची -ाचे -ेचा -ेची -ेचे -ूचा -ूची -च्या -ितो -साठी -मध्ये -ूया`,
  ne: `छ छन् छु छैन छौं हुन् होस् र म नै पनि यो मेरो हाम्रो तिम्रो उनको हामी तिमी तपाईं तपाईंको उहाँ उहाँको
    सबै सधैँ लागि त्यो भयो आफ्नो अनि येशूको ख्रीष्ट ख्रीष्टको मलाई -ीलाई -ूलाई -ुलाई -ंलाई -्छ -ँछ -छु -छन् -छौं
    -होस् -हरू -बाट
    कति यस्तो कस्तो जस्तो त्यस होइन थियो हाम्रा तिम्रा तिम्रै उनी उनले मैले गर्न गर्ने हुने भनी
    -ुको -ूको -ाको -िको -ीको -ेको -ैको -रको -ुमा -ैमा -रमा -नमा -यमा -ालाई -िलाई -ैलाई -रलाई
    -एर -ँदै -्दै -दैन -ेछ -छौ -छौँ -औं -औँ -नुभो -नुभयो -नोस्`,
});

export const LATIN_MARKER_WORDS = createMarkerWords({
  en: `the and of to is you your my our we his him he thy thee thou with for that this are be will
    shall lord god love all from who when what it on have has not us at by sing praise holy i in
 a me no do so as was were they their there every now how but come let`,
  es: `el la los las y que de en es mi tu por con su del señor dios al un cristo yo`,
  pt: `o os e que de em é meu minha teu não com do da senhor deus ao um eu seu`,
  fr: `le la les et que de des du est je tu nous vous mon ton dans pour seigneur dieu qui il au en`,
  de: `der die das und ich du wir ist nicht mein dein mit von zu den dem herr gott uns ein in`,
  it: `il la che di e è non per con mio tuo signore dio sei noi del gli ti nel in`,
  nl: `de het een en van ik wij zijn niet mijn uw heer met voor gij hij ons die in is`,
  sv: `och att jag är det som på min din av med för gud till han vi i`,
  hu: `az és hogy nem meg van úr jézus isten én mert csak már még ő nincs minden mind lesz vagy ki a`,
  la: `et in est non ad cum qui nobis deo dei domine dominus deus ut te sit semper quis ac`,
  sq: `dhe të në që për është unë nuk më zot zoti jezus im ty e`,
  id: `yang dan kau ku tuhan aku engkau dalam kami kasih allah tak dengan kita`,
  sw: `na ya wa kwa bwana mungu wangu yangu wewe katika yake wake`,
});

export const CYRILLIC_MARKER_WORDS = createMarkerWords({
  ru: `и что ты мы он мой твой его меня тебя мне как это всё с`,
  uk: `і що ти ми він мій твій його мене мені як це з є`,
});
