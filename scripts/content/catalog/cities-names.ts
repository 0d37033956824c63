/**
 * Model-labelled. By country and the source's `city_ascii`: the Arabic name, then the English name where
 * the source's spelling is not the usual one, then other spellings that people search for.
 */
// prettier-ignore
export const CITY_NAMES: Record<string, Record<string, string>> = {
  SA: {
    Makkah: 'مكة المكرمة|Makkah|Mecca|Mekka|Makka', Medina: 'المدينة المنورة|Madinah|Al Madinah', Riyadh: 'الرياض',
    Jeddah: 'جدة|Jeddah|Jiddah', 'Ad Damman': 'الدمام|Dammam', 'At Taif': 'الطائف|Taif', Tabuk: 'تبوك', Hail: 'حائل',
    'Al Hufuf': 'الهفوف|Hofuf|Al Ahsa|الأحساء', Buraydah: 'بريدة|Buraydah|Buraidah', Najran: 'نجران', Abha: 'أبها',
    'Al Kharj': 'الخرج', 'Al Mubarraz': 'المبرز', 'Hafar al Batin': 'حفر الباطن', 'Al Jubayl': 'الجبيل|Jubail',
    'Yanbu al Bahr': 'ينبع|Yanbu', 'Al-Qatif': 'القطيف', Arar: 'عرعر', Sakakah: 'سكاكا', Jizan: 'جازان|Jazan|جيزان',
    'Qal at Bishah': 'بيشة|Bisha', Rafha: 'رفحاء', 'Az Zahran': 'الظهران|Dhahran', 'Al Wajh': 'الوجه',
  },
  AE: {
    Dubai: 'دبي', Sharjah: 'الشارقة', 'Abu Dhabi': 'أبوظبي|Abu Dhabi|أبو ظبي', 'Al Ayn': 'العين|Al Ain',
    'Ras al Khaymah': 'رأس الخيمة|Ras al Khaimah', 'Al Fujayrah': 'الفجيرة|Fujairah',
    'Umm al Qaywayn': 'أم القيوين|Umm al Quwain', 'Jabal Ali': 'جبل علي|Jebel Ali',
  },
  QA: { Doha: 'الدوحة' },
  KW: { Kuwait: 'مدينة الكويت|Kuwait City', 'Al Jahra': 'الجهراء', Hawalli: 'حولي', 'Al Ahmadi': 'الأحمدي' },
  BH: { Manama: 'المنامة' },
  OM: { Muscat: 'مسقط', 'As Sib': 'السيب|Seeb', Salalah: 'صلالة', Suhar: 'صحار|Sohar', Ibri: 'عبري', Nizwa: 'نزوى', Sur: 'صور' },
  YE: {
    Sanaa: 'صنعاء', Aden: 'عدن', Taizz: 'تعز|Taiz', 'Al Hudaydah': 'الحديدة|Al Hudaydah|Hodeidah', Ibb: 'إب',
    'Al Mukalla': 'المكلا', Dhamar: 'ذمار', Hajjah: 'حجة', Sadah: 'صعدة', Zabid: 'زبيد', Saywun: 'سيئون',
  },
  IQ: {
    Baghdad: 'بغداد', Mosul: 'الموصل', Basra: 'البصرة', Irbil: 'أربيل|Erbil', 'As Sulaymaniyah': 'السليمانية',
    Dahuk: 'دهوك|Duhok', 'An Najaf': 'النجف', Kirkuk: 'كركوك', 'Al Hillah': 'الحلة', Karbala: 'كربلاء',
    'An Nasiriyah': 'الناصرية', 'Ad Diwaniyah': 'الديوانية', 'Al Amarah': 'العمارة', 'Al Kut': 'الكوت',
  },
  SY: {
    Damascus: 'دمشق', Aleppo: 'حلب', Hims: 'حمص|Homs', Hamah: 'حماة|Hama', 'Al Ladhiqiyah': 'اللاذقية|Latakia',
    Duma: 'دوما', 'Dayr az Zawr': 'دير الزور|Deir ez-Zor', 'Ar Raqqah': 'الرقة', Tartus: 'طرطوس', "Dar'a": 'درعا|Daraa',
    Idlib: 'إدلب', 'Al Hasakah': 'الحسكة', 'Al Qamishli': 'القامشلي', Manbij: 'منبج',
  },
  LB: { Beirut: 'بيروت', Trablous: 'طرابلس|Tripoli', Saida: 'صيدا|Sidon', Zahle: 'زحلة', 'Nabatiye et Tahta': 'النبطية|Nabatieh' },
  JO: {
    Amman: 'عمّان', 'Az Zarqa': 'الزرقاء', Irbid: 'إربد', 'As Salt': 'السلط', 'Al Aqabah': 'العقبة|Aqaba',
    'Al Mafraq': 'المفرق', 'Al Karak': 'الكرك', "Ma'an": 'معان', 'At Tafilah': 'الطفيلة',
  },
  PS: { Gaza: 'غزة', 'Al Khalil': 'الخليل|Hebron', Nablus: 'نابلس', Ramallah: 'رام الله' },
  IL: { Jerusalem: 'القدس|Jerusalem|Al Quds', Haifa: 'حيفا', Nazareth: 'الناصرة', Ramla: 'الرملة', 'Beer Sheva': 'بئر السبع' },
  EG: {
    Cairo: 'القاهرة', Alexandria: 'الإسكندرية', 'El Giza': 'الجيزة|Giza', 'Bur Said': 'بورسعيد|Port Said|بور سعيد',
    Luxor: 'الأقصر', 'El Mansura': 'المنصورة|Mansoura', Suez: 'السويس', Ismailia: 'الإسماعيلية', Tanta: 'طنطا',
    Asyut: 'أسيوط|Asyut|Assiut', Sohag: 'سوهاج', Damanhur: 'دمنهور', 'El Minya': 'المنيا', 'Beni Suef': 'بني سويف',
    'El Faiyum': 'الفيوم|Faiyum|Fayoum', Zagazig: 'الزقازيق', Aswan: 'أسوان', Qena: 'قنا', Dumyat: 'دمياط|Damietta',
    'Shibin el Kom': 'شبين الكوم', Benha: 'بنها', Hurghada: 'الغردقة', 'El Arish': 'العريش', 'Kafr el Sheikh': 'كفر الشيخ',
  },
  SD: {
    Khartoum: 'الخرطوم', Omdurman: 'أم درمان', 'Port Sudan': 'بورتسودان', Niyala: 'نيالا|Nyala', Kassala: 'كسلا',
    'El Obeid': 'الأبيض', Medani: 'ود مدني|Wad Madani', Kosti: 'كوستي', 'El Fasher': 'الفاشر', Gedaref: 'القضارف',
    Geneina: 'الجنينة', Atbara: 'عطبرة',
  },
  LY: {
    Tripoli: 'طرابلس', Banghazi: 'بنغازي|Benghazi', Misratah: 'مصراتة|Misrata', 'Az Zawiyah': 'الزاوية', 'Al Khums': 'الخمس',
    Tubruq: 'طبرق|Tobruk', Ajdabiya: 'أجدابيا', Surt: 'سرت|Sirte', Darnah: 'درنة|Derna', Sabha: 'سبها',
  },
  TN: {
    Tunis: 'تونس', Sfax: 'صفاقس', Sousse: 'سوسة', Gabes: 'قابس', Qairouan: 'القيروان|Kairouan', Bizerte: 'بنزرت',
    Nabeul: 'نابل', Gafsa: 'قفصة', "L'Ariana": 'أريانة|Ariana',
  },
  DZ: {
    Algiers: 'الجزائر|Algiers|Alger', Oran: 'وهران', Constantine: 'قسنطينة', Chlef: 'الشلف', Blida: 'البليدة', Annaba: 'عنابة',
    Setif: 'سطيف', Bejaia: 'بجاية', Batna: 'باتنة', Biskra: 'بسكرة', 'Sidi bel Abbes': 'سيدي بلعباس', Skikda: 'سكيكدة',
    Tiarat: 'تيارت|Tiaret',
  },
  MA: {
    Casablanca: 'الدار البيضاء', Rabat: 'الرباط', Fez: 'فاس|Fez|Fes', Marrakesh: 'مراكش|Marrakesh|Marrakech', Agadir: 'أكادير',
    Tangier: 'طنجة|Tangier|Tanger', Meknes: 'مكناس', Kenitra: 'القنيطرة', Oujda: 'وجدة', Safi: 'آسفي', Laayoune: 'العيون',
    Taza: 'تازة',
  },
  MR: { Nouakchott: 'نواكشوط', Nouadhibou: 'نواذيبو' },
  SO: { Mogadishu: 'مقديشو' },
  DJ: { Djibouti: 'جيبوتي' },
  KM: { Moroni: 'موروني' },
  TD: { Ndjamena: 'إنجمينا' },
  TR: { Istanbul: 'إسطنبول|Istanbul|استانبول', Ankara: 'أنقرة', Izmir: 'إزمير', Bursa: 'بورصة', Gaziantep: 'غازي عنتاب', Konya: 'قونية' },
  IR: { Tehran: 'طهران', Mashhad: 'مشهد', Isfahan: 'أصفهان' },
  PK: { Karachi: 'كراتشي', Lahore: 'لاهور', Islamabad: 'إسلام آباد' },
  AF: { Kabul: 'كابل' },
  BD: { Dhaka: 'دكا' },
  IN: { Delhi: 'دلهي', Mumbai: 'مومباي' },
  ID: { Jakarta: 'جاكرتا' },
  MY: { 'Kuala Lumpur': 'كوالالمبور' },
  GB: { London: 'لندن', Birmingham: 'برمنغهام', Manchester: 'مانشستر' },
  FR: { Paris: 'باريس', Marseille: 'مرسيليا', Lyon: 'ليون' },
  DE: { Berlin: 'برلين', Frankfurt: 'فرانكفورت', Hamburg: 'هامبورغ', Munich: 'ميونخ|Munich|München' },
  NL: { Amsterdam: 'أمستردام' },
  BE: { Brussels: 'بروكسل' },
  SE: { Stockholm: 'ستوكهولم' },
  US: { 'New York': 'نيويورك', Chicago: 'شيكاغو', Detroit: 'ديترويت' },
  CA: { Toronto: 'تورونتو' },
  AU: { Sydney: 'سيدني' },
};
