/**
 * Words with two accepted spellings, as folded, and the one that search uses for both. The list is
 * model-labelled. Hamza seats and joined words need no entry: a search pattern allows for them.
 */
const SPELLINGS: [other: RegExp, standard: string][] = [
  // An alef that is said and not always written.
  [/رحمان/, 'رحمن'],
  [/سموا?ت$/, 'سماوات'],
  [/هاذ(ا|ه|ان|ين)$/, 'هذ$1'],
  [/ذالك/, 'ذلك'],
  [/^([وف]?)لاكن/, '$1لكن'],
  [/هاؤلاء$/, 'هؤلاء'],
  [/اولائك/, 'اولئك'],
  [/^([وف]?)الاه(ا|ي|ك|كم|نا)?$/, '$1اله$2'],
  [/ابرهي?م$/, 'ابراهيم'],
  [/اسمعيل$/, 'اسماعيل'],
  [/^([وفبل]{0,2})اسحق$/, '$1اسحاق'],
  [/^([وفبل]{0,2})هرون$/, '$1هارون'],
  [/^([وفبل]{0,2})سليمن$/, '$1سليمان'],
  [/^([وفب]?ال|[وف]?لل)?(صل|زك|حي|مشك)وه$/, '$1$2اه'],
  [/^([وفب]?ال)ربوا$/, '$1ربا'],
  [/توريه$/, 'توراه'],
  [/^لدا$/, 'لدي'],
  [/^([وفب]?)اليل$/, '$1الليل'],
  // A letter that is written and not said, or written once for twice.
  [/^([وفبل]?(?:ال|ثلاث|اربع|خمس|ست|سبع|ثمان|تسع)?)ما[ئي](ه|تين|تان|تي)$/, '$1مئ$2'],
  [/(دا|طا)وو([دس])/, '$1و$2'],
  [/ر[ءؤئو]و([فس])|رؤ([فس])/, 'رءو$1$2'],
  // A hamza that some write on an alef.
  [/(^|[^ا])ءا/, '$1ا'],
  [/^([وفبلك]{0,2}(?:ال)?)شئ$/, '$1شيء'],
  [/^ا[ءئ](ذا|نا|نك|له)/, 'اا$1'],
  [/مسئل(ه|ت)/, 'مسال$1'],
  [/([يت]قر)اون/, '$1ءون'],
  // British and American English, and names.
  [/(hon|fav|neighb|col|lab|behavi|savi|splend|arm|rum|od|vap|endeav)our/, '$1or'],
  [/(real|recogn|apolog|critic|memor|emphas)is(e|ing|ation)/, '$1iz$2'],
  [/judgement/, 'judgment'],
  [/worshiper/, 'worshipper'],
  [/traveller/, 'traveler'],
  [/^koran/, 'quran'],
  [/^m[ou]hamm?[ae]d/, 'muhammad'],
  [/^mecca$/, 'makkah'],
  [/^medina$/, 'madinah'],
  [/^ramadhan$/, 'ramadan'],
];

const ANY_OTHER = new RegExp(SPELLINGS.map(([other]) => other.source).join('|'));

export function standardSpelling(word: string): string {
  if (!ANY_OTHER.test(word)) return word;
  return SPELLINGS.reduce((spelt, [other, standard]) => spelt.replace(other, standard), word);
}
