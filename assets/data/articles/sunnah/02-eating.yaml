icon: restaurant-outline
title: { bn: খাওয়া ও পান করার সুন্নত, en: Eating and drinking }
summary: { bn: বিসমিল্লাহ থেকে শুকরিয়া পর্যন্ত খাবারের আদব, en: 'The manners of a meal, from start to finish' }
aliases: [খাবারের আদব, খাওয়ার নিয়ম, পানি পানের সুন্নত, khawar sunnot]
body:
  bn:
    answer: হাত ধুয়ে আল্লাহর নামে শুরু করুন, ডান হাতে নিজের সামনের দিক থেকে খান, আর শেষে আল্লাহর প্রশংসা করুন। পানি বসে, তিন শ্বাসে পান করুন।
    sections:
      - heading: শুরুতে
        blocks:
          - paragraph: খাওয়ার আগে ও পরে দুই হাত কবজি পর্যন্ত ধোয়াকে ফাতাওয়া হিন্দিয়া সুন্নত বলেছে। হাত ধুয়ে আল্লাহর নাম নিন।
          - narration:
              text: বালক উমর ইবনে আবু সালামার (রা.) হাত থালার চারদিকে ঘুরছিল। নবীজি (সা.) তাঁকে বললেন, আল্লাহর নাম নাও, ডান হাতে খাও, আর তোমার কাছের দিক থেকে খাও।
              sources:
                - { book: bukhari, number: 5376 }
          - dua: before-eating
          - paragraph: শুরুতে ভুলে গেলে খাওয়ার মাঝে মনে পড়ামাত্র আল্লাহর নাম নিন (আবু দাউদ ৩৭৬৭)।
          - link: { dua: forgot-bismillah }
      - heading: খাওয়ার সময়
        blocks:
          - bullets:
              - লোকমা পড়ে গেলে তুলে ময়লা সরিয়ে খেয়ে নিন। শেষে আঙুল ও থালা চেটে বা মুছে খান; খাবারের কোন অংশে বরকত আছে, তা কেউ জানে না (মুসলিম ২০৩৩)।
              - খাবারের দোষ ধরবেন না। নবীজি (সা.) ভালো লাগলে খেতেন, না লাগলে রেখে দিতেন (বুখারি ৫৪০৯)।
              - যতটুকু খেতে পারবেন, পাতে ততটুকুই নিন।
          - verse: '7:31'
          - narration:
              text: পিঠ সোজা রাখার মতো কয়েক লোকমাই মানুষের জন্য যথেষ্ট। বেশি খেতেই হলে পেটের তিন ভাগের এক ভাগ খাবারের, এক ভাগ পানীয়ের, আর এক ভাগ শ্বাসের জন্য।
              sources:
                - { book: tirmidhi, number: 2380, grades: [{ grade: sahih, by: albani }] }
      - heading: পান করার সময়
        blocks:
          - bullets:
              - গ্লাস ডান হাতে ধরুন (মুসলিম ২০২০)।
              - এক টানে না খেয়ে তিন শ্বাসে পান করুন (মুসলিম ২০২৮)।
              - শ্বাস ফেলার সময় গ্লাস মুখ থেকে সরিয়ে নিন (বুখারি ১৫৩)।
          - note: দাঁড়িয়ে পান করতে হাদিসে নিষেধ এসেছে (মুসলিম ২০২৪), আবার নবীজি (সা.) দাঁড়িয়ে পান করেছেন বলেও প্রমাণ আছে (বুখারি ৫৬১৫)। ফাতাওয়া হিন্দিয়ার মতে দাঁড়িয়ে পান করায় দোষ নেই। ইমাম নববির মতে তা জায়েজ, তবে অনুত্তম। তাই বসে পান করার অভ্যাস করুন, কিন্তু কেউ দাঁড়িয়ে পান করলে তাঁকে গুনাহগার বলবেন না।
      - heading: শেষে
        blocks:
          - narration:
              text: বান্দা কিছু খেয়ে বা পান করে আল্লাহর প্রশংসা করলে আল্লাহ তার প্রতি সন্তুষ্ট হন।
              sources:
                - { book: muslim, number: 2734 }
          - dua: after-eating
    keyPoints:
      - শুরুতে আল্লাহর নাম, শেষে তাঁর প্রশংসা।
      - ডান হাতে, নিজের কাছের দিক থেকে খাবেন।
      - খাবার নষ্ট করবেন না, খাবারের দোষও ধরবেন না।
sources:
  - { quran: '7:31' }
  - { book: bukhari, number: 153 }
  - { book: bukhari, number: 5376 }
  - { book: bukhari, number: 5409 }
  - { book: bukhari, number: 5615 }
  - { book: muslim, number: 2020 }
  - { book: muslim, number: 2024 }
  - { book: muslim, number: 2028 }
  - { book: muslim, number: 2033 }
  - { book: muslim, number: 2734 }
  - { book: abudawud, number: 3767, grades: [{ grade: sahih, by: albani }] }
  - { book: tirmidhi, number: 2380, grades: [{ grade: sahih, by: albani }] }
  - citation:
      { bn: 'ফাতাওয়া হিন্দিয়া, কারাহিয়া অধ্যায়, খাওয়ার আদব', en: 'Fatawa Hindiyya, Book of Disliked Acts, on eating' }
  - citation:
      {
        bn: 'নববি, শরহু সহিহ মুসলিম, দাঁড়িয়ে পান করার আলোচনা',
        en: 'Nawawi, Sharh Sahih Muslim, on drinking while standing',
      }
