- id: before-sleep
  title: { bn: ঘুমানোর দোয়া, en: Before sleep }
  aliases: [ঘুমের দোয়া, শোয়ার দোয়া, ঘুমাতে যাওয়ার দোয়া]
  usage: { bn: বিছানায় শুয়ে একবার পড়ুন।, en: 'Once, on lying down.' }
  parts:
    - arabic: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
      pronunciation: বিসমিকাল্লাহুম্মা আমূতু ওয়া আহইয়া।
      meaning: হে আল্লাহ, আপনার নামেই আমি মরি ও বাঁচি (ঘুমাই ও জাগি)।
  note:
    bn: পরিচিত “আল্লাহুম্মা বিসমিকা আমূতু ওয়া আহইয়া” পাঠটিও সহিহ (বুখারি ৬৩১৪)।
    en: The familiar word order “Allahumma bismika amutu wa ahya” is also sound (Bukhari 6314).
  sources:
    - { book: bukhari, number: 6324 }
    - { book: bukhari, number: 6314 }

- id: bedtime-tasbih
  title: { bn: রাতে বিছানায় পড়ার তাসবিহ, en: Tasbih at bedtime }
  aliases: [তাসবিহে ফাতেমি, ঘুমের আগের তাসবিহ]
  usage: { bn: 'বিছানায় শুয়ে যথাক্রমে ৩৩, ৩৩ ও ৩৪ বার পড়ুন।', en: 'On lying down, 33, 33 and 34 times in turn.' }
  parts:
    - arabic: سُبْحَانَ اللَّهِ
      pronunciation: সুবহানাল্লাহ।
      meaning: আল্লাহ পবিত্র।
      repeat: 33
    - arabic: الْحَمْدُ لِلَّهِ
      pronunciation: আলহামদু লিল্লাহ।
      meaning: সব প্রশংসা আল্লাহর।
      repeat: 33
    - arabic: اللَّهُ أَكْبَرُ
      pronunciation: আল্লাহু আকবার।
      meaning: আল্লাহ সবচেয়ে মহান।
      repeat: 34
  note:
    bn: ফাতিমা (রা.) একজন খাদেম চাইলে নবীজি (সা.) তাঁকে ও আলী (রা.)-কে এই আমল শিখিয়ে বলেন, এটি খাদেমের চেয়ে উত্তম (বুখারি ৫৩৬১)। সময় ও সংখ্যা সেই হাদিসের। বাক্য তিনটি হুবহু এসেছে নামাজের পরের তাসবিহের হাদিসে (বুখারি ৮৪৩)।
    en: When Fatima asked for a servant, the Prophet taught this to her and Ali as better than a servant (Bukhari 5361). That hadith gives the occasion and the counts. The three phrases are spelled out in the hadith on tasbih after prayer (Bukhari 843).
  sources:
    - { book: bukhari, number: 843 }
    - { book: bukhari, number: 5361 }

- id: lying-down
  title: { bn: বিছানায় গা রাখার দোয়া, en: On lying down }
  aliases: [বিসমিকা রাব্বি]
  usage: { bn: 'বিছানা ঝেড়ে নিন, তারপর শুয়ে একবার পড়ুন।', en: 'Dust off the bed, then say it once as you lie down.' }
  parts:
    - arabic: بِاسْمِكَ رَبِّ وَضَعْتُ جَنْبِي وَبِكَ أَرْفَعُهُ، إِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ
      pronunciation: বিসমিকা রাব্বি ওয়াদা‘তু জামবী ওয়া বিকা আরফা‘উহ, ইন আমসাকতা নাফসী ফারহামহা, ওয়া ইন আরসালতাহা ফাহফাযহা বিমা তাহফাযু বিহী ‘ইবাদাকাস সালিহীন।
      meaning: হে আমার রব, আপনার নামেই আমি গা রাখলাম, আপনার সাহায্যেই আবার উঠব। যদি আমার প্রাণ রেখে দেন, তবে তার প্রতি দয়া করুন। আর যদি ফিরিয়ে দেন, তবে তাকে সেভাবে হেফাজত করুন, যেভাবে আপনার নেক বান্দাদের হেফাজত করেন।
  sources:
    - { book: bukhari, number: 6320 }

