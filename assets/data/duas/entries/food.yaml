- id: before-eating
  title: { bn: খাওয়ার আগের দোয়া, en: Before eating }
  aliases: [খাওয়ার দোয়া, খাবার শুরুর দোয়া]
  usage:
    bn: খাওয়া শুরুর আগে একবার বলুন। ডান হাতে, নিজের সামনে থেকে খান।
    en: Once, before you start. Eat with your right hand, from what is nearest to you.
  parts:
    - arabic: بِسْمِ اللَّهِ
      pronunciation: বিসমিল্লাহ।
      meaning: আল্লাহর নামে (শুরু করছি)।
  sources:
    - { book: tirmidhi, number: 1858, grades: [{ grade: sahih, by: darussalam }] }
    - { book: bukhari, number: 5376 }

- id: forgot-bismillah
  title: { bn: খাওয়ার শুরুতে বিসমিল্লাহ ভুলে গেলে, en: Forgetting bismillah before eating }
  usage: { bn: 'খাওয়ার মাঝে যখনই মনে পড়ে, একবার বলুন।', en: 'Once, as soon as you remember during the meal.' }
  parts:
    - arabic: بِسْمِ اللَّهِ أَوَّلَهُ وَآخِرَهُ
      pronunciation: বিসমিল্লাহি আওওয়ালাহূ ওয়া আখিরাহ।
      meaning: এর শুরুতেও আল্লাহর নাম, শেষেও আল্লাহর নাম।
  sources:
    - { book: abudawud, number: 3767, grades: [{ grade: sahih, by: albani }] }

- id: after-eating
  title: { bn: খাওয়ার পরের দোয়া, en: After eating }
  aliases: [খাবার শেষের দোয়া]
  usage: { bn: খাওয়া শেষ করে একবার পড়ুন।, en: 'Once, on finishing a meal.' }
  parts:
    - arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَذَا وَرَزَقَنِيهِ، مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
      pronunciation: আলহামদু লিল্লাহিল্লাযী আত‘আমানী হাযা ওয়া রাযাক্বানীহ, মিন গাইরি হাওলিম মিন্নী ওয়া লা ক্বুওওয়াহ।
      meaning: সব প্রশংসা আল্লাহর, যিনি আমাকে এই খাবার খাওয়ালেন এবং আমার কোনো উপায় ও শক্তি ছাড়াই এই রিজিক দিলেন।
  note:
    bn: হাদিসে আছে, খাওয়ার পর এটি পড়লে আগের গুনাহ মাফ করা হয়।
    en: The hadith says that the past sins of a person who says this after eating are forgiven.
  sources:
    - { book: tirmidhi, number: 3458, grades: [{ grade: hasan, by: darussalam }] }

- id: after-eating-familiar
  title: { bn: খাওয়ার পরের প্রচলিত দোয়া, en: 'After eating: the familiar dua' }
  usage: { bn: খাওয়া শেষ করে একবার পড়ুন।, en: 'Once, on finishing a meal.' }
  parts:
    - arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَجَعَلَنَا مُسْلِمِينَ
      pronunciation: আলহামদু লিল্লাহিল্লাযী আত‘আমানা ওয়া সাক্বানা ওয়া জা‘আলানা মুসলিমীন।
      meaning: সব প্রশংসা আল্লাহর, যিনি আমাদের খাইয়েছেন, পান করিয়েছেন এবং মুসলিম বানিয়েছেন।
  note:
    bn: দোয়াটি বহুল পরিচিত, তবে এর সনদ দুর্বল। পানাহারের পর আল্লাহর প্রশংসা করার কথা সহিহ মুসলিমে আছে।
    en: This wording is widely known, but its chain is weak. Praising Allah after food and drink is itself in Sahih Muslim.
  sources:
    - { book: abudawud, number: 3850, grades: [{ grade: weak, by: albani }] }
    - { book: muslim, number: 2734 }

