- id: sneezing
  title: { bn: হাঁচির দোয়া ও জবাব, en: Sneezing }
  usage:
    bn: হাঁচি দিলে প্রথম অংশ বলুন। যিনি শুনবেন তিনি দ্বিতীয় অংশ বলবেন; জবাবে তৃতীয় অংশ বলুন।
    en: Say the first part on sneezing. A listener says the second, and you answer with the third.
  parts:
    - arabic: الْحَمْدُ لِلَّهِ
      pronunciation: আলহামদু লিল্লাহ।
      meaning: সব প্রশংসা আল্লাহর।
      label: { bn: যিনি হাঁচি দিলেন, en: The one who sneezes }
    - arabic: يَرْحَمُكَ اللَّهُ
      pronunciation: ইয়ারহামুকাল্লাহ।
      meaning: আল্লাহ আপনার ওপর দয়া করুন।
      label: { bn: যিনি শুনলেন, en: The listener }
    - arabic: يَهْدِيكُمُ اللَّهُ وَيُصْلِحُ بَالَكُمْ
      pronunciation: ইয়াহদীকুমুল্লাহু ওয়া ইউসলিহু বালাকুম।
      meaning: আল্লাহ আপনাদের সঠিক পথ দেখান এবং আপনাদের অবস্থা ভালো করে দিন।
      label: { bn: হাঁচিদাতার জবাব, en: The reply }
  sources:
    - { book: bukhari, number: 6224 }

- id: non-muslim-sneezing
  title: { bn: অমুসলিমের হাঁচির জবাব, en: When a non-Muslim sneezes }
  usage: { bn: কোনো অমুসলিম হাঁচি দিয়ে আল্লাহর প্রশংসা করলে বলুন।, en: When a non-Muslim sneezes and praises Allah. }
  parts:
    - arabic: يَهْدِيكُمُ اللَّهُ وَيُصْلِحُ بَالَكُمْ
      pronunciation: ইয়াহদীকুমুল্লাহু ওয়া ইউসলিহু বালাকুম।
      meaning: আল্লাহ আপনাদের সঠিক পথ দেখান এবং আপনাদের অবস্থা ভালো করে দিন।
  sources:
    - { book: abudawud, number: 5038, grades: [{ grade: sahih, by: albani }] }

- id: anger
  title: { bn: রাগ কমানোর দোয়া, en: When angry }
  aliases: [রাগের দোয়া, Anger]
  usage: { bn: রাগ উঠলে পড়ুন।, en: When anger rises. }
  parts:
    - arabic: أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
      pronunciation: আ‘ঊযু বিল্লাহি মিনাশ শাইতানির রাজীম।
      meaning: আমি বিতাড়িত শয়তান থেকে আল্লাহর আশ্রয় চাই।
  sources:
    - { book: bukhari, number: 6115 }

- id: seeing-afflicted
  title: { bn: অসুস্থ বা বিপদগ্রস্ত কাউকে দেখলে, en: Seeing someone afflicted }
  usage:
    bn: নিচু স্বরে একবার পড়ুন, যেন তিনি শুনতে না পান।
    en: Once, quietly, so that the person does not hear.
  parts:
    - arabic: الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي مِمَّا ابْتَلَاكَ بِهِ، وَفَضَّلَنِي عَلَى كَثِيرٍ مِمَّنْ خَلَقَ تَفْضِيلًا
      pronunciation: আলহামদু লিল্লাহিল্লাযী ‘আফানী মিম্মাবতালাকা বিহ, ওয়া ফাদ্দালানী ‘আলা কাছীরিম মিম্মান খালাক্বা তাফদীলা।
      meaning: সব প্রশংসা আল্লাহর, যিনি তোমাকে দেওয়া এই পরীক্ষা থেকে আমাকে নিরাপদ রেখেছেন, আর তাঁর অনেক সৃষ্টির চেয়ে আমাকে বেশি অনুগ্রহ করেছেন।
  sources:
    - book: tirmidhi
      number: 3432
      grades: [{ grade: sahih, by: albani }, { grade: weak, by: zubair-ali-zai }]
    - book: ibnmajah
      number: 3892
      grades: [{ grade: hasan, by: albani }, { grade: weak, by: darussalam }]

