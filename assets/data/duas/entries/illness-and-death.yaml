- id: visiting-sick
  title: { bn: রোগী দেখতে গিয়ে দোয়া, en: Visiting the sick }
  aliases: [রোগী দেখার দোয়া]
  usage: { bn: রোগীকে দেখতে গিয়ে তাকে একবার বলুন।, en: 'Once, to the sick person you are visiting.' }
  parts:
    - arabic: لَا بَأْسَ طَهُورٌ إِنْ شَاءَ اللَّهُ
      pronunciation: লা বা’সা তাহূরুন ইন শাআল্লাহ।
      meaning: চিন্তার কিছু নেই; আল্লাহ চাইলে এই অসুখ গুনাহ থেকে পবিত্র করে দেবে।
  sources:
    - { book: bukhari, number: 5656 }

- id: visiting-sick-merit
  title: { bn: রোগী দেখতে যাওয়ার ফজিলত, en: The merit of visiting the sick }
  kind: guidance
  usage: { bn: কেউ অসুস্থ হলে তাকে দেখতে যান।, en: Visit a person who falls ill. }
  parts:
    - arabic: مَنْ عَادَ مَرِيضًا لَمْ يَزَلْ فِي خُرْفَةِ الْجَنَّةِ حَتَّى يَرْجِعَ
      pronunciation: মান ‘আদা মারীদাল লাম ইয়াযাল ফী খুরফাতিল জান্নাতি হাত্তা ইয়ারজি‘।
      meaning: কেউ রোগী দেখতে গেলে ফিরে আসা পর্যন্ত সে জান্নাতের ফল আহরণ করতে থাকে।
  sources:
    - { book: muslim, number: 2568 }

- id: terminal-illness
  title: { bn: মৃত্যুশয্যায় পড়ার দোয়া, en: When terminally ill }
  usage: { bn: মৃত্যু ঘনিয়ে এসেছে মনে হলে রোগী নিজে পড়বেন।, en: Said by the sick person when death seems near. }
  parts:
    - arabic: اللَّهُمَّ اغْفِرْ لِي وَارْحَمْنِي، وَأَلْحِقْنِي بِالرَّفِيقِ الْأَعْلَى
      pronunciation: আল্লাহুম্মাগফির লী ওয়ারহামনী, ওয়া আলহিক্বনী বির রাফীক্বিল আ‘লা।
      meaning: হে আল্লাহ, আমাকে ক্ষমা করুন, আমার ওপর দয়া করুন, আর আমাকে সর্বোচ্চ মর্যাদার সঙ্গীদের সঙ্গে মিলিয়ে দিন।
  sources:
    - { book: bukhari, number: 5674 }

- id: prompting-dying
  title: { bn: মৃত্যুপথযাত্রীকে কালেমার তালকিন, en: Prompting the dying }
  usage:
    bn: মৃত্যুপথযাত্রীর পাশে নরম স্বরে পড়ুন, যাতে তিনিও পড়তে পারেন।
    en: Say it gently beside the dying person, so that they may say it too.
  parts:
    - arabic: لَا إِلَهَ إِلَّا اللَّهُ
      pronunciation: লা ইলাহা ইল্লাল্লাহ।
      meaning: আল্লাহ ছাড়া কোনো উপাস্য নেই।
  note:
    bn: হাদিসে আছে, এটি যার শেষ কথা হবে, সে জান্নাতে যাবে।
    en: A hadith says that the person whose last words are these will enter Paradise.
  sources:
    - { book: muslim, number: 916 }
    - { book: abudawud, number: 3116, grades: [{ grade: sahih, by: albani }] }

- id: calamity
  title: { bn: মুসিবতে ও মৃত্যুসংবাদে দোয়া, en: Struck by calamity }
  aliases: [ইন্না লিল্লাহ, মৃত্যুর খবর শুনে দোয়া]
  usage:
    bn: প্রিয়জনের মৃত্যুতে বা যেকোনো ক্ষতিতে দুই অংশ পরপর পড়ুন।
    en: Say both parts on a bereavement or any other loss.
  parts:
    - quran: '2:156:6-156:10'
      pronunciation: ইন্না লিল্লাহি ওয়া ইন্না ইলাইহি রাজি‘ঊন।
      meaning: আমরা তো আল্লাহরই, আর তাঁর কাছেই আমরা ফিরে যাব।
    - arabic: اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي، وَأَخْلِفْ لِي خَيْرًا مِنْهَا
      pronunciation: আল্লাহুম্মা’জুরনী ফী মুসীবাতী, ওয়া আখলিফ লী খাইরাম মিনহা।
      meaning: হে আল্লাহ, আমার এই মুসিবতে আমাকে সওয়াব দিন, আর যা হারিয়েছি তার বদলে আরও ভালো কিছু দিন।
  sources:
    - { book: muslim, number: 918 }
    - { quran: '2:156' }

