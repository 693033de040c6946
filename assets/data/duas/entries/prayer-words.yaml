- id: takbir
  title: { bn: তাকবিরে তাহরিমা, en: The opening takbir }
  aliases: [তাকবির, নামাজ শুরুর তাকবির]
  usage:
    bn: কিবলামুখী হয়ে দুই হাত তুলে একবার বলে নামাজ শুরু করুন। রুকু ও সিজদায় যেতে এবং সিজদা ও প্রথম বৈঠক থেকে উঠতেও এটি বলুন।
    en: Once to begin the prayer, facing the qibla with hands raised. Say it also when going into ruku and sujud, and when rising from sujud and the first sitting.
  parts:
    - arabic: اللَّهُ أَكْبَرُ
      pronunciation: আল্লাহু আকবার।
      meaning: আল্লাহ সবচেয়ে মহান।
  sources:
    - { book: ibnmajah, number: 803, grades: [{ grade: sahih, by: darussalam }] }
    - { book: bukhari, number: 789 }

- id: sana
  title: { bn: সানা, en: 'Sana, the opening praise' }
  aliases: [নামাজ শুরুর দোয়া, সুবহানাকা]
  usage:
    bn: প্রথম রাকাতে তাকবিরে তাহরিমার পর নিঃশব্দে একবার পড়ুন।
    en: Once, quietly, after the opening takbir of the first rak'ah.
  parts:
    - arabic: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ وَتَبَارَكَ اسْمُكَ وَتَعَالَى جَدُّكَ وَلَا إِلَهَ غَيْرُكَ
      pronunciation: সুবহানাকাল্লাহুম্মা ওয়া বিহামদিকা ওয়া তাবারাকাসমুকা ওয়া তা‘আলা জাদ্দুকা ওয়া লা ইলাহা গাইরুক।
      meaning: হে আল্লাহ, আমি আপনার প্রশংসার সঙ্গে আপনার পবিত্রতা ঘোষণা করছি। আপনার নাম বরকতময়, আপনার মহিমা সবার ওপরে, আর আপনি ছাড়া কোনো উপাস্য নেই।
  sources:
    - { book: abudawud, number: 776, grades: [{ grade: sahih, by: albani }] }
    - { book: tirmidhi, number: 243, grades: [{ grade: hasan, by: darussalam }] }

- id: taawwudh
  title: { bn: আউজুবিল্লাহ, en: Seeking refuge before reciting }
  aliases: [তাআউজ]
  usage:
    bn: প্রথম রাকাতে সানার পর, কিরাত শুরুর আগে নিঃশব্দে একবার পড়ুন। নামাজের বাইরে কুরআন পড়ার শুরুতেও পড়ুন।
    en: Once, quietly, between the sana and the recitation in the first rak'ah. Also before reading the Quran outside prayer.
  parts:
    - arabic: أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
      pronunciation: আ‘ঊযু বিল্লাহি মিনাশ শাইতানির রাজীম।
      meaning: আমি বিতাড়িত শয়তান থেকে আল্লাহর আশ্রয় চাই।
  note:
    bn: তিলাওয়াতের সময় আশ্রয় চাওয়ার নির্দেশ আছে কুরআনে (১৬:৯৮)। উমর (রা.) নামাজে সানার পর হুবহু এই বাক্য পড়েছেন বলে বর্ণিত। নবীজি (সা.) থেকে একটি দীর্ঘতর পাঠ আছে আবু দাউদে (৭৭৫)।
    en: The Quran commands seeking refuge when reciting (16:98). Umar is reported to have said these exact words after the sana in prayer. Abu Dawud 775 has a longer form from the Prophet.
  sources:
    - citation:
        bn: মুসান্নাফ ইবনে আবি শাইবা ২৪৫৫, উমর (রা.)-এর আমল
        en: Musannaf Ibn Abi Shayba 2455, the practice of Umar
    - { quran: '16:98' }
    - { book: abudawud, number: 775, grades: [{ grade: sahih, by: albani }] }

- id: ruku-tasbih
  title: { bn: রুকুর তাসবিহ, en: In ruku }
  aliases: [রুকুর দোয়া]
  usage: { bn: প্রতি রুকুতে অন্তত তিনবার পড়ুন।, en: At least three times in each ruku. }
  parts:
    - arabic: سُبْحَانَ رَبِّيَ الْعَظِيمِ
      pronunciation: সুবহানা রাব্বিয়াল ‘আযীম।
      meaning: আমার মহান রব পবিত্র।
      repeat: 3
  note:
    bn: বাক্যটি সহিহ মুসলিমের। তিনবার পড়ার কথা আছে তিরমিজির বর্ণনায়। তিনি বলেন, এর সনদ বিচ্ছিন্ন, তবে আলেমরা এ অনুযায়ীই আমল করেন।
    en: The words are in Sahih Muslim. The count of three is in Tirmidhi, who says that its chain is broken but that scholars act on it.
  sources:
    - { book: muslim, number: 772 }
    - { book: tirmidhi, number: 261, grades: [{ grade: weak, by: darussalam }] }

