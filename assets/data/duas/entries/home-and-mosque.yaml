- id: leaving-home
  title: { bn: ঘর থেকে বের হওয়ার দোয়া, en: Leaving home }
  aliases: [বাড়ি থেকে বের হওয়ার দোয়া, বাসা থেকে বের হওয়ার দোয়া, বাইরে যাওয়ার দোয়া]
  usage: { bn: ঘর থেকে বের হওয়ার সময় একবার পড়ুন।, en: 'Once, as you leave home.' }
  parts:
    - arabic: بِسْمِ اللَّهِ تَوَكَّلْتُ عَلَى اللَّهِ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
      pronunciation: বিসমিল্লাহি তাওয়াক্কালতু ‘আলাল্লাহ, লা হাওলা ওয়া লা ক্বুওওয়াতা ইল্লা বিল্লাহ।
      meaning: আল্লাহর নামে (বের হচ্ছি), আল্লাহর ওপর ভরসা করলাম। আল্লাহর সাহায্য ছাড়া কোনো সামর্থ্য নেই, কোনো শক্তিও নেই।
  note:
    bn: যে এটি পড়ে তাকে বলা হয়, তুমি পথের দিশা পেলে, তোমার প্রয়োজন মিটল, তুমি রক্ষা পেলে। শয়তানরাও তার কাছ থেকে সরে যায়।
    en: Whoever says it is told that they are guided, provided for and protected, and the devils move away from them.
  sources:
    - { book: abudawud, number: 5095, grades: [{ grade: sahih, by: albani }] }

- id: entering-home
  title: { bn: ঘরে প্রবেশের দোয়া, en: Entering home }
  aliases: [ঘরে ঢোকার দোয়া, বাড়িতে প্রবেশের দোয়া, বাসায় ঢোকার দোয়া]
  usage:
    bn: ঘরে ঢোকার সময় একবার পড়ুন, তারপর ঘরের লোকদের সালাম দিন।
    en: Once, as you enter. Then greet your household with salam.
  parts:
    - arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ الْمَوْلِجِ وَخَيْرَ الْمَخْرَجِ، بِسْمِ اللَّهِ وَلَجْنَا، وَبِسْمِ اللَّهِ خَرَجْنَا، وَعَلَى اللَّهِ رَبِّنَا تَوَكَّلْنَا
      pronunciation: আল্লাহুম্মা ইন্নী আসআলুকা খাইরাল মাওলিজি ওয়া খাইরাল মাখরাজ, বিসমিল্লাহি ওয়ালাজনা, ওয়া বিসমিল্লাহি খারাজনা, ওয়া ‘আলাল্লাহি রাব্বিনা তাওয়াক্কালনা।
      meaning: হে আল্লাহ, আমি আপনার কাছে প্রবেশের কল্যাণ ও বের হওয়ার কল্যাণ চাই। আল্লাহর নামে আমরা প্রবেশ করলাম, আল্লাহর নামেই বের হলাম, আর আমাদের রব আল্লাহর ওপরই ভরসা করলাম।
  note:
    bn: পরিচিত এই দোয়ার বর্ণনাকে আলবানি দুর্বল বলেছেন। তবে ঘরে ঢোকার সময় আল্লাহর নাম নেওয়ার কথা সহিহ হাদিসে আছে (মুসলিম ২০১৮)।
    en: Al-Albani graded this familiar wording weak. Mentioning Allah on entering the home is itself in a sound hadith (Muslim 2018).
  sources:
    - { book: abudawud, number: 5096, grades: [{ grade: weak, by: albani }] }
    - { book: muslim, number: 2018 }

- id: going-to-mosque
  title: { bn: মসজিদে যাওয়ার দোয়া, en: Going to the mosque }
  aliases: [নূরের দোয়া]
  usage: { bn: নামাজের জন্য মসজিদে যাওয়ার পথে একবার পড়ুন।, en: 'Once, on the way to the mosque for prayer.' }
  parts:
    - arabic: اللَّهُمَّ اجْعَلْ فِي قَلْبِي نُورًا، وَفِي لِسَانِي نُورًا، وَاجْعَلْ فِي سَمْعِي نُورًا، وَاجْعَلْ فِي بَصَرِي نُورًا، وَاجْعَلْ مِنْ خَلْفِي نُورًا، وَمِنْ أَمَامِي نُورًا، وَاجْعَلْ مِنْ فَوْقِي نُورًا، وَمِنْ تَحْتِي نُورًا، اللَّهُمَّ أَعْطِنِي نُورًا
      pronunciation: আল্লাহুম্মাজ‘আল ফী ক্বালবী নূরা, ওয়া ফী লিসানী নূরা, ওয়াজ‘আল ফী সাম‘ঈ নূরা, ওয়াজ‘আল ফী বাসারী নূরা, ওয়াজ‘আল মিন খালফী নূরা, ওয়া মিন আমামী নূরা, ওয়াজ‘আল মিন ফাওক্বী নূরা, ওয়া মিন তাহতী নূরা, আল্লাহুম্মা আ‘তিনী নূরা।
      meaning: হে আল্লাহ, আমার অন্তরে আলো দিন, আমার জবানে আলো দিন, আমার কানে আলো দিন, আমার চোখে আলো দিন। আমার পেছনে আলো দিন, সামনে আলো দিন, ওপরে আলো দিন, নিচে আলো দিন। হে আল্লাহ, আমাকে আলো দান করুন।
  sources:
    - { book: muslim, number: 763 }

- id: entering-mosque
  title: { bn: মসজিদে প্রবেশের দোয়া, en: Entering the mosque }
  aliases: [মসজিদে ঢোকার দোয়া]
  usage:
    bn: মসজিদে ঢোকার সময় নবীজি (সা.)-এর প্রতি সালাম পাঠিয়ে একবার পড়ুন।
    en: Once as you enter, after sending salam on the Prophet.
  parts:
    - arabic: اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ
      pronunciation: আল্লাহুম্মাফতাহ লী আবওয়াবা রাহমাতিক।
      meaning: হে আল্লাহ, আমার জন্য আপনার রহমতের দরজাগুলো খুলে দিন।
  sources:
    - { book: muslim, number: 713 }
    - { book: abudawud, number: 465, grades: [{ grade: sahih, by: albani }] }

- id: leaving-mosque
  title: { bn: মসজিদ থেকে বের হওয়ার দোয়া, en: Leaving the mosque }
  usage: { bn: মসজিদ থেকে বের হওয়ার সময় একবার পড়ুন।, en: 'Once, as you leave the mosque.' }
  parts:
    - arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ
      pronunciation: আল্লাহুম্মা ইন্নী আসআলুকা মিন ফাদলিক।
      meaning: হে আল্লাহ, আমি আপনার কাছে আপনার অনুগ্রহ চাই।
  sources:
    - { book: muslim, number: 713 }
