- id: talbiyah
  title: { bn: তালবিয়া, en: Talbiyah }
  aliases: [লাব্বাইক, হজের দোয়া, ইহরামের দোয়া, ওমরার দোয়া]
  usage:
    bn: হজ বা ওমরার ইহরাম বাঁধার সময় পড়ুন, তারপর ইহরাম অবস্থায় বারবার পড়ুন।
    en: On entering ihram for Hajj or Umrah, and often afterwards.
  parts:
    - arabic: لَبَّيْكَ اللَّهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ لَكَ
      pronunciation: লাব্বাইকাল্লাহুম্মা লাব্বাইক, লাব্বাইকা লা শারীকা লাকা লাব্বাইক, ইন্নাল হামদা ওয়ান নি‘মাতা লাকা ওয়াল মুলক, লা শারীকা লাক।
      meaning: আমি হাজির, হে আল্লাহ, আমি হাজির। আমি হাজির, আপনার কোনো শরিক নেই, আমি হাজির। সব প্রশংসা, সব নিয়ামত আর রাজত্ব আপনারই। আপনার কোনো শরিক নেই।
  sources:
    - { book: bukhari, number: 1549 }

- id: black-stone
  title: { bn: হাজরে আসওয়াদের সামনে তাকবির, en: At the Black Stone }
  kind: guidance
  usage:
    bn: তাওয়াফে প্রতিবার হাজরে আসওয়াদের বরাবর এসে সেদিকে ইশারা করে “আল্লাহু আকবার” বলুন।
    en: Each time you reach the Black Stone in tawaf, point to it and say “Allahu akbar”.
  parts:
    - arabic: كُلَّمَا أَتَى الرُّكْنَ أَشَارَ إِلَيْهِ بِشَيْءٍ كَانَ عِنْدَهُ وَكَبَّرَ
      pronunciation: কুল্লামা আতার রুকনা আশারা ইলাইহি বিশাইইন কানা ‘ইনদাহূ ওয়া কাব্বার।
      meaning: নবীজি (সা.) যখনই হাজরে আসওয়াদের কোণে আসতেন, সঙ্গে থাকা একটি জিনিস দিয়ে সেদিকে ইশারা করতেন এবং তাকবির বলতেন।
  sources:
    - { book: bukhari, number: 1613 }

- id: between-corners
  title: { bn: রুকনে ইয়ামানি ও হাজরে আসওয়াদের মাঝে দোয়া, en: Between the Yemeni corner and the Black Stone }
  aliases: [তাওয়াফের দোয়া]
  usage:
    bn: তাওয়াফের সময় রুকনে ইয়ামানি থেকে হাজরে আসওয়াদে যেতে যেতে পড়ুন।
    en: In tawaf, as you walk from the Yemeni corner to the Black Stone.
  parts:
    - quran: '2:201:4-201:14'
      pronunciation: রাব্বানা আতিনা ফিদ দুনইয়া হাসানাতাওঁ ওয়া ফিল আখিরাতি হাসানাতাওঁ ওয়া ক্বিনা ‘আযাবান নার।
      meaning: হে আমাদের রব, আমাদের দুনিয়াতে কল্যাণ দিন, আখিরাতেও কল্যাণ দিন, আর জাহান্নামের আজাব থেকে আমাদের বাঁচান।
  sources:
    - { book: abudawud, number: 1892, grades: [{ grade: hasan, by: albani }] }
    - { quran: '2:201' }

- id: safa-marwah
  title: { bn: সাফা ও মারওয়ার দোয়া, en: On Safa and Marwah }
  aliases: [সাঈর দোয়া]
  usage:
    bn: সাঈর শুরুতে সাফার কাছে এসে প্রথম দুই অংশ পড়ুন। সাফা ও মারওয়ায় উঠে কিবলামুখী হয়ে তাকবির বলুন এবং শেষ অংশ তিনবার পড়ুন; মাঝে নিজের দোয়া করুন।
    en: Say the first two parts as you first approach Safa. On Safa and on Marwah, face the qibla, say the takbir and then the last part three times, with your own duas in between.
  parts:
    - quran: '2:158:1-158:6'
      pronunciation: ইন্নাস সাফা ওয়াল মারওয়াতা মিন শা‘আইরিল্লাহ।
      meaning: নিশ্চয়ই সাফা ও মারওয়া আল্লাহর নিদর্শনগুলোর অন্যতম।
      label: { bn: সাফার কাছে এসে, en: Approaching Safa }
    - arabic: أَبْدَأُ بِمَا بَدَأَ اللَّهُ بِهِ
      pronunciation: আবদাউ বিমা বাদাআল্লাহু বিহ।
      meaning: আল্লাহ যা দিয়ে শুরু করেছেন, আমিও তা দিয়েই শুরু করছি।
    - arabic: لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ، أَنْجَزَ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ
      pronunciation: লা ইলাহা ইল্লাল্লাহু ওয়াহদাহূ লা শারীকা লাহ, লাহুল মুলকু ওয়া লাহুল হামদ, ওয়া হুওয়া ‘আলা কুল্লি শাইইন ক্বাদীর। লা ইলাহা ইল্লাল্লাহু ওয়াহদাহ, আনজাযা ওয়া‘দাহ, ওয়া নাসারা ‘আবদাহ, ওয়া হাযামাল আহযাবা ওয়াহদাহ।
      meaning: আল্লাহ ছাড়া কোনো উপাস্য নেই। তিনি এক, তাঁর কোনো শরিক নেই। রাজত্ব তাঁরই, প্রশংসাও তাঁরই, আর তিনি সবকিছুর ওপর ক্ষমতাবান। এক আল্লাহ ছাড়া কোনো উপাস্য নেই। তিনি তাঁর ওয়াদা পূরণ করেছেন, তাঁর বান্দাকে সাহায্য করেছেন এবং একাই শত্রুজোটকে পরাজিত করেছেন।
      repeat: 3
      label: { bn: সাফা ও মারওয়ায় উঠে, en: On Safa and on Marwah }
  sources:
    - { book: muslim, number: 1218 }
    - { quran: '2:158' }

