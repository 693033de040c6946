icon: flower-outline
title:
  bn: নারীদের নামাজ
  en: How women pray
summary:
  bn: পোশাক, ভঙ্গির পার্থক্য এবং ঘরে বা মসজিদে পড়ার বিধান
  en: Dress, the differences in posture, and praying at home or in the mosque
aliases: [মহিলাদের নামাজ, মেয়েদের নামাজের নিয়ম, mohilader namaj]
body:
  bn:
    answer: 'নারী ও পুরুষের পাঁচ ওয়াক্ত নামাজের সময়, রাকাত, সূরা ও দোয়া একই। পার্থক্য মূলত পোশাকে, আর হানাফি মতে কয়েকটি ভঙ্গিতে: নারী শরীর গুটিয়ে নামাজ পড়েন। ভঙ্গির এই পার্থক্য সুন্নত পর্যায়ের, এবং তা নিয়ে আলেমদের ভিন্ন মতও আছে।'
    sections:
      - heading: পোশাক
        blocks:
          - narration:
              text: প্রাপ্তবয়স্ক নারীর নামাজ আল্লাহ মাথার ওড়না ছাড়া কবুল করেন না।
              sources:
                - { book: abudawud, number: 641, grades: [{ grade: sahih, by: albani }] }
          - bullets:
              - মুখমণ্ডল, দুই হাতের পাতা ও দুই পায়ের পাতা ছাড়া সারা শরীর ঢাকুন (নূরুল ইযাহ)। হানাফি মাজহাবের বাইরে অধিকাংশ আলেমের মতে পায়ের পাতাও ঢাকতে হয় (বিদায়াতুল মুজতাহিদ)।
              - কান, গলা, বাহু, টাখনু ও ঝুলে থাকা চুলও ঢাকতে হবে (মারাকিল ফালাহ)। শাড়ি পরলে পেট ও পিঠের দিকে খেয়াল রাখুন।
              - যে পাতলা কাপড়ের ভেতর দিয়ে চামড়া বা চুল দেখা যায়, তা যথেষ্ট নয় (আদ-দুররুল মুখতার)।
              - ঢেকে রাখার কোনো অঙ্গের চার ভাগের এক ভাগ একটি রুকন (যেমন রুকু) আদায়ের সমান সময় খোলা থাকলে নামাজ ভেঙে যায় (নূরুল ইযাহ)।
      - heading: হানাফি মতে ভঙ্গি
        blocks:
          - paragraph: 'আল-হিদায়া, নূরুল ইযাহ ও রদ্দুল মুহতার অনুযায়ী, শরীর বেশি আবৃত থাকে বলে নারী এভাবে পড়বেন:'
          - steps:
              - শুরুর তাকবিরে হাত কাঁধ পর্যন্ত তুলুন।
              - বুকের ওপর বাঁ হাতের পাতায় ডান হাত রাখুন; কবজি পেঁচিয়ে ধরবেন না।
              - রুকুতে পুরুষের চেয়ে কম ঝুঁকুন। আঙুল মিলিয়ে হাঁটুর ওপর হাত রাখুন, বাহু রাখুন শরীরের সঙ্গে মিলিয়ে।
              - সিজদায় নিচু হয়ে শরীর গুটিয়ে রাখুন, পেট ঊরুর সঙ্গে মিলিয়ে দিন এবং কনুই পর্যন্ত হাত মাটিতে বিছিয়ে রাখুন।
              - বৈঠকে দুই পা ডান দিকে বের করে বাঁ নিতম্বের ওপর বসুন।
          - link: { article: two-rakahs }
      - heading: ভিন্ন মত
        blocks:
          - paragraph: 'শাফেয়ি ও হাম্বলি মতেও নারী রুকু-সিজদায় শরীর গুটিয়ে রাখেন (মিনহাজুত তালিবিন, আল-মুগনি)। অন্যদিকে শায়খ আলবানি ও শায়খ ইবনে বায নারী-পুরুষের ভঙ্গিতে পার্থক্য করেন না। তাঁরা এই নির্দেশকে সবার জন্য সমান মনে করেন:'
          - narration:
              text: আমাকে যেভাবে নামাজ পড়তে দেখেছ, সেভাবে নামাজ পড়ো।
              sources:
                - { book: bukhari, number: 631 }
          - paragraph: প্রথম যুগ থেকে দুই রকম বর্ণনাই আছে। মুসান্নাফ ইবনে আবি শাইবায় ইবনে আব্বাস (রা.) থেকে শরীর গুটিয়ে পড়ার কথা এসেছে, আবার এসেছে যে উম্মুদ দারদা নামাজে পুরুষের মতো বসতেন। তাই ভঙ্গি আলাদা দেখে কারও নামাজ বাতিল বলবেন না।
      - heading: ঘরে, না মসজিদে
        blocks:
          - narration:
              text: তোমাদের নারীদের মসজিদে যেতে বাধা দিয়ো না; তবে তাদের ঘর তাদের জন্য উত্তম।
              sources:
                - { book: abudawud, number: 567, grades: [{ grade: sahih, by: albani }] }
          - paragraph: নারীর ওপর জামাত ও জুমা আবশ্যক নয় (নূরুল ইযাহ)। ফিতনার আশঙ্কায় আল-হিদায়া তরুণীদের, আর পরবর্তী কালের আদ-দুররুল মুখতার সব বয়সের নারীর জামাতে যাওয়াকে মাকরুহ বলেছে। হাম্বলি ফকিহ ইবনে কুদামা ওপরের হাদিসের ভিত্তিতে সুগন্ধি না মেখে যাওয়াকে বৈধ বলেন, তবে তাঁর মতেও ঘরে পড়া উত্তম (আল-মুগনি)।
          - paragraph: শুধু নারীদের জামাত হানাফি মতে মাকরুহ; করলে ইমাম কাতারের মাঝখানে দাঁড়াবেন (নূরুল ইযাহ)। ইমাম শাফেয়ি এমন জামাতের অনুমতি দেন (বিদায়াতুল মুজতাহিদ)।
          - note: মাসিক ও প্রসবের পরের রক্তস্রাবের দিনগুলোতে নামাজ পড়বেন না; সেগুলোর কাজাও নেই (বুখারি ৩২১; নূরুল ইযাহ)। রক্তস্রাব অনিয়মিত হলে চিকিৎসক ও যোগ্য আলেমের পরামর্শ নিন।
    keyPoints:
      - সূরা, দোয়া ও রাকাতে কোনো পার্থক্য নেই।
      - চুল, কান, গলা ও বাহু ঢেকে নামাজ শুরু করুন।
      - শরীর গুটিয়ে পড়া হানাফি মতে সুন্নত, নামাজের শর্ত নয়।