- id: drinking-milk
  title: { bn: দুধ পানের দোয়া, en: Drinking milk }
  usage: { bn: দুধ পান করলে একবার পড়ুন।, en: 'Once, when you drink milk.' }
  parts:
    - arabic: اللَّهُمَّ بَارِكْ لَنَا فِيهِ وَزِدْنَا مِنْهُ
      pronunciation: আল্লাহুম্মা বারিক লানা ফীহি ওয়া যিদনা মিনহ।
      meaning: হে আল্লাহ, এতে আমাদের জন্য বরকত দিন এবং আমাদের তা আরও বেশি দিন।
  sources:
    - { book: abudawud, number: 3730, grades: [{ grade: hasan, by: albani }] }

- id: for-host
  title: { bn: দাওয়াত খাওয়ার পর দোয়া, en: A guest’s prayer for the host }
  aliases: [মেজবানের জন্য দোয়া]
  usage:
    bn: কারও বাড়িতে খাওয়ার পর মেজবানের জন্য একবার পড়ুন।
    en: Once, for the host, after eating at their home.
  parts:
    - arabic: اللَّهُمَّ بَارِكْ لَهُمْ فِيمَا رَزَقْتَهُمْ، وَاغْفِرْ لَهُمْ وَارْحَمْهُمْ
      pronunciation: আল্লাহুম্মা বারিক লাহুম ফীমা রাযাক্বতাহুম, ওয়াগফির লাহুম ওয়ারহামহুম।
      meaning: হে আল্লাহ, তাদের যে রিজিক দিয়েছেন তাতে বরকত দিন, তাদের ক্ষমা করুন এবং তাদের ওপর দয়া করুন।
  sources:
    - { book: muslim, number: 2042 }

- id: for-food-giver
  title: { bn: যিনি পানাহার করান তার জন্য দোয়া, en: For one who offers food or drink }
  usage: { bn: 'যিনি আপনাকে খাওয়াবেন বা পান করাবেন, তার জন্য পড়ুন।', en: For the person who gives you food or drink. }
  parts:
    - arabic: اللَّهُمَّ أَطْعِمْ مَنْ أَطْعَمَنِي، وَأَسْقِ مَنْ أَسْقَانِي
      pronunciation: আল্লাহুম্মা আত‘ইম মান আত‘আমানী, ওয়া আসক্বি মান আসক্বানী।
      meaning: হে আল্লাহ, যে আমাকে খাওয়ায় আপনি তাকে খাওয়ান, আর যে আমাকে পান করায় আপনি তাকে পান করান।
  note:
    bn: শেষ অংশটি “ওয়াসক্বি মান সাক্বানী” শব্দেও পরিচিত; অর্থ একই।
    en: The last clause is also known as “wasqi man saqani”, with the same meaning.
  sources:
    - { book: muslim, number: 2055 }

- id: first-fruit
  title: { bn: মৌসুমের প্রথম ফল দেখে দোয়া, en: Seeing the season’s first fruit }
  aliases: [নতুন ফলের দোয়া]
  usage: { bn: মৌসুমের প্রথম ফল হাতে পেলে একবার পড়ুন।, en: 'Once, on receiving the first fruit of the season.' }
  parts:
    - arabic: اللَّهُمَّ بَارِكْ لَنَا فِي ثَمَرِنَا، وَبَارِكْ لَنَا فِي مَدِينَتِنَا، وَبَارِكْ لَنَا فِي صَاعِنَا، وَبَارِكْ لَنَا فِي مُدِّنَا
      pronunciation: আল্লাহুম্মা বারিক লানা ফী ছামারিনা, ওয়া বারিক লানা ফী মাদীনাতিনা, ওয়া বারিক লানা ফী সা‘ইনা, ওয়া বারিক লানা ফী মুদ্দিনা।
      meaning: হে আল্লাহ, আমাদের ফলে বরকত দিন, আমাদের শহরে বরকত দিন, আমাদের বড় মাপের পাত্রে (সা) বরকত দিন এবং আমাদের ছোট মাপের পাত্রে (মুদ) বরকত দিন।
  note:
    bn: সা ও মুদ শস্য মাপার দুটি পাত্র। নবীজি (সা.) এরপর মদিনার জন্য দোয়া করতেন এবং ফলটি সবচেয়ে ছোট শিশুকে দিতেন।
    en: The sa and the mudd are measures of grain. The Prophet would go on to pray for Madinah, then give the fruit to the youngest child.
  sources:
    - { book: muslim, number: 1373 }