- id: during-gathering
  title: { bn: মজলিসে বসে পড়ার দোয়া, en: During a gathering }
  usage:
    bn: বৈঠকে বসে বারবার পড়ুন। সাহাবিরা এক বৈঠকেই নবীজি (সা.)-কে এটি ১০০ বার পড়তে শুনতেন।
    en: Repeatedly, while sitting in company. The Companions would count the Prophet saying it 100 times in one sitting.
  parts:
    - arabic: رَبِّ اغْفِرْ لِي وَتُبْ عَلَيَّ إِنَّكَ أَنْتَ التَّوَّابُ الرَّحِيمُ
      pronunciation: রাব্বিগফির লী ওয়া তুব ‘আলাইয়া ইন্নাকা আনতাত তাওওয়াবুর রাহীম।
      meaning: হে আমার রব, আমাকে ক্ষমা করুন এবং আমার তওবা কবুল করুন। আপনিই তো তওবা কবুলকারী, পরম দয়ালু।
      repeat: 100
  sources:
    - { book: abudawud, number: 1516, grades: [{ grade: sahih, by: albani }] }

- id: closing-gathering
  title: { bn: মজলিস শেষের দোয়া, en: Closing a gathering }
  aliases: [বৈঠক শেষের দোয়া, কাফফারাতুল মজলিস]
  usage: { bn: বৈঠক থেকে ওঠার আগে একবার পড়ুন।, en: 'Once, before leaving a gathering.' }
  parts:
    - arabic: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ
      pronunciation: সুবহানাকাল্লাহুম্মা ওয়া বিহামদিক, আশহাদু আল্লা ইলাহা ইল্লা আনত, আসতাগফিরুকা ওয়া আতূবু ইলাইক।
      meaning: হে আল্লাহ, আপনি পবিত্র, সব প্রশংসা আপনার। আমি সাক্ষ্য দিচ্ছি, আপনি ছাড়া কোনো উপাস্য নেই। আপনার কাছে ক্ষমা চাই এবং আপনার কাছেই তওবা করি।
  note:
    bn: হাদিসে আছে, এটি পড়লে সেই বৈঠকের অনর্থক কথাবার্তা মাফ করা হয়।
    en: The hadith says that the idle talk of that gathering is then forgiven.
  sources:
    - { book: tirmidhi, number: 3433, grades: [{ grade: sahih, by: darussalam }] }
    - { book: abudawud, number: 4859, grades: [{ grade: hasan-sahih, by: albani }] }

- id: reply-to-forgiveness
  title: { bn: কেউ মাগফিরাতের দোয়া করলে জবাব, en: Reply to “may Allah forgive you” }
  usage:
    bn: কেউ “গাফারাল্লাহু লাক” (আল্লাহ আপনাকে ক্ষমা করুন) বললে জবাবে বলুন।
    en: In reply to “ghafarallahu lak” (may Allah forgive you).
  parts:
    - arabic: وَلَكَ
      pronunciation: ওয়া লাক।
      meaning: (আল্লাহ) আপনাকেও (ক্ষমা করুন)।
  note:
    bn: আবদুল্লাহ ইবনে সারজিস (রা.) নবীজি (সা.)-এর জন্য মাগফিরাতের দোয়া করলে তিনি এই জবাব দেন।
    en: The Prophet gave this reply when Abdullah ibn Sarjis prayed for his forgiveness.
  sources:
    - citation: { bn: শামায়েলে তিরমিজি ২৩, en: 'Tirmidhi, al-Shamail 23' }

- id: thanking
  title: { bn: কেউ উপকার করলে দোয়া, en: Thanking someone for a favour }
  aliases: [জাযাকাল্লাহু খাইরান, ধন্যবাদ জানানোর দোয়া]
  usage:
    bn: যিনি উপকার করেছেন তাকে বলুন। নারীকে বলুন “জাযাকিল্লাহু খাইরা”।
    en: To the person who helped you. To a woman, say “jazakillahu khayra”.
  parts:
    - arabic: جَزَاكَ اللَّهُ خَيْرًا
      pronunciation: জাযাকাল্লাহু খাইরা।
      meaning: আল্লাহ আপনাকে উত্তম প্রতিদান দিন।
  sources:
    - { book: tirmidhi, number: 2035, grades: [{ grade: hasan, by: darussalam }] }

