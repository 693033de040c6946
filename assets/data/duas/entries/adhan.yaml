- id: adhan-words
  title: { bn: আজানের বাক্য, en: The words of the adhan }
  aliases: [আজান]
  usage:
    bn: পাঁচ ওয়াক্ত ফরজ নামাজের সময় হলে মুয়াজ্জিন এই ক্রমে বলেন।
    en: The muezzin calls these in order when the time of each of the five prayers has begun.
  parts:
    - arabic: اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ
      pronunciation: আল্লাহু আকবার, আল্লাহু আকবার, আল্লাহু আকবার, আল্লাহু আকবার।
      meaning: আল্লাহ সবচেয়ে মহান (চারবার)।
    - arabic: أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ
      pronunciation: আশহাদু আল্লা ইলাহা ইল্লাল্লাহ, আশহাদু আল্লা ইলাহা ইল্লাল্লাহ।
      meaning: আমি সাক্ষ্য দিচ্ছি, আল্লাহ ছাড়া কোনো উপাস্য নেই (দুবার)।
    - arabic: أَشْهَدُ أَنَّ مُحَمَّدًا رَسُولُ اللَّهِ، أَشْهَدُ أَنَّ مُحَمَّدًا رَسُولُ اللَّهِ
      pronunciation: আশহাদু আন্না মুহাম্মাদার রাসূলুল্লাহ, আশহাদু আন্না মুহাম্মাদার রাসূলুল্লাহ।
      meaning: আমি সাক্ষ্য দিচ্ছি, মুহাম্মাদ (সা.) আল্লাহর রাসুল (দুবার)।
    - arabic: حَيَّ عَلَى الصَّلَاةِ، حَيَّ عَلَى الصَّلَاةِ
      pronunciation: হাইয়া ‘আলাস সালাহ, হাইয়া ‘আলাস সালাহ।
      meaning: নামাজের দিকে এসো (দুবার)।
    - arabic: حَيَّ عَلَى الْفَلَاحِ، حَيَّ عَلَى الْفَلَاحِ
      pronunciation: হাইয়া ‘আলাল ফালাহ, হাইয়া ‘আলাল ফালাহ।
      meaning: সাফল্যের দিকে এসো (দুবার)।
    - label: { bn: শুধু ফজরের আজানে, en: At Fajr only }
      arabic: الصَّلَاةُ خَيْرٌ مِنَ النَّوْمِ، الصَّلَاةُ خَيْرٌ مِنَ النَّوْمِ
      pronunciation: আসসালাতু খাইরুম মিনান নাওম, আসসালাতু খাইরুম মিনান নাওম।
      meaning: ঘুমের চেয়ে নামাজ উত্তম (দুবার)।
    - label: { bn: সব আজানের শেষে, en: To end every adhan }
      arabic: اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، لَا إِلَهَ إِلَّا اللَّهُ
      pronunciation: আল্লাহু আকবার, আল্লাহু আকবার, লা ইলাহা ইল্লাল্লাহ।
      meaning: আল্লাহ সবচেয়ে মহান, আল্লাহ সবচেয়ে মহান। আল্লাহ ছাড়া কোনো উপাস্য নেই।
  note:
    bn: হানাফিরা আবদুল্লাহ ইবনে যায়েদ (রা.)-এর বর্ণনার এই ক্রম অনুসরণ করেন (আবু দাউদ ৪৯৯)। ফজরের বাক্যটি আছে আবু মাহযুরা (রা.)-এর বর্ণনায় (আবু দাউদ ৫০০)। সেখানে সাক্ষ্যের বাক্যগুলো আগে নিচু স্বরে, পরে আবার উঁচু স্বরে বলার কথাও আছে।
    en: Hanafis follow this sequence, from Abdullah ibn Zayd (Abu Dawud 499). The Fajr line is in Abu Mahdhura's report (Abu Dawud 500), which also has the testimonies said quietly and then again aloud.
  sources:
    - { book: abudawud, number: 500, grades: [{ grade: sahih, by: albani }] }
    - { book: abudawud, number: 499, grades: [{ grade: hasan-sahih, by: albani }] }

- id: adhan-reply
  title: { bn: আজানের জবাব, en: Answering the adhan }
  aliases: [আজানের উত্তর]
  usage:
    bn: মুয়াজ্জিন যা বলেন, তাঁর পরে তা-ই বলুন। শুধু “হাইয়া ‘আলাস সালাহ” ও “হাইয়া ‘আলাল ফালাহ” শুনে প্রতিবার এটি বলুন।
    en: Repeat each line after the muezzin, but answer each “Hayya alas-salah” and “Hayya alal-falah” with this.
  parts:
    - arabic: لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
      pronunciation: লা হাওলা ওয়া লা ক্বুওওয়াতা ইল্লা বিল্লাহ।
      meaning: আল্লাহর সাহায্য ছাড়া কোনো সামর্থ্য নেই, কোনো শক্তিও নেই।
  note:
    bn: যে অন্তর থেকে এভাবে আজানের জবাব দেয়, সে জান্নাতে প্রবেশ করবে।
    en: Whoever answers the adhan in this way, from the heart, will enter Paradise.
  sources:
    - { book: muslim, number: 385 }

- id: after-adhan
  title: { bn: আজানের দোয়া, en: After the adhan }
  aliases: [আজানের পরের দোয়া, আজান শেষের দোয়া]
  usage:
    bn: আজানের জবাব দেওয়া শেষে দরুদ পড়ে একবার পড়ুন।
    en: Once, after answering the adhan and sending blessings on the Prophet.
  parts:
    - arabic: اللَّهُمَّ رَبَّ هَذِهِ الدَّعْوَةِ التَّامَّةِ وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ
      pronunciation: আল্লাহুম্মা রাব্বা হাযিহিদ দা‘ওয়াতিত তাম্মাতি ওয়াস সালাতিল ক্বাইমাহ, আতি মুহাম্মাদানিল ওয়াসীলাতা ওয়াল ফাদীলাহ, ওয়াব‘আছহু মাক্বামাম মাহমূদানিল্লাযী ওয়া‘আত্তাহ।
      meaning: হে আল্লাহ, এই পূর্ণাঙ্গ আহ্বান ও প্রতিষ্ঠিত নামাজের রব, মুহাম্মাদ (সা.)-কে ওয়াসিলা (জান্নাতের বিশেষ স্থান) ও শ্রেষ্ঠ মর্যাদা দান করুন। তাঁকে সেই প্রশংসিত স্থানে পৌঁছে দিন, যার ওয়াদা আপনি তাঁকে দিয়েছেন।
  note:
    bn: যে আজান শুনে এটি পড়ে, কিয়ামতের দিন সে নবীজি (সা.)-এর সুপারিশ পাবে। শেষে প্রচলিত “ইন্নাকা লা তুখলিফুল মী‘আদ” অংশটি বায়হাকির বর্ণনায় আছে, বুখারির এই পাঠে নেই।
    en: Whoever says it on hearing the adhan will have the Prophet's intercession on the Day of Resurrection. The familiar ending “innaka la tukhliful-mi'ad” is in al-Bayhaqi's report, not in this text of Bukhari.
  sources:
    - { book: bukhari, number: 614 }
    - { book: muslim, number: 384 }
