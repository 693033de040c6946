- id: fasting-intention
  title: { bn: রোজার নিয়ত, en: Intention to fast }
  aliases: [সাহরির দোয়া, সাহরির নিয়ত, রোজা রাখার দোয়া]
  kind: customary
  usage:
    bn: রমজানে রাতে বা সাহরির সময় মনে মনে রোজার সংকল্প করুন। মুখে বলা জরুরি নয়।
    en: In Ramadan, resolve to fast during the night or at sehri. Saying it aloud is not required.
  parts:
    - arabic: نَوَيْتُ أَنْ أَصُومَ غَدًا مِنْ شَهْرِ رَمَضَانَ الْمُبَارَكِ فَرْضًا لَكَ يَا اللَّهُ، فَتَقَبَّلْ مِنِّي، إِنَّكَ أَنْتَ السَّمِيعُ الْعَلِيمُ
      pronunciation: নাওয়াইতু আন আসূমা গাদাম মিন শাহরি রামাদানাল মুবারাকি ফারদাল লাকা ইয়া আল্লাহ, ফাতাক্বাব্বাল মিন্নী, ইন্নাকা আনতাস সামী‘উল ‘আলীম।
      meaning: হে আল্লাহ, আপনার জন্য বরকতময় রমজান মাসের আগামীকালের ফরজ রোজা রাখার নিয়ত করলাম। আমার এই রোজা কবুল করুন। নিশ্চয়ই আপনি সব শোনেন, সব জানেন।
  note:
    bn: এই আরবি বাক্যটি সমাজে প্রচলিত, কোনো হাদিসে নেই। নিয়ত মানে মনের সংকল্প; রোজা রাখার উদ্দেশ্যে সাহরি খেলেই নিয়ত হয়ে যায়।
    en: This Arabic wording is customary and is not in any hadith. Intention is the resolve of the heart; eating sehri in order to fast is already an intention.
  sources:
    - citation: { bn: 'প্রচলিত বাক্য, হাদিসে বর্ণিত নয়', en: 'Customary wording, not narrated in a hadith' }

- id: iftar
  title: { bn: ইফতারের দোয়া, en: Breaking the fast }
  aliases: [রোজা খোলার দোয়া, রোজা ভাঙার দোয়া, Iftar dua]
  usage: { bn: ইফতার মুখে দেওয়ার পর একবার পড়ুন।, en: 'Once, on breaking the fast.' }
  parts:
    - arabic: ذَهَبَ الظَّمَأُ وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
      pronunciation: যাহাবায যামাউ ওয়াবতাল্লাতিল ‘উরূক্ব, ওয়া ছাবাতাল আজরু ইন শাআল্লাহ।
      meaning: পিপাসা মিটেছে, শিরা-উপশিরা সিক্ত হয়েছে, আর আল্লাহ চাইলে সওয়াবও নিশ্চিত হয়েছে।
  sources:
    - { book: abudawud, number: 2357, grades: [{ grade: hasan, by: albani }] }

- id: iftar-laka-sumtu
  title: { bn: ইফতারের প্রচলিত দোয়া, en: 'Breaking the fast: the familiar dua' }
  aliases: [আল্লাহুম্মা লাকা সুমতু]
  usage: { bn: ইফতারের সময় একবার পড়ুন।, en: 'Once, at iftar.' }
  parts:
    - arabic: اللَّهُمَّ لَكَ صُمْتُ وَعَلَى رِزْقِكَ أَفْطَرْتُ
      pronunciation: আল্লাহুম্মা লাকা সুমতু ওয়া ‘আলা রিযক্বিকা আফতারত।
      meaning: হে আল্লাহ, আপনার জন্যই রোজা রেখেছি, আর আপনার দেওয়া রিজিক দিয়েই ইফতার করলাম।
  note:
    bn: 'দোয়াটি বহুল পরিচিত, তবে এর সনদ দুর্বল: বর্ণনাকারী মুআজ ইবনে জুহরা কার কাছে শুনেছেন, তার উল্লেখ নেই।'
    en: 'This dua is widely known, but its chain is weak: the narrator, Muadh ibn Zuhra, does not say from whom he heard it.'
  sources:
    - { book: abudawud, number: 2358, grades: [{ grade: weak, by: albani }] }

- id: iftar-host
  title: { bn: কেউ ইফতার করালে তার জন্য দোয়া, en: For the host of an iftar }
  usage:
    bn: কারও বাড়িতে ইফতার করার পর তার জন্য একবার পড়ুন।
    en: Once, after breaking the fast at someone’s home.
  parts:
    - arabic: أَفْطَرَ عِنْدَكُمُ الصَّائِمُونَ، وَأَكَلَ طَعَامَكُمُ الْأَبْرَارُ، وَصَلَّتْ عَلَيْكُمُ الْمَلَائِكَةُ
      pronunciation: আফতারা ‘ইনদাকুমুস সাইমূন, ওয়া আকালা তা‘আমাকুমুল আবরার, ওয়া সাল্লাত ‘আলাইকুমুল মালাইকাহ।
      meaning: রোজাদারেরা যেন আপনাদের কাছে ইফতার করেন, নেককার মানুষেরা যেন আপনাদের খাবার খান, আর ফেরেশতারা যেন আপনাদের জন্য রহমতের দোয়া করেন।
  sources:
    - { book: abudawud, number: 3854, grades: [{ grade: sahih, by: albani }] }
    - { book: ibnmajah, number: 1747, grades: [{ grade: sahih, by: darussalam }] }