- id: rising-from-ruku
  title: { bn: রুকু থেকে ওঠার দোয়া, en: Rising from ruku }
  aliases: [তাসমি ও তাহমিদ, কওমার দোয়া]
  usage:
    bn: প্রতি রুকুর পর একবার। হানাফি মতে ইমাম প্রথমটি, মুক্তাদি দ্বিতীয়টি, আর যিনি একা পড়েন তিনি দুটিই বলেন।
    en: Once after each ruku. In the Hanafi school the imam says the first, those behind him the second, and a person praying alone both.
  parts:
    - label: { bn: রুকু থেকে ওঠার সময়, en: While rising }
      arabic: سَمِعَ اللَّهُ لِمَنْ حَمِدَهُ
      pronunciation: সামি‘আল্লাহু লিমান হামিদাহ।
      meaning: যে আল্লাহর প্রশংসা করে, তিনি তার কথা শোনেন।
    - label: { bn: সোজা হয়ে দাঁড়িয়ে, en: Standing upright }
      arabic: رَبَّنَا لَكَ الْحَمْدُ
      pronunciation: রাব্বানা লাকাল হামদ।
      meaning: হে আমাদের রব, সব প্রশংসা আপনারই।
  note:
    bn: হাদিসে “রাব্বানা ওয়া লাকাল হামদ” (বুখারি ৭৮৯) এবং “আল্লাহুম্মা রাব্বানা লাকাল হামদ” (বুখারি ৭৯৬) পাঠও আছে।
    en: The forms “Rabbana wa lakal-hamd” (Bukhari 789) and “Allahumma Rabbana lakal-hamd” (Bukhari 796) are also reported.
  sources:
    - { book: bukhari, number: 789 }
    - { book: bukhari, number: 796 }

- id: sujud-tasbih
  title: { bn: সিজদার তাসবিহ, en: In sujud }
  aliases: [সিজদার দোয়া]
  usage: { bn: প্রতি সিজদায় অন্তত তিনবার পড়ুন।, en: At least three times in each sujud. }
  parts:
    - arabic: سُبْحَانَ رَبِّيَ الْأَعْلَى
      pronunciation: সুবহানা রাব্বিয়াল আ‘লা।
      meaning: আমার রব পবিত্র, যিনি সবার ঊর্ধ্বে।
      repeat: 3
  note:
    bn: বাক্যটি সহিহ মুসলিমের। তিনবার পড়ার কথা আছে তিরমিজির বর্ণনায়। তিনি বলেন, এর সনদ বিচ্ছিন্ন, তবে আলেমরা এ অনুযায়ীই আমল করেন।
    en: The words are in Sahih Muslim. The count of three is in Tirmidhi, who says that its chain is broken but that scholars act on it.
  sources:
    - { book: muslim, number: 772 }
    - { book: tirmidhi, number: 261, grades: [{ grade: weak, by: darussalam }] }

- id: between-sujud
  title: { bn: দুই সিজদার মাঝের দোয়া, en: Between the two sujud }
  aliases: [জলসার দোয়া]
  usage: { bn: দুই সিজদার মাঝে বসে একবার পড়ুন।, en: 'Once, while sitting between the two sujud.' }
  parts:
    - arabic: اللَّهُمَّ اغْفِرْ لِي وَارْحَمْنِي وَعَافِنِي وَاهْدِنِي وَارْزُقْنِي
      pronunciation: আল্লাহুম্মাগফির লী ওয়ারহামনী ওয়া ‘আফিনী ওয়াহদিনী ওয়ারযুক্বনী।
      meaning: হে আল্লাহ, আমাকে ক্ষমা করুন, আমার প্রতি দয়া করুন, আমাকে সুস্থ ও নিরাপদ রাখুন, সঠিক পথ দেখান এবং রিজিক দিন।
  note:
    bn: রাতের নামাজে নবীজি (সা.) এখানে “রাব্বিগফির লী, রাব্বিগফির লী” (হে আমার রব, আমাকে ক্ষমা করুন) পড়েছেন বলেও বর্ণনা আছে (আবু দাউদ ৮৭৪)।
    en: In the night prayer the Prophet also said “Rabbighfir li, Rabbighfir li” (My Lord, forgive me) here (Abu Dawud 874).
  sources:
    - { book: abudawud, number: 850, grades: [{ grade: hasan, by: albani }] }
    - { book: abudawud, number: 874, grades: [{ grade: sahih, by: albani }] }

