import { foldText } from '../fold';
import { toPhoneticKey } from '../phonetic';

/** Uninflected words that a searcher uses interchangeably, and spellings that `foldText` keeps apart. */
const SYNONYM_GROUPS = [
  // Prayer
  'নামাজ সালাত সালাহ নমাজ namaz salat salah prayer pray',
  'ওয়াক্ত সময় সময়সূচি waqt okto time',
  'ফজর fajr',
  'জোহর জহর জুহর zuhr dhuhr',
  'আসর asr',
  'এশা ইশা isha',
  'জুমা জুমআ জুম্মা শুক্রবার jumuah jummah friday',
  'বিতর বেতের বিতির witr',
  'দুহা দোহা জোহা duha doha',
  'ইশরাক এশরাক ishraq',
  'চাশত চাস্ত chasht',
  'আওয়াবিন আউয়াবিন awwabin',
  'তাহাজ্জুদ তাহাজ্জত tahajjud',
  'তারাবি তারাবিহ tarawih taraweeh',
  'দ্বিপ্রহর জাওয়াল midday noon',
  'নিষিদ্ধ মাকরুহ হারাম forbidden',
  'রাকাত রাকআত রাকাআত rakah rakat',
  'ফরজ fard obligatory',
  'সুন্নত সুন্নাত সুন্নাহ sunnah',
  'নফল nafl voluntary',
  'কাজা qada missed',
  'আজান adhan athan',
  'ইকামত একামত ইকামাত iqama',
  'জামাত জামাআত congregation',
  'সিজদা সেজদা সাজদা sujud sujood prostration',
  'অজু ওজু উজু wudu wudhu ablution',
  'গোসল স্নান ghusl bath',
  'মসজিদ masjid mosque',
  'কিবলা কেবলা qibla',
  'জানাজা janazah funeral',
  // Fasting and remembrance
  'রোজা সিয়াম সাওম fast fasting',
  'সাহরি সেহরি সেহেরি sehri suhoor suhur',
  'ইফতার ইফতারি iftar',
  'রমজান রামাদান ramadan',
  'নিয়ত নিয়্যত নিয়াত niyyah intention',
  'জিকির জিকর zikr dhikr adhkar azkar remembrance',
  'তাসবিহ তসবি তাসবি tasbih tasbeeh',
  'রাব্বানা রব্বানা',
  'রুকইয়াহ রুকিয়াহ রুকাইয়া ঝাড়ফুঁক ruqyah',
  'দরুদ দুরুদ durud salawat',
  'কুরআন কোরআন কোরান quran',
  'তওবা তাওবা repentance',
  'ক্ষমা মাফ ইস্তিগফার ইস্তেগফার istighfar forgiveness',
  'গুনাহ গোনাহ পাপ sin',
  'কুরবানি কোরবানি sacrifice',
  'জান্নাত বেহেশত paradise',
  'জাহান্নাম দোজখ hell',
  'মাসায়েল মাসআলা মাসলা বিধান হুকুম ruling',
  'নিয়ম পদ্ধতি rule method',
  'দুর্বল জঈফ weak',
  // Daily life
  'ঘুম শোয়া নিদ্রা sleep bed bedtime',
  'ওঠা উঠা জাগা wake',
  'প্রবেশ ঢোকা ঢুকা enter',
  'টয়লেট বাথরুম পায়খানা ওয়াশরুম শৌচাগার toilet bathroom washroom restroom',
  'খাওয়া খাবার খানা আহার eat food meal',
  'পানি জল water',
  'কাপড় পোশাক জামা clothes dress',
  'ঘর বাড়ি বাসা home house',
  'সফর ভ্রমণ যাত্রা travel travelling journey',
  'গাড়ি যানবাহন বাহন vehicle car',
  'বিমান প্লেন plane flight',
  'ঋণ রিন দেনা কর্জ debt loan',
  'রিজিক রুজি জীবিকা rizq provision',
  'মা মাতা আম্মা mother',
  'বাবা পিতা আব্বা father',
  'সন্তান শিশু বাচ্চা child children baby',
  'নারী মহিলা মেয়ে woman women',
  'বিয়ে বিবাহ nikah marriage wedding',
  'রোগ রোগী অসুখ অসুস্থ অসুস্থতা sick illness',
  'ওষুধ ঔষধ medicine',
  'ব্যথা ব্যাথা pain',
  'দুশ্চিন্তা চিন্তা টেনশন উদ্বেগ worry anxiety stress',
  'বিপদ মুসিবত সংকট distress hardship',
  'রাগ ক্রোধ anger angry',
  'মৃত্যু মৃত মরণ death dead',
  'ঝড় তুফান storm',
  'বদনজর নজর',
  'ভাঙা ভাঙে ভাঙ্গা ভাঙ্গে ভঙ্গ নষ্ট break',
  'আগে পূর্বে before',
  'পর শেষে after',
].map((group) => foldText(group).split(' '));

/** Parallel to `SYNONYM_GROUPS`. Computed on first use, to keep it out of the app's start-up. */
let phoneticKeyGroups: string[][] | undefined;

function findSynonyms(keyGroups: string[][], keys: string[]): string[] {
  return SYNONYM_GROUPS.filter((_, index) => keys.some((key) => keyGroups[index].includes(key))).flat();
}

export function listSynonyms(foldedWords: string[]): string[] {
  return findSynonyms(SYNONYM_GROUPS, foldedWords);
}

export function listSynonymsBySound(phoneticKeys: string[]): string[] {
  phoneticKeyGroups ??= SYNONYM_GROUPS.map((group) => toPhoneticKey(group.join(' ')).split(' '));
  return findSynonyms(phoneticKeyGroups, phoneticKeys);
}
