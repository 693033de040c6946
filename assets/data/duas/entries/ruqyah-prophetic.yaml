- id: ruqyah-healing
  title: { bn: রোগ মুক্তির দোয়া, en: For healing }
  aliases: [শিফার দোয়া, সুস্থতার দোয়া, অসুখের দোয়া, জ্বরের দোয়া]
  usage: { bn: রোগীর গায়ে ডান হাত বুলিয়ে পড়ুন।, en: Say it while passing your right hand over the sick person. }
  parts:
    - arabic: اللَّهُمَّ رَبَّ النَّاسِ، أَذْهِبِ الْبَاسَ، اشْفِهِ وَأَنْتَ الشَّافِي، لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا
      pronunciation: আল্লাহুম্মা রাব্বান নাস, আযহিবিল বাস, ইশফিহী ওয়া আনতাশ শাফী, লা শিফাআ ইল্লা শিফাউক, শিফাআল লা ইউগাদিরু সাক্বামা।
      meaning: হে আল্লাহ, মানুষের রব, কষ্ট দূর করে দিন। তাকে সুস্থ করুন, আপনিই তো সুস্থ করেন। আপনার দেওয়া আরোগ্য ছাড়া কোনো আরোগ্য নেই। এমন আরোগ্য দিন, যাতে কোনো রোগই বাকি না থাকে।
  note:
    bn: নবীজি (সা.) পরিবারের কেউ অসুস্থ হলে এটি পড়তেন। রোগী নারী হলে “ইশফিহী”-র জায়গায় “ইশফিহা” বলুন।
    en: The Prophet said this over members of his family. For a woman, say “ishfiha” in place of “ishfihi”.
  sources:
    - { book: bukhari, number: 5743 }
    - { book: bukhari, number: 5675 }

- id: ruqyah-children
  title: { bn: শিশুর নিরাপত্তার দোয়া, en: Protecting children }
  aliases: [বদনজর থেকে বাঁচার দোয়া, বাচ্চাদের হেফাজতের দোয়া]
  usage: { bn: শিশুর জন্য আল্লাহর আশ্রয় চেয়ে পড়ুন।, en: Say it to ask Allah’s protection for a child. }
  parts:
    - arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ، مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ
      pronunciation: আ‘ঊযু বিকালিমাতিল্লাহিত তাম্মাহ, মিন কুল্লি শাইতানিওঁ ওয়া হাম্মাহ, ওয়া মিন কুল্লি ‘আইনিল লাম্মাহ।
      meaning: আমি আল্লাহর পরিপূর্ণ বাণীর আশ্রয় নিচ্ছি সব শয়তান ও বিষাক্ত প্রাণী থেকে, আর সব ক্ষতিকর নজর থেকে।
  note:
    bn: নবীজি (সা.) হাসান ও হুসাইন (রা.)-এর জন্য এটি পড়তেন। আবু দাউদের বর্ণনায় প্রথম শব্দটি “উ‘ঈযুকুমা” (তোমাদের দুজনকে আশ্রয়ে দিচ্ছি)।
    en: The Prophet said this for Hasan and Husayn. In Abu Dawud the first word is “u’idhukuma” (I seek protection for you both).
  sources:
    - { book: bukhari, number: 3371 }
    - { book: abudawud, number: 4737, grades: [{ grade: sahih, by: albani }] }

- id: ruqyah-jibril
  title: { bn: জিবরাইল (আ.)-এর রুকইয়াহ, en: The ruqyah of Jibril }
  aliases: [ঝাড়ফুঁকের দোয়া, বিসমিল্লাহি আরক্বীক]
  usage: { bn: রোগীর কাছে বসে তাকে উদ্দেশ করে পড়ুন।, en: Say it to the sick person. }
  parts:
    - arabic: بِاسْمِ اللَّهِ أَرْقِيكَ، مِنْ كُلِّ شَيْءٍ يُؤْذِيكَ، مِنْ شَرِّ كُلِّ نَفْسٍ أَوْ عَيْنِ حَاسِدٍ، اللَّهُ يَشْفِيكَ، بِاسْمِ اللَّهِ أَرْقِيكَ
      pronunciation: বিসমিল্লাহি আরক্বীক, মিন কুল্লি শাইইইঁ ইউ’যীক, মিন শাররি কুল্লি নাফসিন আও ‘আইনি হাসিদ, আল্লাহু ইয়াশফীক, বিসমিল্লাহি আরক্বীক।
      meaning: 'আল্লাহর নামে আপনাকে ঝাড়ছি: যা কিছু আপনাকে কষ্ট দেয় তা থেকে, প্রত্যেক প্রাণের বা হিংসুকের নজরের অনিষ্ট থেকে। আল্লাহ আপনাকে সুস্থ করুন। আল্লাহর নামে আপনাকে ঝাড়ছি।'
  note:
    bn: নবীজি (সা.) অসুস্থ হলে জিবরাইল (আ.) এসে এটি পড়েছিলেন।
    en: Jibril said this over the Prophet when he was ill.
  sources:
    - { book: muslim, number: 2186 }