sources:
  - { book: abudawud, number: 641, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 567, grades: [{ grade: sahih, by: albani }] }
  - { book: bukhari, number: 900 }
  - { book: bukhari, number: 631 }
  - { book: bukhari, number: 321 }
  - citation:
      bn: আল-হিদায়া, নামাজের বিবরণ ও ইমামত পরিচ্ছেদ
      en: al-Hidaya, chapters on the description of prayer and leading the prayer
  - citation:
      bn: নূরুল ইযাহ, হায়েজ, নামাজের শর্ত, সুন্নত, ভঙ্গের কারণ, ইমামত ও জুমার পরিচ্ছেদ
      en: Nur al-Idah, chapters on menstruation, the conditions and sunnah acts of prayer, what breaks it, leading it, and Jumu'ah
  - citation:
      bn: মারাকিল ফালাহ, নামাজের শর্ত পরিচ্ছেদ
      en: Maraqi al-Falah, chapter on the conditions of prayer
  - citation:
      bn: আদ-দুররুল মুখতার ও রদ্দুল মুহতার, নামাজের শর্ত, নামাজের বিবরণ ও ইমামত পরিচ্ছেদ
      en: al-Durr al-Mukhtar with Radd al-Muhtar, chapters on the conditions and description of prayer, and leading the prayer
  - citation:
      bn: নববি, মিনহাজুত তালিবিন, নামাজের বিবরণ পরিচ্ছেদ
      en: Nawawi, Minhaj al-Talibin, chapter on the description of prayer
  - citation:
      bn: বিদায়াতুল মুজতাহিদ, নামাজ অধ্যায়, সতর ও ইমামত
      en: Bidayat al-Mujtahid, Book of Prayer, covering the body and leading the prayer
  - citation:
      bn: মুসান্নাফ ইবনে আবি শাইবা, নারীর সিজদা ও বসার পরিচ্ছেদ, বর্ণনা ২৭৭৮ ও ২৭৮৫ (সনদের মান যাচাই করা হয়নি)
      en: Ibn Abi Shayba, al-Musannaf, chapters on how a woman prostrates and sits, reports 2778 and 2785 (grades not checked)
  - citation:
      bn: ইবনে কুদামা, আল-মুগনি, নামাজ অধ্যায়, নারীর নামাজের ভঙ্গি ও জামাতে যাওয়ার আলোচনা
      en: Ibn Qudama, al-Mughni, Book of Prayer, on a woman's posture and her attending the congregation
  - citation:
      bn: আলবানি, সিফাতু সালাতিন নবী, উপসংহার
      en: Albani, Sifat Salat al-Nabi, conclusion
  - citation:
      bn: ইবনে বায, ফাতাওয়া নূরুন আলাদ দারব, খণ্ড ৯
      en: Ibn Baz, Fatawa Nur ala al-Darb, volume 9