- id: new-moon
  title: { bn: নতুন চাঁদ দেখার দোয়া, en: Seeing the new moon }
  aliases: [রমজানের চাঁদ দেখার দোয়া, ঈদের চাঁদ দেখার দোয়া]
  usage: { bn: যেকোনো মাসের নতুন চাঁদ দেখে একবার পড়ুন।, en: 'Once, on seeing the new crescent of any month.' }
  parts:
    - arabic: اللَّهُمَّ أَهْلِلْهُ عَلَيْنَا بِالْيُمْنِ وَالْإِيمَانِ، وَالسَّلَامَةِ وَالْإِسْلَامِ، رَبِّي وَرَبُّكَ اللَّهُ
      pronunciation: আল্লাহুম্মা আহলিলহু ‘আলাইনা বিল ইউমনি ওয়াল ঈমান, ওয়াস সালামাতি ওয়াল ইসলাম, রাব্বী ওয়া রাব্বুকাল্লাহ।
      meaning: হে আল্লাহ, এই চাঁদকে আমাদের ওপর উদিত করুন বরকত ও ঈমান, নিরাপত্তা ও ইসলামের সঙ্গে। হে চাঁদ, আমার ও তোমার রব আল্লাহ।
  note:
    bn: দোয়াটি “আহিল্লাহূ ‘আলাইনা বিল আমনি” শব্দেও পরিচিত। তিরমিজি হাদিসটিকে হাসান গরিব বলেছেন; এর মান নিয়ে মতভেদ আছে।
    en: It is also known with the words “ahillahu alayna bil-amni”. Tirmidhi calls the hadith hasan gharib; its grade is disputed.
  sources:
    - book: tirmidhi
      number: 3451
      grades: [{ grade: sahih, by: albani }, { grade: weak, by: zubair-ali-zai }]

- id: laylat-al-qadr
  title: { bn: শবে কদরের দোয়া, en: Laylat al-Qadr }
  aliases: [লাইলাতুল কদরের দোয়া, কদরের রাতের দোয়া]
  usage:
    bn: কদরের রাতে পড়ুন। রমজানের শেষ দশকের রাতগুলোতে যতবার ইচ্ছা পড়তে পারেন।
    en: On Laylat al-Qadr. Say it as often as you wish in the last ten nights of Ramadan.
  parts:
    - arabic: اللَّهُمَّ إِنَّكَ عَفُوٌّ تُحِبُّ الْعَفْوَ فَاعْفُ عَنِّي
      pronunciation: আল্লাহুম্মা ইন্নাকা ‘আফুউউন তুহিব্বুল ‘আফওয়া ফা‘ফু ‘আন্নী।
      meaning: হে আল্লাহ, আপনি পরম ক্ষমাশীল, ক্ষমা করতে ভালোবাসেন। তাই আমাকে ক্ষমা করে দিন।
  note:
    bn: নবীজি (সা.) আয়েশা (রা.)-কে দোয়াটি শিখিয়েছেন। তিরমিজির পাঠে “‘আফুউউন”-এর পরে “কারীমুন” (মহানুভব) শব্দটিও আছে।
    en: The Prophet taught this to Aisha. Tirmidhi’s text adds “karim” (generous) after “afuww”.
  sources:
    - { book: ibnmajah, number: 3850, grades: [{ grade: sahih, by: darussalam }] }
    - { book: tirmidhi, number: 3513, grades: [{ grade: hasan-sahih, by: tirmidhi }] }

- id: invited-while-fasting
  title: { bn: রোজা অবস্থায় কেউ খেতে ডাকলে, en: Offered food while fasting }
  usage:
    bn: যিনি খেতে ডেকেছেন তাকে এ কথা জানান এবং তার জন্য দোয়া করুন। নিজের ভাষায়ও বলতে পারেন।
    en: Tell the person who invited you, in Arabic or your own language, and pray for them.
  parts:
    - arabic: إِنِّي صَائِمٌ
      pronunciation: ইন্নী সাইম।
      meaning: আমি রোজা রেখেছি।
  sources:
    - { book: muslim, number: 1150 }
    - { book: muslim, number: 1431 }

- id: insulted-while-fasting
  title: { bn: রোজা অবস্থায় কেউ গালি দিলে, en: Insulted while fasting }
  usage:
    bn: কেউ গালি দিলে বা ঝগড়া করতে এলে পাল্টা জবাব না দিয়ে দুবার বলুন।
    en: Twice, instead of answering back, when someone insults you or picks a fight.
  parts:
    - arabic: إِنِّي صَائِمٌ
      pronunciation: ইন্নী সাইম।
      meaning: আমি রোজা রেখেছি।
      repeat: 2
  sources:
    - { book: bukhari, number: 1894 }