- id: closing-eyes
  title: { bn: মৃতের চোখ বন্ধ করার দোয়া, en: Closing the eyes of the dead }
  usage:
    bn: চোখ বন্ধ করে দিয়ে একবার পড়ুন। “আবী সালামাহ”-র জায়গায় মৃত ব্যক্তির নাম বলুন।
    en: Once, after closing the eyes. Name the deceased in place of “Abi Salamah”.
  parts:
    - arabic: اللَّهُمَّ اغْفِرْ لِأَبِي سَلَمَةَ، وَارْفَعْ دَرَجَتَهُ فِي الْمَهْدِيِّينَ، وَاخْلُفْهُ فِي عَقِبِهِ فِي الْغَابِرِينَ، وَاغْفِرْ لَنَا وَلَهُ يَا رَبَّ الْعَالَمِينَ، وَافْسَحْ لَهُ فِي قَبْرِهِ، وَنَوِّرْ لَهُ فِيهِ
      pronunciation: আল্লাহুম্মাগফির লিআবী সালামাহ, ওয়ারফা‘ দারাজাতাহূ ফিল মাহদিইয়ীন, ওয়াখলুফহু ফী ‘আক্বিবিহী ফিল গাবিরীন, ওয়াগফির লানা ওয়া লাহূ ইয়া রাব্বাল ‘আলামীন, ওয়াফসাহ লাহূ ফী ক্বাবরিহ, ওয়া নাওউইর লাহূ ফীহ।
      meaning: হে আল্লাহ, আবু সালামাকে ক্ষমা করুন, হেদায়েতপ্রাপ্তদের মধ্যে তার মর্যাদা উঁচু করুন, আর তার রেখে যাওয়া পরিবারের অভিভাবক হোন। হে জগৎসমূহের রব, আমাদের ও তাকে ক্ষমা করুন। তার কবর প্রশস্ত করুন এবং তার জন্য তা আলোকিত করে দিন।
  sources:
    - { book: muslim, number: 920 }

- id: funeral-adult
  title: { bn: জানাজার দোয়া, en: Funeral prayer }
  aliases: [জানাজার নামাজের দোয়া, মৃত ব্যক্তির জন্য দোয়া, Janazah dua]
  usage:
    bn: প্রাপ্তবয়স্ক নারী বা পুরুষের জানাজায় তৃতীয় তাকবিরের পর একবার পড়ুন।
    en: Once, after the third takbir of the funeral prayer for an adult.
  parts:
    - arabic: اللَّهُمَّ اغْفِرْ لِحَيِّنَا وَمَيِّتِنَا، وَشَاهِدِنَا وَغَائِبِنَا، وَصَغِيرِنَا وَكَبِيرِنَا، وَذَكَرِنَا وَأُنْثَانَا، اللَّهُمَّ مَنْ أَحْيَيْتَهُ مِنَّا فَأَحْيِهِ عَلَى الْإِسْلَامِ، وَمَنْ تَوَفَّيْتَهُ مِنَّا فَتَوَفَّهُ عَلَى الْإِيمَانِ
      pronunciation: আল্লাহুম্মাগফির লিহাইয়িনা ওয়া মাইয়িতিনা, ওয়া শাহিদিনা ওয়া গাইবিনা, ওয়া সাগীরিনা ওয়া কাবীরিনা, ওয়া যাকারিনা ওয়া উনছানা। আল্লাহুম্মা মান আহইয়াইতাহূ মিন্না ফাআহয়িহী ‘আলাল ইসলাম, ওয়া মান তাওয়াফফাইতাহূ মিন্না ফাতাওয়াফফাহূ ‘আলাল ঈমান।
      meaning: হে আল্লাহ, আমাদের জীবিত ও মৃত, উপস্থিত ও অনুপস্থিত, ছোট ও বড়, পুরুষ ও নারী সবাইকে ক্ষমা করুন। হে আল্লাহ, আমাদের মধ্যে যাকে বাঁচিয়ে রাখবেন, তাকে ইসলামের ওপর বাঁচিয়ে রাখুন। আর যাকে মৃত্যু দেবেন, তাকে ঈমানের সঙ্গে মৃত্যু দিন।
  sources:
    - { book: ibnmajah, number: 1498, grades: [{ grade: hasan, by: darussalam }] }
    - { book: tirmidhi, number: 1024, grades: [{ grade: sahih, by: darussalam }] }