- id: recitation-sujud
  title: { bn: তিলাওয়াতের সিজদার দোয়া, en: Sujud of recitation }
  aliases: [সিজদায়ে তিলাওয়াত]
  usage:
    bn: সিজদার আয়াতের পর যে সিজদা করা হয়, তাতে এক বা একাধিকবার পড়ুন।
    en: Once or more, in the sujud that follows a verse of prostration.
  parts:
    - arabic: سَجَدَ وَجْهِي لِلَّذِي خَلَقَهُ وَشَقَّ سَمْعَهُ وَبَصَرَهُ بِحَوْلِهِ وَقُوَّتِهِ
      pronunciation: সাজাদা ওয়াজহী লিল্লাযী খালাক্বাহূ ওয়া শাক্বক্বা সাম‘আহূ ওয়া বাসারাহূ বিহাওলিহী ওয়া ক্বুওওয়াতিহ।
      meaning: আমার মুখমণ্ডল তাঁকেই সিজদা করল, যিনি নিজের ক্ষমতা ও শক্তিতে একে সৃষ্টি করেছেন এবং এর কান ও চোখ খুলে দিয়েছেন।
  sources:
    - { book: abudawud, number: 1414, grades: [{ grade: sahih, by: albani }] }
    - { book: tirmidhi, number: 580, grades: [{ grade: hasan-sahih, by: tirmidhi }, { grade: weak, by: darussalam }] }

- id: tashahhud
  title: { bn: তাশাহহুদ (আত্তাহিয়্যাতু), en: Tashahhud }
  aliases: [আত্তাহিয়্যাতু, বৈঠকের দোয়া]
  usage: { bn: নামাজের প্রথম ও শেষ বৈঠকে একবার করে পড়ুন।, en: Once in the first sitting and once in the last. }
  parts:
    - arabic: التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
      pronunciation: আত্তাহিইয়াতু লিল্লাহি ওয়াস সালাওয়াতু ওয়াত তাইয়িবাত, আসসালামু ‘আলাইকা আইয়ুহান নাবিইয়ু ওয়া রাহমাতুল্লাহি ওয়া বারাকাতুহ, আসসালামু ‘আলাইনা ওয়া ‘আলা ‘ইবাদিল্লাহিস সালিহীন, আশহাদু আল্লা ইলাহা ইল্লাল্লাহু ওয়া আশহাদু আন্না মুহাম্মাদান ‘আবদুহূ ওয়া রাসূলুহ।
      meaning: সব সম্মান, সব নামাজ ও সব পবিত্র কথা-কাজ আল্লাহর জন্য। হে নবী, আপনার ওপর শান্তি, আল্লাহর রহমত ও তাঁর বরকত নেমে আসুক। শান্তি নেমে আসুক আমাদের ওপর এবং আল্লাহর নেক বান্দাদের ওপর। আমি সাক্ষ্য দিচ্ছি, আল্লাহ ছাড়া কোনো উপাস্য নেই। আরও সাক্ষ্য দিচ্ছি, মুহাম্মাদ (সা.) তাঁর বান্দা ও রাসুল।
  sources:
    - { book: bukhari, number: 831 }

- id: durud-ibrahim
  title: { bn: দরুদে ইবরাহিম, en: Durud Ibrahim }
  aliases: [দরুদ শরিফ, নামাজের দরুদ]
  usage: { bn: শেষ বৈঠকে তাশাহহুদের পর একবার পড়ুন।, en: 'Once, after the tashahhud in the last sitting.' }
  parts:
    - arabic: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
      pronunciation: আল্লাহুম্মা সাল্লি ‘আলা মুহাম্মাদিওঁ ওয়া ‘আলা আলি মুহাম্মাদ, কামা সাল্লাইতা ‘আলা ইবরাহীমা ওয়া ‘আলা আলি ইবরাহীম, ইন্নাকা হামীদুম মাজীদ।
      meaning: হে আল্লাহ, মুহাম্মাদ (সা.) ও তাঁর পরিবারের ওপর রহমত বর্ষণ করুন, যেমন রহমত বর্ষণ করেছেন ইবরাহিম (আ.) ও তাঁর পরিবারের ওপর। নিশ্চয়ই আপনি প্রশংসিত, মহিমান্বিত।
    - arabic: اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
      pronunciation: আল্লাহুম্মা বারিক ‘আলা মুহাম্মাদিওঁ ওয়া ‘আলা আলি মুহাম্মাদ, কামা বারাকতা ‘আলা ইবরাহীমা ওয়া ‘আলা আলি ইবরাহীম, ইন্নাকা হামীদুম মাজীদ।
      meaning: হে আল্লাহ, মুহাম্মাদ (সা.) ও তাঁর পরিবারকে বরকত দিন, যেমন বরকত দিয়েছেন ইবরাহিম (আ.) ও তাঁর পরিবারকে। নিশ্চয়ই আপনি প্রশংসিত, মহিমান্বিত।
  sources:
    - { book: bukhari, number: 3370 }