- id: reply-to-love
  title: { bn: কেউ আল্লাহর জন্য ভালোবাসার কথা জানালে, en: Reply to “I love you for Allah’s sake” }
  usage:
    bn: কেউ “আমি আপনাকে আল্লাহর জন্য ভালোবাসি” বললে জবাবে বলুন।
    en: When someone tells you that they love you for Allah’s sake.
  parts:
    - arabic: أَحَبَّكَ الَّذِي أَحْبَبْتَنِي لَهُ
      pronunciation: আহাব্বাকাল্লাযী আহবাবতানী লাহ।
      meaning: যাঁর জন্য আপনি আমাকে ভালোবেসেছেন, তিনি আপনাকে ভালোবাসুন।
  sources:
    - { book: abudawud, number: 5125, grades: [{ grade: hasan, by: albani }] }

- id: offered-wealth
  title: { bn: কেউ সম্পদ দিতে চাইলে তার জন্য দোয়া, en: For one who offers you wealth }
  usage: { bn: কেউ নিজের সম্পদ থেকে আপনাকে দিতে চাইলে তাকে বলুন।, en: To a person who offers you some of their wealth. }
  parts:
    - arabic: بَارَكَ اللَّهُ لَكَ فِي أَهْلِكَ وَمَالِكَ
      pronunciation: বারাকাল্লাহু লাকা ফী আহলিকা ওয়া মালিক।
      meaning: আল্লাহ আপনার পরিবারে ও সম্পদে বরকত দিন।
  note:
    bn: সাদ ইবনে রবি (রা.) নিজের অর্ধেক সম্পদ দিতে চাইলে আবদুর রহমান ইবনে আউফ (রা.) এ কথা বলেছিলেন।
    en: Abd ar-Rahman ibn Awf said this when Sa’d ibn ar-Rabi offered him half of his wealth.
  sources:
    - { book: bukhari, number: 2049 }

- id: repaying-lender
  title: { bn: ধার ফেরত দেওয়ার সময় দোয়া, en: Repaying a lender }
  aliases: [পাওনাদারের জন্য দোয়া]
  usage: { bn: ধার ফেরত দেওয়ার সময় পাওনাদারকে বলুন।, en: 'To the lender, as you repay a loan.' }
  parts:
    - arabic: بَارَكَ اللَّهُ لَكَ فِي أَهْلِكَ وَمَالِكَ، إِنَّمَا جَزَاءُ السَّلَفِ الْحَمْدُ وَالْأَدَاءُ
      pronunciation: বারাকাল্লাহু লাকা ফী আহলিকা ওয়া মালিক, ইন্নামা জাযাউস সালাফিল হামদু ওয়াল আদা’।
      meaning: আল্লাহ আপনার পরিবারে ও সম্পদে বরকত দিন। ধারের প্রতিদান তো কৃতজ্ঞতা জানানো আর তা শোধ করে দেওয়া।
  sources:
    - { book: nasai, number: 4683, grades: [{ grade: hasan, by: darussalam }] }

- id: reply-to-blessing
  title: { bn: কেউ বরকতের দোয়া করলে জবাব, en: Reply to “may Allah bless you” }
  kind: customary
  usage:
    bn: কেউ “বারাকাল্লাহু ফীক” (আল্লাহ আপনাকে বরকত দিন) বললে জবাবে বলুন।
    en: In reply to “barakallahu fik” (may Allah bless you).
  parts:
    - arabic: وَفِيكَ بَارَكَ اللَّهُ
      pronunciation: ওয়া ফীকা বারাকাল্লাহ।
      meaning: আল্লাহ আপনাকেও বরকত দিন।
  note:
    bn: এটি আয়েশা (রা.)-এর আমল থেকে নেওয়া। যারা দোয়া করেছিলেন তারা সামনে ছিলেন না, তাই মূল বর্ণনায় আছে “ওয়া ফীহিম” (তাদেরও)।
    en: This is taken from Aisha’s practice. She was answering people who were absent, so the report itself has “wa fihim” (and them).
  sources:
    - citation: { bn: 'হিসনুল মুসলিম, অধ্যায় ৯৩', en: 'Hisn al-Muslim, chapter 93' }
    - citation:
        bn: নববি, আল-আজকার, ইবনুস সুন্নি থেকে আয়েশা (রা.)-এর বর্ণনা
        en: al-Nawawi, al-Adhkar, quoting Aisha’s report from Ibn al-Sunni

