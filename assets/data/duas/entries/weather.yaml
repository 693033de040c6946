- id: strong-wind
  title: { bn: ঝড়ের সময়ের দোয়া, en: In strong wind }
  aliases: [ঝড়-তুফানের দোয়া, ঝোড়ো বাতাসের দোয়া, Storm]
  usage: { bn: জোরে বাতাস বইতে শুরু করলে পড়ুন।, en: When the wind blows hard. }
  parts:
    - arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا، وَخَيْرَ مَا فِيهَا، وَخَيْرَ مَا أُرْسِلَتْ بِهِ، وَأَعُوذُ بِكَ مِنْ شَرِّهَا، وَشَرِّ مَا فِيهَا، وَشَرِّ مَا أُرْسِلَتْ بِهِ
      pronunciation: আল্লাহুম্মা ইন্নী আসআলুকা খাইরাহা, ওয়া খাইরা মা ফীহা, ওয়া খাইরা মা উরসিলাত বিহ, ওয়া আ‘ঊযু বিকা মিন শাররিহা, ওয়া শাররি মা ফীহা, ওয়া শাররি মা উরসিলাত বিহ।
      meaning: হে আল্লাহ, আপনার কাছে চাই এই বাতাসের কল্যাণ, এর ভেতরে যা আছে তার কল্যাণ এবং একে যা দিয়ে পাঠানো হয়েছে তার কল্যাণ। আর আপনার আশ্রয় চাই এর অনিষ্ট থেকে, এর ভেতরে যা আছে তার অনিষ্ট থেকে এবং একে যা দিয়ে পাঠানো হয়েছে তার অনিষ্ট থেকে।
  sources:
    - { book: muslim, number: 899 }

- id: thunder
  title: { bn: মেঘের গর্জন শুনলে দোয়া, en: Hearing thunder }
  aliases: [বজ্রপাতের দোয়া, মেঘ ডাকার দোয়া]
  usage: { bn: মেঘের গর্জন শুনলে কথা থামিয়ে পড়ুন।, en: 'On hearing thunder, stop talking and say this.' }
  parts:
    - arabic: سُبْحَانَ الَّذِي يُسَبِّحُ الرَّعْدُ بِحَمْدِهِ وَالْمَلَائِكَةُ مِنْ خِيفَتِهِ
      pronunciation: সুবহানাল্লাযী ইউসাব্বিহুর রা‘দু বিহামদিহী ওয়াল মালাইকাতু মিন খীফাতিহ।
      meaning: পবিত্র সেই সত্তা, মেঘের গর্জন যাঁর প্রশংসা ও পবিত্রতা ঘোষণা করে, আর ফেরেশতারাও তা করে তাঁর ভয়ে।
  note:
    bn: এটি সাহাবি আবদুল্লাহ ইবনে জুবাইর (রা.)-এর আমল। কথাগুলো সূরা রাদের ১৩ নম্বর আয়াত অবলম্বনে।
    en: This was the practice of the Companion Abdullah ibn az-Zubayr. The words draw on verse 13 of Surah ar-Ra’d.
  sources:
    - { book: adab-mufrad, number: 723, grades: [{ grade: sahih, by: albani }] }
    - { quran: '13:13' }

- id: for-rain
  title: { bn: বৃষ্টি চাওয়ার দোয়া, en: Asking for rain }
  aliases: [ইসতিসকার দোয়া, খরার দোয়া, বৃষ্টির জন্য দোয়া]
  usage: { bn: খরা বা অনাবৃষ্টির সময় পড়ুন।, en: In a drought or a dry spell. }
  parts:
    - arabic: اللَّهُمَّ اسْقِنَا غَيْثًا مُغِيثًا، مَرِيئًا مَرِيعًا، نَافِعًا غَيْرَ ضَارٍّ، عَاجِلًا غَيْرَ آجِلٍ
      pronunciation: আল্লাহুম্মাসক্বিনা গাইছাম মুগীছা, মারীআম মারী‘আ, নাফি‘আন গাইরা দারর, ‘আজিলান গাইরা আজিল।
      meaning: হে আল্লাহ, আমাদের এমন বৃষ্টি দিন যা কষ্ট ঘোচায়, তৃপ্তি দেয়, ফসল ফলায়; যা উপকার করে, ক্ষতি করে না; যা শিগগির আসে, দেরি করে না।
  sources:
    - { book: abudawud, number: 1169, grades: [{ grade: sahih, by: albani }] }

- id: during-rain
  title: { bn: বৃষ্টির সময়ের দোয়া, en: When it rains }
  aliases: [বৃষ্টির দোয়া]
  usage: { bn: বৃষ্টি নামতে দেখলে পড়ুন।, en: On seeing rain fall. }
  parts:
    - arabic: اللَّهُمَّ صَيِّبًا نَافِعًا
      pronunciation: আল্লাহুম্মা সাইয়িবান নাফি‘আ।
      meaning: হে আল্লাহ, এই বর্ষণকে উপকারী করুন।
  note:
    bn: বুখারির কোনো কোনো পাঠে শুরুর “আল্লাহুম্মা” শব্দটি নেই।
    en: Some texts of Bukhari lack the opening “Allahumma”.
  sources:
    - { book: adab-mufrad, number: 686 }
    - { book: bukhari, number: 1032 }

- id: after-rain
  title: { bn: বৃষ্টির পরের দোয়া, en: After rain }
  usage: { bn: বৃষ্টি হয়ে যাওয়ার পর বলুন।, en: After rain has fallen. }
  parts:
    - arabic: مُطِرْنَا بِفَضْلِ اللَّهِ وَرَحْمَتِهِ
      pronunciation: মুতিরনা বিফাদলিল্লাহি ওয়া রাহমাতিহ।
      meaning: আল্লাহর অনুগ্রহে ও তাঁর রহমতে আমরা বৃষ্টি পেয়েছি।
  sources:
    - { book: bukhari, number: 846 }

- id: excessive-rain
  title: { bn: অতিবৃষ্টি বন্ধের দোয়া, en: Asking for rain to stop }
  aliases: [বৃষ্টি থামার দোয়া]
  usage: { bn: বেশি বৃষ্টিতে ক্ষতি হতে থাকলে পড়ুন।, en: When heavy rain is causing harm. }
  parts:
    - arabic: اللَّهُمَّ حَوَالَيْنَا وَلَا عَلَيْنَا، اللَّهُمَّ عَلَى الْآكَامِ وَالظِّرَابِ، وَبُطُونِ الْأَوْدِيَةِ، وَمَنَابِتِ الشَّجَرِ
      pronunciation: আল্লাহুম্মা হাওয়ালাইনা ওয়া লা ‘আলাইনা, আল্লাহুম্মা ‘আলাল আকামি ওয়ায যিরাব, ওয়া বুতূনিল আওদিয়াহ, ওয়া মানাবিতিশ শাজার।
      meaning: হে আল্লাহ, বৃষ্টি দিন আমাদের আশপাশে, আমাদের ওপরে নয়। হে আল্লাহ, বৃষ্টি দিন টিলায় ও পাহাড়ে, উপত্যকার বুকে আর গাছপালা জন্মানোর জায়গায়।
  sources:
    - { book: bukhari, number: 1014 }
