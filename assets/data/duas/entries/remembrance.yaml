- id: short-durud
  title: { bn: ছোট দরুদ ও দরুদের ফজিলত, en: A short durud and its merit }
  aliases: [Salawat]
  usage: { bn: যেকোনো সময় যতবার ইচ্ছা পড়ুন।, en: 'At any time, as often as you wish.' }
  parts:
    - arabic: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ
      pronunciation: আল্লাহুম্মা সাল্লি ‘আলা মুহাম্মাদিওঁ ওয়া ‘আলা আলি মুহাম্মাদ।
      meaning: হে আল্লাহ, মুহাম্মাদ (সা.)-এর ওপর এবং মুহাম্মাদ (সা.)-এর পরিবারের ওপর রহমত বর্ষণ করুন।
  note:
    bn: হাদিসে আছে, যে একবার দরুদ পড়ে, আল্লাহ তার ওপর দশবার রহমত পাঠান।
    en: A hadith says that Allah sends ten blessings on the person who sends one on the Prophet.
  sources:
    - { book: nasai, number: 1292, grades: [{ grade: hasan, by: darussalam }] }
    - { book: muslim, number: 408 }

- id: rooster-or-donkey
  title: { bn: মোরগ বা গাধার ডাক শুনলে, en: Hearing a rooster or a donkey }
  kind: guidance
  usage:
    bn: মোরগের ডাক শুনলে আল্লাহর অনুগ্রহ চান, গাধার ডাক শুনলে শয়তান থেকে আশ্রয় চান। হাদিসে নির্দিষ্ট বাক্য বলা হয়নি।
    en: Ask for Allah’s bounty when a rooster crows, and for refuge from Satan when a donkey brays. The hadith sets no wording.
  parts:
    - arabic: إِذَا سَمِعْتُمْ صِيَاحَ الدِّيَكَةِ فَاسْأَلُوا اللَّهَ مِنْ فَضْلِهِ، فَإِنَّهَا رَأَتْ مَلَكًا، وَإِذَا سَمِعْتُمْ نَهِيقَ الْحِمَارِ فَتَعَوَّذُوا بِاللَّهِ مِنَ الشَّيْطَانِ، فَإِنَّهُ رَأَى شَيْطَانًا
      pronunciation: ইযা সামি‘তুম সিয়াহাদ দিয়াকাতি ফাসআলুল্লাহা মিন ফাদলিহ, ফাইন্নাহা রাআত মালাকা। ওয়া ইযা সামি‘তুম নাহীক্বাল হিমারি ফাতা‘আওওয়াযূ বিল্লাহি মিনাশ শাইতান, ফাইন্নাহূ রাআ শাইতানা।
      meaning: মোরগের ডাক শুনলে আল্লাহর কাছে তাঁর অনুগ্রহ চাও, কারণ সে ফেরেশতা দেখেছে। আর গাধার ডাক শুনলে শয়তান থেকে আল্লাহর আশ্রয় চাও, কারণ সে শয়তান দেখেছে।
  sources:
    - { book: bukhari, number: 3303 }

- id: dogs-at-night
  title: { bn: রাতে কুকুরের ডাক শুনলে, en: Hearing dogs at night }
  kind: guidance
  usage:
    bn: রাতে কুকুরের ডাক শুনলে আল্লাহর আশ্রয় চান। হাদিসে নির্দিষ্ট বাক্য বলা হয়নি।
    en: Seek refuge in Allah when dogs bark at night. The hadith sets no wording.
  parts:
    - arabic: إِذَا سَمِعْتُمْ نُبَاحَ الْكِلَابِ وَنَهِيقَ الْحُمُرِ بِاللَّيْلِ فَتَعَوَّذُوا بِاللَّهِ، فَإِنَّهُنَّ يَرَيْنَ مَا لَا تَرَوْنَ
      pronunciation: ইযা সামি‘তুম নুবাহাল কিলাবি ওয়া নাহীক্বাল হুমুরি বিল লাইলি ফাতা‘আওওয়াযূ বিল্লাহ, ফাইন্নাহুন্না ইয়ারাইনা মা লা তারাওন।
      meaning: রাতে কুকুরের ডাক বা গাধার ডাক শুনলে আল্লাহর আশ্রয় চাও, কারণ তারা এমন কিছু দেখে যা তোমরা দেখো না।
  sources:
    - { book: abudawud, number: 5103, grades: [{ grade: sahih, by: albani }] }