- id: arafah
  title: { bn: আরাফার দিনের দোয়া, en: The Day of Arafah }
  usage:
    bn: ৯ জিলহজ, আরাফার দিনে যতবার ইচ্ছা পড়ুন।
    en: As often as you wish on the Day of Arafah, 9 Dhul-Hijjah.
  parts:
    - arabic: لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
      pronunciation: লা ইলাহা ইল্লাল্লাহু ওয়াহদাহূ লা শারীকা লাহ, লাহুল মুলকু ওয়া লাহুল হামদ, ওয়া হুওয়া ‘আলা কুল্লি শাইইন ক্বাদীর।
      meaning: আল্লাহ ছাড়া কোনো উপাস্য নেই। তিনি এক, তাঁর কোনো শরিক নেই। রাজত্ব তাঁরই, প্রশংসাও তাঁরই, আর তিনি সবকিছুর ওপর ক্ষমতাবান।
  note:
    bn: হাদিসে আরাফার দিনের দোয়াকে শ্রেষ্ঠ দোয়া বলা হয়েছে। তিরমিজি জানিয়েছেন, এর একজন বর্ণনাকারী শক্তিশালী নন।
    en: The hadith calls the dua of the Day of Arafah the best dua. Tirmidhi notes that one of its narrators is not strong.
  sources:
    - book: tirmidhi
      number: 3585
      grades: [{ grade: hasan, by: albani }, { grade: weak, by: zubair-ali-zai }]

- id: muzdalifah
  title: { bn: মুজদালিফায় জিকির ও দোয়া, en: At Muzdalifah }
  kind: guidance
  usage:
    bn: মুজদালিফায় ফজরের পর কিবলামুখী হয়ে চারদিক ফর্সা হওয়া পর্যন্ত দোয়া ও জিকির করুন।
    en: After Fajr at Muzdalifah, face the qibla in dua and dhikr until it is fully light.
  parts:
    - arabic: ثُمَّ رَكِبَ الْقَصْوَاءَ حَتَّى أَتَى الْمَشْعَرَ الْحَرَامَ، فَاسْتَقْبَلَ الْقِبْلَةَ، فَدَعَاهُ وَكَبَّرَهُ وَهَلَّلَهُ وَوَحَّدَهُ، فَلَمْ يَزَلْ وَاقِفًا حَتَّى أَسْفَرَ جِدًّا، فَدَفَعَ قَبْلَ أَنْ تَطْلُعَ الشَّمْسُ
      pronunciation: ছুম্মা রাকিবাল ক্বাসওয়াআ হাত্তা আতাল মাশ‘আরাল হারাম, ফাসতাক্ববালাল ক্বিবলাহ, ফাদা‘আহু ওয়া কাব্বারাহূ ওয়া হাল্লালাহূ ওয়া ওয়াহহাদাহ, ফালাম ইয়াযাল ওয়াক্বিফান হাত্তা আসফারা জিদ্দা, ফাদাফা‘আ ক্বাবলা আন তাতলু‘আশ শামস।
      meaning: এরপর নবীজি (সা.) তাঁর উটনী কাসওয়ায় চড়ে মাশআরুল হারামে এলেন। কিবলামুখী হয়ে আল্লাহর কাছে দোয়া করলেন, তাকবির বললেন, লা ইলাহা ইল্লাল্লাহ পড়লেন এবং তাঁর একত্ব ঘোষণা করলেন। চারদিক বেশ ফর্সা হওয়া পর্যন্ত সেখানেই থাকলেন, তারপর সূর্য ওঠার আগে রওনা হলেন।
  sources:
    - { book: muslim, number: 1218 }