- id: good-or-bad-news
  title: { bn: ভালো বা মন্দ খবর পেলে দোয়া, en: Good or bad news }
  aliases: [সুসংবাদের দোয়া, শুকরিয়ার দোয়া]
  usage:
    bn: আনন্দের কিছু ঘটলে প্রথমটি, অপছন্দের কিছু ঘটলে দ্বিতীয়টি বলুন।
    en: Say the first when something pleases you, and the second when something displeases you.
  parts:
    - arabic: الْحَمْدُ لِلَّهِ الَّذِي بِنِعْمَتِهِ تَتِمُّ الصَّالِحَاتُ
      pronunciation: আলহামদু লিল্লাহিল্লাযী বিনি‘মাতিহী তাতিম্মুস সালিহাত।
      meaning: সব প্রশংসা আল্লাহর, যাঁর অনুগ্রহে সব ভালো কাজ পূর্ণতা পায়।
      label: { bn: ভালো খবরে, en: For good news }
    - arabic: الْحَمْدُ لِلَّهِ عَلَى كُلِّ حَالٍ
      pronunciation: আলহামদু লিল্লাহি ‘আলা কুল্লি হাল।
      meaning: সব অবস্থাতেই প্রশংসা আল্লাহর।
      label: { bn: মন্দ খবরে, en: For bad news }
  note:
    bn: 'হাদিসটির মান নিয়ে মতভেদ আছে: হাকিম সহিহ ও আলবানি হাসান বলেছেন, দারুসসালামের সংস্করণে দুর্বল বলা হয়েছে।'
    en: 'Graders differ: al-Hakim calls it sahih, al-Albani hasan, and the Darussalam edition weak.'
  sources:
    - book: ibnmajah
      number: 3803
      grades: [{ grade: hasan, by: albani }, { grade: weak, by: darussalam }]
    - citation:
        bn: মুসতাদরাকে হাকিম ১৮৪০
        en: al-Hakim, al-Mustadrak 1840
      grades: [{ grade: sahih, by: hakim }]

- id: giving-salam
  title: { bn: সালাম দেওয়া, en: Giving salam }
  aliases: [আসসালামু আলাইকুম]
  usage:
    bn: চেনা বা অচেনা কোনো মুসলিমের সঙ্গে দেখা হলে বলুন।
    en: On meeting a Muslim, whether or not you know them.
  parts:
    - arabic: السَّلَامُ عَلَيْكُمْ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ
      pronunciation: আসসালামু ‘আলাইকুম ওয়া রাহমাতুল্লাহি ওয়া বারাকাতুহ।
      meaning: আপনাদের ওপর শান্তি, আল্লাহর রহমত ও তাঁর বরকত বর্ষিত হোক।
  note:
    bn: হাদিসে আছে, পুরো সালামে ত্রিশ নেকি, আর সালামের প্রসারে পরস্পরের মধ্যে ভালোবাসা জন্মায়।
    en: Hadiths say that the full greeting earns thirty good deeds, and that spreading salam makes people love one another.
  sources:
    - { book: abudawud, number: 5195, grades: [{ grade: sahih, by: albani }] }
    - { book: muslim, number: 54 }

- id: non-muslim-greeting
  title: { bn: অমুসলিমের সালামের জবাব, en: Answering a non-Muslim’s greeting }
  usage: { bn: কোনো অমুসলিম সালাম দিলে জবাবে বলুন।, en: When a non-Muslim greets you with salam. }
  parts:
    - arabic: وَعَلَيْكُمْ
      pronunciation: ওয়া ‘আলাইকুম।
      meaning: আপনাদের ওপরও।
  note:
    bn: হাদিসে আহলে কিতাব, অর্থাৎ ইহুদি ও খ্রিষ্টানদের সালামের কথা বলা হয়েছে।
    en: The hadith speaks of a greeting from the People of the Book.
  sources:
    - { book: bukhari, number: 6258 }