- id: thanks-sujud
  title: { bn: শুকরিয়ার সিজদা, en: Prostrating in thanks }
  aliases: [সিজদায়ে শোকর]
  kind: guidance
  usage:
    bn: বড় কোনো সুসংবাদ পেলে কৃতজ্ঞতায় একটি সিজদা করুন। হাদিসে নির্দিষ্ট বাক্য বলা হয়নি।
    en: On receiving glad news, prostrate once in thanks. The hadith sets no wording.
  parts:
    - arabic: كَانَ إِذَا جَاءَهُ أَمْرُ سُرُورٍ أَوْ بُشِّرَ بِهِ خَرَّ سَاجِدًا شَاكِرًا لِلَّهِ
      pronunciation: কানা ইযা জাআহূ আমরু সুরূরিন আও বুশশিরা বিহী খাররা সাজিদান শাকিরাল লিল্লাহ।
      meaning: আনন্দের কিছু ঘটলে বা তার সুসংবাদ পেলে নবীজি (সা.) আল্লাহর শুকরিয়ায় সিজদায় লুটিয়ে পড়তেন।
  sources:
    - { book: abudawud, number: 2774, grades: [{ grade: sahih, by: albani }] }

- id: repentance
  title: { bn: তওবার দোয়া, en: Seeking forgiveness and repenting }
  aliases: [ইস্তিগফার, ক্ষমা চাওয়ার দোয়া, গুনাহ মাফের দোয়া]
  usage: { bn: যেকোনো সময় যতবার ইচ্ছা পড়ুন।, en: 'At any time, as often as you wish.' }
  parts:
    - arabic: أَسْتَغْفِرُ اللَّهَ الَّذِي لَا إِلَهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ وَأَتُوبُ إِلَيْهِ
      pronunciation: আসতাগফিরুল্লাহাল্লাযী লা ইলাহা ইল্লা হুওয়াল হাইয়ুল ক্বাইয়ূমু ওয়া আতূবু ইলাইহ।
      meaning: আমি আল্লাহর কাছে ক্ষমা চাই, যিনি ছাড়া কোনো উপাস্য নেই, যিনি চিরঞ্জীব, সবকিছুর ধারক। আর তাঁর কাছেই তওবা করি।
  note:
    bn: নবীজি (সা.) দিনে সত্তরবারের বেশি ক্ষমা চাইতেন ও তওবা করতেন।
    en: The Prophet sought forgiveness and repented more than seventy times a day.
  sources:
    - { book: abudawud, number: 1517, grades: [{ grade: sahih, by: albani }] }
    - { book: bukhari, number: 6307 }

- id: four-words
  title: { bn: 'তাসবিহ, তাহমিদ, তাহলিল ও তাকবির', en: 'Tasbih, tahmid, tahlil and takbir' }
  usage: { bn: যেকোনো সময় যতবার ইচ্ছা পড়ুন।, en: 'At any time, as often as you wish.' }
  parts:
    - arabic: سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ
      pronunciation: সুবহানাল্লাহ, ওয়াল হামদু লিল্লাহ, ওয়া লা ইলাহা ইল্লাল্লাহ, ওয়াল্লাহু আকবার।
      meaning: আল্লাহ পবিত্র, সব প্রশংসা আল্লাহর, আল্লাহ ছাড়া কোনো উপাস্য নেই, আর আল্লাহ সবচেয়ে মহান।
  note:
    bn: নবীজি (সা.) বলেছেন, সূর্য যত কিছুর ওপর ওঠে, এই কথাগুলো বলা তাঁর কাছে সে সবকিছুর চেয়ে প্রিয়।
    en: The Prophet said that saying these words was dearer to him than everything on which the sun rises.
  sources:
    - { book: muslim, number: 2695 }

- id: counting-tasbih
  title: { bn: নবীজি (সা.) যেভাবে তাসবিহ গুনতেন, en: How the Prophet counted tasbih }
  kind: guidance
  usage: { bn: জিকির ডান হাতের আঙুলে গুনুন।, en: Count dhikr on the fingers of your right hand. }
  parts:
    - arabic: رَأَيْتُ رَسُولَ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَعْقِدُ التَّسْبِيحَ
      pronunciation: রাআইতু রাসূলাল্লাহি সাল্লাল্লাহু ‘আলাইহি ওয়া সাল্লামা ইয়া‘ক্বিদুত তাসবীহ।
      meaning: আমি রাসুলুল্লাহ (সা.)-কে আঙুলে তাসবিহ গুনতে দেখেছি।
  note:
    bn: কথাটি আবদুল্লাহ ইবনে আমর (রা.)-এর। একজন বর্ণনাকারী এর সঙ্গে “বিয়ামীনিহ” (ডান হাতে) শব্দটিও বলেছেন।
    en: The speaker is Abdullah ibn Amr. One narrator adds “bi-yaminih” (with his right hand).
  sources:
    - { book: abudawud, number: 1502, grades: [{ grade: sahih, by: albani }] }
    - { book: abudawud, number: 1501, grades: [{ grade: hasan, by: albani }] }
