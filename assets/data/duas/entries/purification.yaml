- id: entering-toilet
  title: { bn: টয়লেটে প্রবেশের দোয়া, en: Entering the toilet }
  aliases: [বাথরুম, টয়লেট, পায়খানা, বাথরুমে ঢোকার দোয়া, পায়খানায় যাওয়ার দোয়া, ইস্তিঞ্জার দোয়া]
  usage: { bn: টয়লেটে ঢোকার ঠিক আগে একবার পড়ুন।, en: 'Once, just before going in.' }
  parts:
    - arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ
      pronunciation: আল্লাহুম্মা ইন্নী আ‘ঊযু বিকা মিনাল খুবুছি ওয়াল খাবাইছ।
      meaning: হে আল্লাহ, আমি অপবিত্র পুরুষ ও নারী শয়তানদের থেকে আপনার আশ্রয় চাই।
  sources:
    - { book: bukhari, number: 142 }

- id: leaving-toilet
  title: { bn: টয়লেট থেকে বের হওয়ার দোয়া, en: Leaving the toilet }
  aliases: [বাথরুম থেকে বের হওয়ার দোয়া, পায়খানা থেকে বের হওয়ার দোয়া]
  usage: { bn: টয়লেট থেকে বের হয়ে একবার পড়ুন।, en: 'Once, after coming out.' }
  parts:
    - arabic: غُفْرَانَكَ
      pronunciation: গুফরানাক।
      meaning: (হে আল্লাহ,) আমি আপনার ক্ষমা চাই।
  sources:
    - { book: abudawud, number: 30, grades: [{ grade: sahih, by: albani }] }
    - { book: tirmidhi, number: 7, grades: [{ grade: hasan-gharib, by: tirmidhi }] }

- id: before-wudu
  title: { bn: অজুর শুরুর দোয়া, en: Before wudu }
  aliases: [অজুর দোয়া, অজু করার দোয়া]
  usage: { bn: অজুর শুরুতে একবার বলুন।, en: 'Once, as you begin wudu.' }
  parts:
    - arabic: بِسْمِ اللَّهِ
      pronunciation: বিসমিল্লাহ।
      meaning: আল্লাহর নামে (শুরু করছি)।
  sources:
    - { book: nasai, number: 78, grades: [{ grade: sahih, by: darussalam }] }
    - { book: abudawud, number: 101, grades: [{ grade: sahih, by: albani }] }

- id: after-wudu
  title: { bn: অজুর শেষের দোয়া, en: After wudu }
  aliases: [অজুর পরের দোয়া, কালেমা শাহাদাত]
  usage: { bn: অজু শেষ করে একবার পড়ুন।, en: 'Once, on completing wudu.' }
  parts:
    - arabic: أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
      pronunciation: আশহাদু আল্লা ইলাহা ইল্লাল্লাহু ওয়াহদাহূ লা শারীকা লাহ, ওয়া আশহাদু আন্না মুহাম্মাদান ‘আবদুহূ ওয়া রাসূলুহ।
      meaning: আমি সাক্ষ্য দিচ্ছি, আল্লাহ ছাড়া কোনো উপাস্য নেই। তিনি এক, তাঁর কোনো শরিক নেই। আরও সাক্ষ্য দিচ্ছি, মুহাম্মাদ (সা.) তাঁর বান্দা ও রাসুল।
  note:
    bn: যে ভালোভাবে অজু করে এটি পড়ে, তার জন্য জান্নাতের আটটি দরজাই খুলে দেওয়া হয়।
    en: All eight gates of Paradise are opened for whoever performs wudu well and then says this.
  sources:
    - { book: muslim, number: 234 }