- id: ruqyah-pain
  title: { bn: শরীরে ব্যথা হলে দোয়া, en: For pain in the body }
  aliases: [ব্যথার দোয়া, ব্যথা কমানোর দোয়া]
  usage:
    bn: ব্যথার জায়গায় হাত রেখে প্রথম অংশ তিনবার, তারপর দ্বিতীয় অংশ সাতবার পড়ুন।
    en: With your hand on the place that hurts, say the first part three times and the second seven times.
  parts:
    - arabic: بِاسْمِ اللَّهِ
      pronunciation: বিসমিল্লাহ।
      meaning: আল্লাহর নামে।
      repeat: 3
    - arabic: أَعُوذُ بِاللَّهِ وَقُدْرَتِهِ مِنْ شَرِّ مَا أَجِدُ وَأُحَاذِرُ
      pronunciation: আ‘ঊযু বিল্লাহি ওয়া ক্বুদরাতিহী মিন শাররি মা আজিদু ওয়া উহাযির।
      meaning: যে কষ্ট পাচ্ছি আর যার আশঙ্কা করছি, তার অনিষ্ট থেকে আল্লাহর ও তাঁর কুদরতের আশ্রয় নিচ্ছি।
      repeat: 7
  sources:
    - { book: muslim, number: 2202 }

- id: perfect-words
  title: { bn: সব অনিষ্ট থেকে আশ্রয়ের দোয়া, en: Refuge in the perfect words of Allah }
  aliases: [যাত্রাবিরতির দোয়া, নতুন জায়গায় থামার দোয়া, বিচ্ছু থেকে বাঁচার দোয়া, Stopping at a place]
  usage:
    bn: পথে কোথাও থামলে বা থাকতে উঠলে একবার পড়ুন। সন্ধ্যায়ও পড়ুন।
    en: Once, on stopping or lodging at a place, and also in the evening.
  parts:
    - arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ
      pronunciation: আ‘ঊযু বিকালিমাতিল্লাহিত তাম্মাতি মিন শাররি মা খালাক্ব।
      meaning: আল্লাহ যা কিছু সৃষ্টি করেছেন তার অনিষ্ট থেকে আমি তাঁর পরিপূর্ণ বাণীর আশ্রয় নিচ্ছি।
  note:
    bn: হাদিসে আছে, কোথাও থেমে এটি পড়লে সেখান থেকে রওনা হওয়া পর্যন্ত কোনো কিছু ক্ষতি করবে না।
    en: The hadith says that nothing will harm a person who says this on stopping at a place, until they move on.
  sources:
    - { book: muslim, number: 2708 }
    - { book: muslim, number: 2709 }

- id: ruqyah-seven-times
  title: { bn: রোগীর পাশে সাতবার পড়ার দোয়া, en: Seven times beside the sick }
  aliases: [অসুস্থ ব্যক্তির জন্য দোয়া]
  usage: { bn: রোগীকে দেখতে গিয়ে তার পাশে সাতবার পড়ুন।, en: 'Seven times, beside the sick person you are visiting.' }
  parts:
    - arabic: أَسْأَلُ اللَّهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ
      pronunciation: আসআলুল্লাহাল ‘আযীমা রাব্বাল ‘আরশিল ‘আযীমি আইঁ ইয়াশফিয়াক।
      meaning: মহান আরশের রব মহান আল্লাহর কাছে চাই, তিনি যেন আপনাকে সুস্থ করে দেন।
      repeat: 7
  note:
    bn: হাদিসে আছে, রোগীর মৃত্যুর সময় এসে না থাকলে আল্লাহ তাকে সেই রোগ থেকে সুস্থ করেন।
    en: The hadith says that Allah cures the person of that illness, unless their time has come.
  sources:
    - { book: abudawud, number: 3106, grades: [{ grade: sahih, by: albani }] }
