- id: on-waking
  title: { bn: ঘুম থেকে ওঠার দোয়া, en: On waking }
  aliases: [ঘুম থেকে জাগার দোয়া]
  usage: { bn: ঘুম থেকে জেগে একবার পড়ুন।, en: 'Once, on waking.' }
  parts:
    - arabic: الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا وَإِلَيْهِ النُّشُورُ
      pronunciation: আলহামদু লিল্লাহিল্লাযী আহইয়ানা বা‘দা মা আমাতানা ওয়া ইলাইহিন নুশূর।
      meaning: সব প্রশংসা আল্লাহর, যিনি আমাদের মৃত্যু (ঘুম) দেওয়ার পর আবার জীবিত করলেন। আর পুনরুত্থানের পর তাঁর কাছেই ফিরতে হবে।
  sources:
    - { book: bukhari, number: 6312 }

- id: getting-dressed
  title: { bn: কাপড় পরার দোয়া, en: Getting dressed }
  aliases: [পোশাক পরার দোয়া, জামা পরার দোয়া]
  usage: { bn: কাপড় পরার সময় একবার পড়ুন।, en: 'Once, when putting on a garment.' }
  parts:
    - arabic: الْحَمْدُ لِلَّهِ الَّذِي كَسَانِي هَذَا الثَّوْبَ وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
      pronunciation: আলহামদু লিল্লাহিল্লাযী কাসানী হাযাছ ছাওবা ওয়া রাযাক্বানীহি মিন গাইরি হাওলিম মিন্নী ওয়া লা ক্বুওওয়াহ।
      meaning: সব প্রশংসা আল্লাহর, যিনি আমাকে এই কাপড় পরালেন এবং আমার নিজের কোনো সামর্থ্য ও শক্তি ছাড়াই এটি আমাকে দান করলেন।
  note:
    bn: হাদিসে আছে, যে এটি পড়ে তার আগের গুনাহ মাফ করা হয়। বর্ণনার “পরের গুনাহও” অংশটুকু আলবানি হাসান বলেননি।
    en: The hadith promises forgiveness of past sins. Al-Albani's grade excludes its added words about future sins.
  sources:
    - { book: abudawud, number: 4023, grades: [{ grade: hasan, by: albani }] }

- id: new-clothes
  title: { bn: নতুন কাপড় পরার দোয়া, en: Wearing new clothes }
  aliases: [নতুন পোশাক পরার দোয়া, নতুন জামা পরার দোয়া]
  usage: { bn: নতুন কাপড় পরার সময় একবার পড়ুন।, en: 'Once, when putting on a new garment.' }
  parts:
    - arabic: اللَّهُمَّ لَكَ الْحَمْدُ أَنْتَ كَسَوْتَنِيهِ، أَسْأَلُكَ مِنْ خَيْرِهِ وَخَيْرِ مَا صُنِعَ لَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّهِ وَشَرِّ مَا صُنِعَ لَهُ
      pronunciation: আল্লাহুম্মা লাকাল হামদু আনতা কাসাওতানীহ, আসআলুকা মিন খাইরিহী ওয়া খাইরি মা সুনি‘আ লাহ, ওয়া আ‘ঊযু বিকা মিন শাররিহী ওয়া শাররি মা সুনি‘আ লাহ।
      meaning: হে আল্লাহ, সব প্রশংসা আপনারই, আপনিই আমাকে এটি পরিয়েছেন। আমি আপনার কাছে এর কল্যাণ চাই, আর যে কাজের জন্য এটি তৈরি তার কল্যাণও চাই। এর অনিষ্ট থেকে এবং যে কাজের জন্য এটি তৈরি তার অনিষ্ট থেকে আপনার আশ্রয় চাই।
  sources:
    - { book: abudawud, number: 4020, grades: [{ grade: sahih, by: albani }] }

- id: for-new-clothes
  title: { bn: কাউকে নতুন কাপড় পরতে দেখলে দোয়া, en: For someone in new clothes }
  usage: { bn: কেউ নতুন কাপড় পরলে তাকে একবার বলুন।, en: 'Once, to someone who has put on a new garment.' }
  parts:
    - arabic: تُبْلِي وَيُخْلِفُ اللَّهُ تَعَالَى
      pronunciation: তুবলী ওয়া ইউখলিফুল্লাহু তা‘আলা।
      meaning: আপনি এটি পরে পুরোনো করুন, আর মহান আল্লাহ এর বদলে আপনাকে আরেকটি দিন।
  note:
    bn: এটি সাহাবিদের আমল। আবু নাদরা (রহ.) বলেন, তাঁদের কেউ নতুন কাপড় পরলে তাঁকে এ কথা বলা হতো।
    en: This is the Companions' practice. Abu Nadra reports that it was said to any of them who wore a new garment.
  sources:
    - { book: abudawud, number: 4020, grades: [{ grade: sahih, by: albani }] }

- id: undressing
  title: { bn: কাপড় খোলার দোয়া, en: Undressing }
  aliases: [পোশাক খোলার দোয়া, কাপড় বদলানোর দোয়া]
  usage: { bn: কাপড় খোলার সময় একবার বলুন।, en: 'Once, when taking off your clothes.' }
  parts:
    - arabic: بِسْمِ اللَّهِ
      pronunciation: বিসমিল্লাহ।
      meaning: আল্লাহর নামে।
  note:
    bn: আনাস (রা.)-এর বর্ণিত হাদিসে আছে, এতে জিনের চোখ থেকে মানুষের সতর আড়াল হয়।
    en: The hadith, from Anas, says that this screens one’s nakedness from the jinn.
  sources:
    - citation:
        bn: তাবারানি, আল-মুজামুল আওসাত ২৫০৪
        en: al-Tabarani, al-Mu'jam al-Awsat 2504
      grades: [{ grade: sahih, by: albani }]