- id: bedtime-refuge
  title: { bn: কিয়ামতের আজাব থেকে বাঁচার দোয়া, en: For safety on the Day of Resurrection }
  aliases: [আল্লাহুম্মা কিনি আযাবাকা]
  usage:
    bn: বিছানায় শুয়ে ডান হাত গালের নিচে রেখে একবার পড়ুন।
    en: Once, lying with your right hand under your cheek.
  parts:
    - arabic: اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ
      pronunciation: আল্লাহুম্মা ক্বিনী ‘আযাবাকা ইয়াওমা তাব‘আছু ‘ইবাদাক।
      meaning: হে আল্লাহ, যেদিন আপনি আপনার বান্দাদের আবার জীবিত করবেন, সেদিন আমাকে আপনার আজাব থেকে বাঁচান।
  note:
    bn: আবু দাউদের বর্ণনায় তিনবার পড়ার কথা আছে। আলবানি ওই সংখ্যাটুকু বাদে হাদিসটিকে সহিহ বলেছেন।
    en: Abu Dawud's report has it three times. Al-Albani graded the hadith sahih apart from that count.
  sources:
    - { book: abudawud, number: 5045, grades: [{ grade: sahih, by: albani }] }
    - { book: tirmidhi, number: 3398, grades: [{ grade: hasan-sahih, by: tirmidhi }] }

- id: bedtime-surrender
  title: { bn: নিজেকে আল্লাহর কাছে সঁপে দেওয়ার দোয়া, en: Entrusting yourself to Allah at night }
  aliases: [আল্লাহুম্মা আসলামতু]
  usage:
    bn: অজু করে ডান কাতে শুয়ে একবার পড়ুন। এটিই যেন হয় রাতের শেষ কথা।
    en: Once, after wudu, lying on your right side. Make these your last words of the night.
  parts:
    - arabic: اللَّهُمَّ أَسْلَمْتُ وَجْهِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، اللَّهُمَّ آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ
      pronunciation: আল্লাহুম্মা আসলামতু ওয়াজহী ইলাইক, ওয়া ফাওওয়াদতু আমরী ইলাইক, ওয়া আলজা’তু যাহরী ইলাইক, রাগবাতাওঁ ওয়া রাহবাতান ইলাইক, লা মালজাআ ওয়া লা মানজা মিনকা ইল্লা ইলাইক, আল্লাহুম্মা আমানতু বিকিতাবিকাল্লাযী আনযালতা ওয়া বিনাবিইয়িকাল্লাযী আরসালত।
      meaning: হে আল্লাহ, আপনার প্রতি আশা ও ভয় নিয়ে আমি নিজেকে আপনার কাছে সঁপে দিলাম, আমার সব বিষয় আপনার ওপর ছেড়ে দিলাম, আপনাকেই আমার অবলম্বন করলাম। আপনার পাকড়াও থেকে আশ্রয় বা মুক্তি পেতে হলে আপনার কাছে ছাড়া যাওয়ার জায়গা নেই। হে আল্লাহ, আপনার নাজিল করা কিতাব ও আপনার পাঠানো নবীর প্রতি আমি ঈমান এনেছি।
  note:
    bn: যে এটি পড়ে সেই রাতে মারা যায়, তার মৃত্যু হয় ফিতরাত অর্থাৎ ইসলামের ওপর।
    en: Whoever says it and dies that night dies upon the fitra, the natural faith.
  sources:
    - { book: bukhari, number: 247 }