- id: funeral-child
  title: { bn: শিশুর জানাজার দোয়া, en: Funeral prayer for a child }
  aliases: [নাবালকের জানাজার দোয়া]
  kind: customary
  usage:
    bn: অপ্রাপ্তবয়স্কের জানাজায় তৃতীয় তাকবিরের পর একবার পড়ুন।
    en: Once, after the third takbir of the funeral prayer for a child.
  parts:
    - arabic: اللَّهُمَّ اجْعَلْهُ لَنَا فَرَطًا، وَاجْعَلْهُ لَنَا أَجْرًا وَذُخْرًا، وَاجْعَلْهُ لَنَا شَافِعًا مُشَفَّعًا
      pronunciation: আল্লাহুম্মাজ‘আলহু লানা ফারাতা, ওয়াজ‘আলহু লানা আজরাওঁ ওয়া যুখরা, ওয়াজ‘আলহু লানা শাফি‘আম মুশাফফা‘আ।
      meaning: হে আল্লাহ, এই ছেলেটিকে আমাদের অগ্রদূত করুন, তাকে আমাদের সওয়াব ও সঞ্চয় বানান, আর তাকে আমাদের এমন সুপারিশকারী করুন যার সুপারিশ কবুল হয়।
      label: { bn: ছেলে হলে, en: For a boy }
    - arabic: اللَّهُمَّ اجْعَلْهَا لَنَا فَرَطًا، وَاجْعَلْهَا لَنَا أَجْرًا وَذُخْرًا، وَاجْعَلْهَا لَنَا شَافِعَةً مُشَفَّعَةً
      pronunciation: আল্লাহুম্মাজ‘আলহা লানা ফারাতা, ওয়াজ‘আলহা লানা আজরাওঁ ওয়া যুখরা, ওয়াজ‘আলহা লানা শাফি‘আতাম মুশাফফা‘আহ।
      meaning: হে আল্লাহ, এই মেয়েটিকে আমাদের অগ্রদূত করুন, তাকে আমাদের সওয়াব ও সঞ্চয় বানান, আর তাকে আমাদের এমন সুপারিশকারী করুন যার সুপারিশ কবুল হয়।
      label: { bn: মেয়ে হলে, en: For a girl }
  note:
    bn: এই পাঠ হানাফি ফিকহের কিতাবের, নবীজি (সা.)-এর হাদিস নয়। কিতাবে ছেলের পাঠটি আছে; মেয়ের পাঠ তারই স্ত্রীবাচক রূপ। শেষ শব্দের আগে “ওয়া” যোগ করেও পড়া প্রচলিত। ইমাম বুখারি তাবেয়ি হাসান বসরি (রহ.) থেকে এর একটি সংক্ষিপ্ত রূপ উদ্ধৃত করেছেন।
    en: This wording is from the Hanafi law books and is not a hadith of the Prophet. They give the form for a boy; the form for a girl is its feminine. It is also commonly said with “wa” before the last word. Bukhari quotes a shorter form from the Successor al-Hasan al-Basri.
  sources:
    - citation: { bn: 'আল-হিদায়া, জানাজা অধ্যায়', en: 'al-Hidaya, chapter on funerals' }
    - citation:
        bn: সহিহ বুখারি, ১৩৩৫ নম্বর হাদিসের আগের শিরোনাম (হাসান বসরির উক্তি)
        en: Sahih al-Bukhari, chapter heading before hadith 1335 (words of al-Hasan al-Basri)

- id: condolence
  title: { bn: শোকে সান্ত্বনা দেওয়ার দোয়া, en: Offering condolence }
  aliases: [সমবেদনা জানানোর দোয়া]
  usage: { bn: শোকার্ত মানুষকে সান্ত্বনা দিতে বলুন।, en: Say it to comfort the bereaved. }
  parts:
    - arabic: إِنَّ لِلَّهِ مَا أَخَذَ، وَلَهُ مَا أَعْطَى، وَكُلٌّ عِنْدَهُ بِأَجَلٍ مُسَمًّى، فَلْتَصْبِرْ وَلْتَحْتَسِبْ
      pronunciation: ইন্না লিল্লাহি মা আখায, ওয়া লাহূ মা আ‘তা, ওয়া কুল্লুন ‘ইনদাহূ বিআজালিম মুসাম্মা, ফালতাসবির ওয়ালতাহতাসিব।
      meaning: আল্লাহ যা নিয়েছেন তা তাঁরই, যা দিয়েছেন তাও তাঁর। তাঁর কাছে সবকিছুর মেয়াদ ঠিক করা আছে। তাই ধৈর্য ধরুন এবং সওয়াবের আশা রাখুন।
  note:
    bn: এক মেয়ের সন্তানের মৃত্যুর সময় নবীজি (সা.) লোক মারফত তাঁকে এই বার্তা পাঠান। সেখানে শেষ বাক্যটির অর্থ ছিল “সে যেন ধৈর্য ধরে এবং সওয়াবের আশা রাখে”।
    en: The Prophet sent this message to his daughter when her child was dying. There the last clause means “let her be patient and hope for reward”.
  sources:
    - { book: bukhari, number: 1284 }

