import { CODE_LIFETIME_MINUTES as MINUTES } from '@stuti/core/accounts/sign-in-rules';
import type { UiLanguage } from '@stuti/types';

interface SignInMailStrings {
  heading: string;
  instruction: string;
  footnote: string;
}

export const SIGN_IN_MAIL_STRINGS: Record<UiLanguage, SignInMailStrings> = {
  en: {
    heading: 'Your Stuti sign-in code',
    instruction: `Enter this code in Stuti within ${MINUTES} minutes. It works once.`,
    footnote: 'Don’t share this code with anyone. If you didn’t ask for it, ignore this email.',
  },
  hi: {
    heading: 'आपका Stuti साइन-इन कोड',
    instruction: `यह कोड ${MINUTES} मिनट के भीतर Stuti में डालें। यह एक ही बार काम करता है।`,
    footnote: 'यह कोड किसी को न बताएँ। अगर आपने इसे नहीं माँगा, तो इस ईमेल को अनदेखा करें।',
  },
  mr: {
    heading: 'तुमचा Stuti साइन-इन कोड',
    instruction: `हा कोड ${MINUTES} मिनिटांच्या आत Stuti मध्ये टाका. तो एकदाच चालतो.`,
    footnote: 'हा कोड कोणालाही सांगू नका. तुम्ही तो मागितला नसेल, तर या ईमेलकडे दुर्लक्ष करा.',
  },
  te: {
    heading: 'మీ Stuti సైన్-ఇన్ కోడ్',
    instruction: `ఈ కోడ్‌ను ${MINUTES} నిమిషాల్లోగా Stutiలో నమోదు చేయండి. ఇది ఒక్కసారే పనిచేస్తుంది.`,
    footnote: 'ఈ కోడ్‌ను ఎవరికీ చెప్పకండి. మీరు దీన్ని అడగకపోతే, ఈ ఈమెయిల్‌ను పట్టించుకోకండి.',
  },
  ta: {
    heading: 'உங்கள் Stuti உள்நுழைவுக் குறியீடு',
    instruction: `இந்தக் குறியீட்டை ${MINUTES} நிமிடங்களுக்குள் Stuti-இல் உள்ளிடுங்கள். இது ஒரு முறை மட்டுமே செயல்படும்.`,
    footnote:
      'இந்தக் குறியீட்டை யாரிடமும் பகிர வேண்டாம். நீங்கள் இதைக் கேட்கவில்லை என்றால், இந்த மின்னஞ்சலைப் புறக்கணியுங்கள்.',
  },
  ne: {
    heading: 'तपाईंको Stuti साइन-इन कोड',
    instruction: `यो कोड ${MINUTES} मिनेटभित्र Stuti मा हाल्नुहोस्। यसले एक पटक मात्र काम गर्छ।`,
    footnote: 'यो कोड कसैलाई नभन्नुहोस्। तपाईंले यो माग्नुभएको होइन भने यो इमेललाई बेवास्ता गर्नुहोस्।',
  },
};