- id: turning-at-night
  title: { bn: রাতে পাশ ফেরার দোয়া, en: Turning over at night }
  usage: { bn: রাতে বিছানায় পাশ ফেরার সময় একবার পড়ুন।, en: 'Once, when you turn over in bed at night.' }
  parts:
    - arabic: لَا إِلَهَ إِلَّا اللَّهُ الْوَاحِدُ الْقَهَّارُ، رَبُّ السَّمَاوَاتِ وَالْأَرْضِ وَمَا بَيْنَهُمَا الْعَزِيزُ الْغَفَّارُ
      pronunciation: লা ইলাহা ইল্লাল্লাহুল ওয়াহিদুল ক্বাহহার, রাব্বুস সামাওয়াতি ওয়াল আরদি ওয়া মা বাইনাহুমাল ‘আযীযুল গাফফার।
      meaning: আল্লাহ ছাড়া কোনো উপাস্য নেই। তিনি এক, সবার ওপর প্রবল। তিনি আসমানসমূহ, জমিন ও এ দুয়ের মাঝের সবকিছুর রব, পরাক্রমশালী, পরম ক্ষমাশীল।
  sources:
    - citation: { bn: মুসতাদরাকে হাকিম ১৯৮০, en: 'al-Hakim, al-Mustadrak 1980' }
      grades: [{ grade: sahih, by: hakim }, { grade: sahih, by: albani }]

- id: fright-at-night
  title: { bn: রাতে ভয় পেলে পড়ার দোয়া, en: Fright at night }
  aliases: [ঘুমের মধ্যে ভয় পেলে পড়ার দোয়া]
  usage: { bn: ঘুমের মধ্যে ভয় পেয়ে জেগে উঠলে একবার পড়ুন।, en: 'Once, when you are frightened in your sleep.' }
  parts:
    - arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ مِنْ غَضَبِهِ وَعِقَابِهِ وَشَرِّ عِبَادِهِ، وَمِنْ هَمَزَاتِ الشَّيَاطِينِ وَأَنْ يَحْضُرُونِ
      pronunciation: আ‘ঊযু বিকালিমাতিল্লাহিত তাম্মাতি মিন গাদাবিহী ওয়া ‘ইক্বাবিহী ওয়া শাররি ‘ইবাদিহ, ওয়া মিন হামাযাতিশ শায়াতীনি ওয়া আইঁ ইয়াহদুরূন।
      meaning: আমি আল্লাহর পরিপূর্ণ বাণীর আশ্রয় নিচ্ছি তাঁর ক্রোধ ও শাস্তি থেকে, তাঁর বান্দাদের অনিষ্ট থেকে, শয়তানদের কুমন্ত্রণা থেকে এবং আমার কাছে তাদের হাজির হওয়া থেকে।
  sources:
    - book: tirmidhi
      number: 3528
      grades: [{ grade: hasan, by: albani }, { grade: weak, by: zubair-ali-zai }]

- id: bad-dream
  title: { bn: খারাপ স্বপ্ন দেখলে পড়ার দোয়া, en: After a bad dream }
  aliases: [দুঃস্বপ্নের দোয়া]
  usage:
    bn: বাঁ দিকে তিনবার হালকা থুতু ফেলুন, তিনবার এটি পড়ুন, তারপর পাশ বদলে শুয়ে পড়ুন। স্বপ্নটি কাউকে বলবেন না।
    en: Spit lightly to your left three times, say this three times, then turn onto your other side. Tell no one the dream.
  parts:
    - arabic: أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
      pronunciation: আ‘ঊযু বিল্লাহি মিনাশ শাইতানির রাজীম।
      meaning: আমি বিতাড়িত শয়তান থেকে আল্লাহর আশ্রয় চাই।
      repeat: 3
  note:
    bn: হাদিসে বিতাড়িত শয়তান থেকে তিনবার আল্লাহর আশ্রয় চাইতে বলা হয়েছে, বাক্য বেঁধে দেওয়া হয়নি। আশ্রয় চাওয়ার পরিচিত বাক্যটিই এখানে দেওয়া হলো। স্বপ্নের অনিষ্ট থেকেও আশ্রয় চান; তাহলে সেই স্বপ্ন ক্ষতি করে না। আর ভালো স্বপ্ন আল্লাহর পক্ষ থেকে আসে, তা শুধু প্রিয়জনকে বলুন।
    en: The hadith says to seek Allah’s refuge from Satan the outcast three times, without fixing the words; this is the usual way of saying so. Seek refuge from the dream’s evil too, and it does no harm. A good dream is from Allah; tell it only to those you love.
  sources:
    - { book: ibnmajah, number: 3909, grades: [{ grade: sahih, by: darussalam }] }
    - { book: muslim, number: 2262 }
    - { book: bukhari, number: 7044 }