- id: stoning-jamarat
  title: { bn: জামারায় কঙ্কর মারার তাকবির, en: Stoning the jamarat }
  aliases: [শয়তানকে পাথর মারার দোয়া]
  kind: guidance
  usage:
    bn: প্রতিটি কঙ্কর মারার সময় “আল্লাহু আকবার” বলুন। প্রথম ও দ্বিতীয় জামারার পর দাঁড়িয়ে দোয়া করুন; শেষটির পর দাঁড়াবেন না।
    en: Say “Allahu akbar” with each pebble. Stand in dua after the first and second jamarat, but not after the last.
  parts:
    - arabic: كَانَ يَرْمِي الْجَمْرَةَ الدُّنْيَا بِسَبْعِ حَصَيَاتٍ، يُكَبِّرُ عَلَى إِثْرِ كُلِّ حَصَاةٍ
      pronunciation: কানা ইয়ারমিল জামরাতাদ দুনইয়া বিসাব‘ই হাসায়াত, ইউকাব্বিরু ‘আলা ইছরি কুল্লি হাসাহ।
      meaning: ইবনে উমর (রা.) কাছের জামারায় সাতটি কঙ্কর মারতেন এবং প্রতিটি কঙ্করের পরপরই তাকবির বলতেন।
  note:
    bn: ইবনে উমর (রা.) বলতেন, তিনি নবীজি (সা.)-কে এভাবেই করতে দেখেছেন।
    en: Ibn Umar said that he had seen the Prophet do the same.
  sources:
    - { book: bukhari, number: 1751 }

- id: slaughtering
  title: { bn: পশু জবাইয়ের দোয়া, en: Slaughtering an animal }
  aliases: [কোরবানির দোয়া, Qurbani]
  usage:
    bn: কোরবানি বা অন্য যেকোনো জবাইয়ের সময় একবার বলুন।
    en: Once, at the moment of slaughter, for a sacrifice or otherwise.
  parts:
    - arabic: بِاسْمِ اللَّهِ وَاللَّهُ أَكْبَرُ
      pronunciation: বিসমিল্লাহি ওয়াল্লাহু আকবার।
      meaning: আল্লাহর নামে, আর আল্লাহ সবচেয়ে মহান।
  note:
    bn: নবীজি (সা.) কোরবানির সময় তা কবুল হওয়ার দোয়াও করেছেন।
    en: At a sacrifice the Prophet also asked Allah to accept it.
  sources:
    - { book: muslim, number: 1966 }
    - { book: muslim, number: 1967 }

- id: takbir-tashriq
  title: { bn: তাকবিরে তাশরিক, en: Takbir of the days of Tashriq }
  aliases: [ঈদের তাকবির, Eid takbir]
  usage:
    bn: ৯ জিলহজ ফজর থেকে ১৩ জিলহজ আসর পর্যন্ত প্রত্যেক ফরজ নামাজের পর একবার পড়ুন।
    en: Once after each fard prayer, from Fajr on 9 Dhul-Hijjah to Asr on 13 Dhul-Hijjah.
  parts:
    - arabic: اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، لَا إِلَهَ إِلَّا اللَّهُ وَاللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، وَلِلَّهِ الْحَمْدُ
      pronunciation: আল্লাহু আকবার, আল্লাহু আকবার, লা ইলাহা ইল্লাল্লাহু ওয়াল্লাহু আকবার, আল্লাহু আকবার, ওয়া লিল্লাহিল হামদ।
      meaning: আল্লাহ সবচেয়ে মহান, আল্লাহ সবচেয়ে মহান। আল্লাহ ছাড়া কোনো উপাস্য নেই। আল্লাহ সবচেয়ে মহান, আল্লাহ সবচেয়ে মহান, আর সব প্রশংসা আল্লাহরই।
  note:
    bn: এই শব্দগুলো আলী (রা.) ও ইবনে মাসউদ (রা.)-এর আমল হিসেবে বর্ণিত। হানাফি মতে এটি একবার পড়া ওয়াজিব; শাফেয়ি মতে এই দিনগুলোর তাকবির মুস্তাহাব।
    en: This wording is reported as the practice of Ali and Ibn Mas'ud. Saying it once is wajib in the Hanafi school; in the Shafi'i school the takbir of these days is recommended.
  sources:
    - citation:
        bn: মুসান্নাফ ইবনে আবি শাইবা ৫৬৫১ ও ৫৬৫৩
        en: Musannaf Ibn Abi Shayba 5651 and 5653
    - citation:
        bn: নূরুল ইযাহ, তাকবিরে তাশরিকের বিধান
        en: Nur al-Idah, on the takbir of Tashriq
    - citation:
        bn: আদ-দুররুল মুখতার ২/১৭৭-১৭৮
        en: al-Durr al-Mukhtar 2/177-178
    - citation:
        bn: নববি, আল-আজকার, দুই ঈদের জিকির প্রসঙ্গ
        en: al-Nawawi, al-Adhkar, on dhikr at the two Eids