- id: for-one-insulted
  title: { bn: কাউকে কটু কথা বলে ফেললে দোয়া, en: For someone you insulted }
  usage:
    bn: কাউকে গালি দিয়ে বা কটু কথা বলে ফেললে তার জন্য পড়ুন।
    en: For a person whom you have insulted or spoken to harshly.
  parts:
    - arabic: اللَّهُمَّ فَأَيُّمَا مُؤْمِنٍ سَبَبْتُهُ، فَاجْعَلْ ذَلِكَ لَهُ قُرْبَةً إِلَيْكَ يَوْمَ الْقِيَامَةِ
      pronunciation: আল্লাহুম্মা ফাআইয়ুমা মু’মিনিন সাবাবতুহ, ফাজ‘আল যালিকা লাহূ ক্বুরবাতান ইলাইকা ইয়াওমাল ক্বিয়ামাহ।
      meaning: হে আল্লাহ, আমি কোনো মুমিনকে কটু কথা বলে থাকলে কিয়ামতের দিন সেটিকে তার জন্য আপনার নৈকট্য লাভের উপায় করে দিন।
  sources:
    - { book: bukhari, number: 6361 }

- id: praising-someone
  title: { bn: কারও প্রশংসা করতে হলে, en: Praising someone }
  kind: guidance
  usage:
    bn: যা জানেন শুধু তা-ই বলুন, আর তা নিজের ধারণা হিসেবে বলুন। নিজের ভাষায়ও বলতে পারেন।
    en: Say only what you know, and give it as your own opinion. You may use your own language.
  parts:
    - arabic: أَحْسِبُ فُلَانًا وَاللَّهُ حَسِيبُهُ، وَلَا أُزَكِّي عَلَى اللَّهِ أَحَدًا، أَحْسِبُهُ كَذَا وَكَذَا
      pronunciation: আহসিবু ফুলানাওঁ ওয়াল্লাহু হাসীবুহ, ওয়া লা উযাক্কী ‘আলাল্লাহি আহাদা, আহসিবুহূ কাযা ওয়া কাযা।
      meaning: অমুক সম্পর্কে এটা আমার ধারণা; তার আসল হিসাব আল্লাহই জানেন। আল্লাহর কাছে কেউ নির্দোষ, এমন দাবি আমি করি না। আমি তাকে এমন এমন মনে করি।
  sources:
    - { book: bukhari, number: 2662 }
    - { book: muslim, number: 3000 }

- id: being-praised
  title: { bn: নিজের প্রশংসা শুনলে দোয়া, en: Being praised }
  usage: { bn: কেউ আপনার প্রশংসা করলে পড়ুন।, en: When someone praises you. }
  parts:
    - arabic: اللَّهُمَّ لَا تُؤَاخِذْنِي بِمَا يَقُولُونَ، وَاغْفِرْ لِي مَا لَا يَعْلَمُونَ
      pronunciation: আল্লাহুম্মা লা তুআখিযনী বিমা ইয়াক্বূলূন, ওয়াগফির লী মা লা ইয়া‘লামূন।
      meaning: হে আল্লাহ, তারা যা বলছে তার জন্য আমাকে পাকড়াও করবেন না, আর আমার যা তারা জানে না তা ক্ষমা করে দিন।
  note: { bn: এটি সাহাবিদের আমল হিসেবে বর্ণিত।, en: This is reported as the practice of the Companions. }
  sources:
    - { book: adab-mufrad, number: 761, grades: [{ grade: sahih, by: albani }] }

- id: amazement
  title: { bn: অবাক বা আনন্দিত হলে, en: Amazement or delight }
  usage:
    bn: অবাক হলে প্রথমটি, খুশির খবর শুনলে দ্বিতীয়টি বলুন।
    en: Say the first when amazed, and the second on hearing glad news.
  parts:
    - arabic: سُبْحَانَ اللَّهِ
      pronunciation: সুবহানাল্লাহ।
      meaning: আল্লাহ পবিত্র।
      label: { bn: অবাক হলে, en: When amazed }
    - arabic: اللَّهُ أَكْبَرُ
      pronunciation: আল্লাহু আকবার।
      meaning: আল্লাহ সবচেয়ে মহান।
      label: { bn: আনন্দিত হলে, en: When delighted }
  sources:
    - { book: bukhari, number: 6218 }