- id: lowering-into-grave
  title: { bn: মৃতকে কবরে রাখার দোয়া, en: Lowering the body into the grave }
  aliases: [লাশ কবরে নামানোর দোয়া, দাফনের দোয়া]
  usage:
    bn: যারা মৃতকে কবরে রাখবেন, তারা রাখার সময় একবার পড়বেন।
    en: Once, by those who lay the body in the grave.
  parts:
    - arabic: بِسْمِ اللَّهِ وَعَلَى مِلَّةِ رَسُولِ اللَّهِ
      pronunciation: বিসমিল্লাহি ওয়া ‘আলা মিল্লাতি রাসূলিল্লাহ।
      meaning: আল্লাহর নামে এবং আল্লাহর রাসুলের দ্বীনের ওপর রাখছি।
  note:
    bn: আবু দাউদের বর্ণনায় “মিল্লাতি”-র জায়গায় “সুন্নাতি” আছে।
    en: Abu Dawud has “sunnati” in place of “millati”.
  sources:
    - { book: ibnmajah, number: 1550, grades: [{ grade: sahih, by: darussalam }] }
    - { book: abudawud, number: 3213, grades: [{ grade: sahih, by: albani }] }

- id: after-burial
  title: { bn: দাফনের পর দোয়া, en: After burial }
  kind: guidance
  usage:
    bn: দাফন শেষে কবরের পাশে দাঁড়িয়ে মৃতের জন্য ক্ষমা ও অবিচলতা চান। হাদিসে নির্দিষ্ট বাক্য বলা হয়নি।
    en: After the burial, stand by the grave and ask that the deceased be forgiven and kept firm. The hadith sets no wording.
  parts:
    - arabic: اسْتَغْفِرُوا لِأَخِيكُمْ، وَسَلُوا لَهُ التَّثْبِيتَ، فَإِنَّهُ الْآنَ يُسْأَلُ
      pronunciation: ইসতাগফিরূ লিআখীকুম, ওয়া সালূ লাহুত তাছবীত, ফাইন্নাহুল আনা ইউসআল।
      meaning: তোমাদের ভাইয়ের জন্য ক্ষমা চাও, আর দোয়া করো সে যেন অবিচল থাকে। কারণ এখনই তাকে প্রশ্ন করা হচ্ছে।
  sources:
    - { book: abudawud, number: 3221, grades: [{ grade: sahih, by: albani }] }

- id: visiting-graves
  title: { bn: কবর জিয়ারতের দোয়া, en: Visiting graves }
  aliases: [কবরস্থানে যাওয়ার দোয়া, কবরবাসীকে সালাম]
  usage: { bn: কবরস্থানে পৌঁছে একবার পড়ুন।, en: 'Once, on reaching the graveyard.' }
  parts:
    - arabic: السَّلَامُ عَلَيْكُمْ أَهْلَ الدِّيَارِ مِنَ الْمُؤْمِنِينَ وَالْمُسْلِمِينَ، وَإِنَّا إِنْ شَاءَ اللَّهُ بِكُمْ لَاحِقُونَ، نَسْأَلُ اللَّهَ لَنَا وَلَكُمُ الْعَافِيَةَ
      pronunciation: আসসালামু ‘আলাইকুম আহলাদ দিয়ারি মিনাল মু’মিনীনা ওয়াল মুসলিমীন, ওয়া ইন্না ইন শাআল্লাহু বিকুম লাহিক্বূন, নাসআলুল্লাহা লানা ওয়া লাকুমুল ‘আফিয়াহ।
      meaning: হে এই আবাসের মুমিন ও মুসলিম বাসিন্দারা, আপনাদের ওপর শান্তি বর্ষিত হোক। আল্লাহ চাইলে আমরাও আপনাদের সঙ্গে মিলিত হব। আল্লাহর কাছে আমাদের ও আপনাদের জন্য নিরাপত্তা চাই।
  sources:
    - { book: ibnmajah, number: 1547, grades: [{ grade: sahih, by: darussalam }] }
    - { book: muslim, number: 975 }