- id: dua-masura
  title: { bn: দোয়া মাসুরা, en: Dua Masura }
  aliases: [দোয়ায়ে মাসুরা, সালাম ফেরানোর আগের দোয়া]
  usage:
    bn: শেষ বৈঠকে দরুদের পর, সালাম ফেরানোর আগে একবার পড়ুন।
    en: Once in the last sitting, after the durud and before the closing salam.
  parts:
    - arabic: اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي ظُلْمًا كَثِيرًا، وَلَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ فَاغْفِرْ لِي مَغْفِرَةً مِنْ عِنْدِكَ وَارْحَمْنِي، إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ
      pronunciation: আল্লাহুম্মা ইন্নী যালামতু নাফসী যুলমান কাছীরা, ওয়া লা ইয়াগফিরুয যুনূবা ইল্লা আনতা ফাগফির লী মাগফিরাতাম মিন ‘ইনদিকা ওয়ারহামনী, ইন্নাকা আনতাল গাফূরুর রাহীম।
      meaning: হে আল্লাহ, আমি নিজের ওপর অনেক জুলুম করেছি, আর আপনি ছাড়া গুনাহ মাফ করার কেউ নেই। তাই আপনার পক্ষ থেকে আমাকে ক্ষমা করে দিন এবং আমার প্রতি দয়া করুন। নিশ্চয়ই আপনিই ক্ষমাশীল, পরম দয়ালু।
  note:
    bn: আবু বকর (রা.) নামাজে পড়ার একটি দোয়া শিখতে চাইলে নবীজি (সা.) তাঁকে এটি শেখান।
    en: The Prophet taught this to Abu Bakr, who had asked for a dua to say in his prayer.
  sources:
    - { book: bukhari, number: 834 }

- id: refuge-before-salam
  title: { bn: কবরের আজাব ও দাজ্জাল থেকে বাঁচার দোয়া, en: Refuge from four trials }
  aliases: [চারটি বিষয় থেকে আশ্রয়ের দোয়া]
  usage:
    bn: শেষ বৈঠকে তাশাহহুদ ও দরুদের পর, সালামের আগে একবার পড়ুন।
    en: Once in the last sitting, after the tashahhud and durud and before the salam.
  parts:
    - arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ عَذَابِ جَهَنَّمَ، وَمِنْ عَذَابِ الْقَبْرِ وَمِنْ فِتْنَةِ الْمَحْيَا وَالْمَمَاتِ، وَمِنْ شَرِّ فِتْنَةِ الْمَسِيحِ الدَّجَّالِ
      pronunciation: আল্লাহুম্মা ইন্নী আ‘ঊযু বিকা মিন ‘আযাবি জাহান্নাম, ওয়া মিন ‘আযাবিল ক্বাবরি ওয়া মিন ফিতনাতিল মাহইয়া ওয়াল মামাত, ওয়া মিন শাররি ফিতনাতিল মাসীহিদ দাজ্জাল।
      meaning: হে আল্লাহ, আমি আপনার আশ্রয় চাই জাহান্নামের আজাব থেকে, কবরের আজাব থেকে, জীবন ও মৃত্যুর পরীক্ষা থেকে এবং মাসিহ দাজ্জালের ফিতনার অনিষ্ট থেকে।
  sources:
    - { book: muslim, number: 588 }

- id: closing-salam
  title: { bn: নামাজের সালাম, en: The closing salam }
  aliases: [সালাম ফেরানো]
  usage:
    bn: নামাজের শেষে ডান দিকে মুখ ফিরিয়ে একবার, তারপর বাঁ দিকে ফিরিয়ে একবার বলুন।
    en: To end the prayer, once turning to the right and once to the left.
  parts:
    - arabic: السَّلَامُ عَلَيْكُمْ وَرَحْمَةُ اللَّهِ
      pronunciation: আসসালামু ‘আলাইকুম ওয়া রাহমাতুল্লাহ।
      meaning: আপনাদের ওপর শান্তি ও আল্লাহর রহমত নেমে আসুক।
  sources:
    - { book: abudawud, number: 996, grades: [{ grade: sahih, by: albani }] }
    - { book: tirmidhi, number: 295, grades: [{ grade: hasan-sahih, by: tirmidhi }] }
