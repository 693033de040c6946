icon: calendar-outline
title: { bn: জুমার দিনের সুন্নত ও দরুদ, en: Friday and durud }
summary: { bn: 'গোসল, দরুদ, সূরা কাহফ ও দোয়া কবুলের সময়', en: 'The bath, durud, Surah al-Kahf and the hour of acceptance' }
aliases: [শুক্রবারের আমল, জুম্মার দিনের আমল, সূরা কাহফ, jummar amol]
body:
  bn:
    answer: জুমার দিনে গোসল করে পরিচ্ছন্ন হয়ে আগেভাগে মসজিদে যান এবং চুপ করে খুতবা শুনুন। দিনভর বেশি বেশি দরুদ পড়ুন, সূরা কাহফ তিলাওয়াত করুন, আর আসরের পর কিছু সময় দোয়ায় কাটান।
    sections:
      - heading: জুমায় যাওয়ার আগে ও মসজিদে
        blocks:
          - narration:
              text: যে ব্যক্তি জুমার দিন গোসল করে, সাধ্যমতো পরিচ্ছন্ন হয়, তেল বা সুগন্ধি মেখে বের হয়, দুজনকে সরিয়ে মাঝে ঢোকে না, যতটা পারে নামাজ পড়ে এবং ইমামের কথার সময় চুপ থাকে, তার দুই জুমার মাঝের গুনাহ মাফ করা হয়।
              sources:
                - { book: bukhari, number: 883 }
          - steps:
              - গোসল করুন। হানাফি মতে জুমার নামাজের জন্য গোসল সুন্নত (নূরুল ইযাহ)।
              - আগেভাগে যান। প্রথম ভাগে যিনি যান, তিনি যেন একটি উট কোরবানি করলেন; এরপর সওয়াব ধাপে ধাপে কমে (বুখারি ৮৮১)।
              - যেখানে জায়গা পান বসুন। মানুষের কাঁধ ডিঙিয়ে সামনে যাবেন না (আবু দাউদ ১১১৮)।
              - খুতবার সময় কথা ও ফোন বন্ধ রাখুন। পাশের জনকে চুপ করতে বলাও তখন অনর্থক কথা (বুখারি ৯৩৪)।
          - note: খুতবার মধ্যে পৌঁছালে হানাফি ও মালিকি মতে নামাজ না পড়ে বসে যাবেন। শাফেয়ি ও হাম্বলি মতে সংক্ষেপে দুই রাকাত পড়ে বসবেন; তাঁদের দলিল বুখারির ৯৩০ নম্বর হাদিস (আদ-দুররুল মুখতার; শরহু সহিহ মুসলিম)।
          - link: { article: jumuah }
      - heading: বেশি বেশি দরুদ
        blocks:
          - narration:
              text: নবীজি (সা.) বলেছেন, জুমার দিন তোমাদের শ্রেষ্ঠ দিনগুলোর একটি। এ দিনে আমার ওপর বেশি করে দরুদ পড়ো, কারণ তোমাদের দরুদ আমার কাছে পেশ করা হয়।
              sources:
                - book: abudawud
                  number: 1047
                  grades: [{ grade: sahih, by: albani }, { grade: weak, by: zubair-ali-zai }]
          - paragraph: একবার দরুদ পড়লে আল্লাহ দশবার রহমত করেন (মুসলিম ৪০৮)। এই হাদিসগুলোতে কোনো সংখ্যা বেঁধে দেওয়া হয়নি; যতবার পারেন পড়ুন।
          - dua: durud-ibrahim
      - heading: সূরা কাহফ
        blocks:
          - narration:
              text: যে ব্যক্তি জুমার দিন সূরা কাহফ পড়ে, দুই জুমার মাঝের সময়টা তার জন্য নূরে আলোকিত হয়।
              sources:
                - citation: { bn: মুসতাদরাকে হাকিম ৩৩৯২, en: 'al-Hakim, al-Mustadrak 3392' }
                  grades: [{ grade: sahih, by: hakim }]
          - paragraph: রদ্দুল মুহতার অনুযায়ী বৃহস্পতিবার দিবাগত রাতে বা শুক্রবার দিনে, যেকোনো সময় পড়া যায়। শুরুর দিকে পড়ে নেওয়া উত্তম।
          - link: { verse: '18:1' }
      - heading: দোয়া কবুলের সময়
        blocks:
          - paragraph: জুমার দিনে অল্প একটু সময় আছে, যখন বান্দা যা চায় আল্লাহ তা দেন (বুখারি ৯৩৫)। এক বর্ণনায় তা ইমাম মিম্বরে বসা থেকে নামাজ শেষ হওয়া পর্যন্ত (মুসলিম ৮৫৩); অন্য বর্ণনায় আসরের পর দিনের শেষ ভাগে (আবু দাউদ ১০৪৮)। দুই সময়েই চেষ্টা করুন। তবে খুতবার সময় দোয়া করবেন মনে মনে, মুখে নয় (রদ্দুল মুহতার)।
    keyPoints:
      - গোসল করে আগেভাগে যান, চুপ করে খুতবা শুনুন।
      - দরুদ, সূরা কাহফ ও দোয়া ঘরে থেকেও করা যায়; এগুলো নারী ও পুরুষ সবার আমল।
      - মাগরিবের আগের সময়টুকু দোয়ার জন্য রাখুন।
sources:
  - { book: bukhari, number: 881 }
  - { book: bukhari, number: 883 }
  - { book: bukhari, number: 930 }
  - { book: bukhari, number: 934 }
  - { book: bukhari, number: 935 }
  - { book: muslim, number: 408 }
  - { book: muslim, number: 853 }
  - { book: abudawud, number: 1047, grades: [{ grade: sahih, by: albani }, { grade: weak, by: zubair-ali-zai }] }
  - { book: abudawud, number: 1048, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 1118, grades: [{ grade: sahih, by: albani }] }
  - citation: { bn: মুসতাদরাকে হাকিম ৩৩৯২, en: 'al-Hakim, al-Mustadrak 3392' }
    grades: [{ grade: sahih, by: hakim }]
  - citation: { bn: 'নূরুল ইযাহ, গোসলের আলোচনা', en: 'Nur al-Idah, on ghusl' }
  - citation: { bn: 'আদ-দুররুল মুখতার ও রদ্দুল মুহতার, জুমা অধ্যায়', en: "al-Durr al-Mukhtar with Radd al-Muhtar, on Jumu'ah" }
  - citation: { bn: 'নববি, শরহু সহিহ মুসলিম, জুমা অধ্যায়', en: "Nawawi, Sharh Sahih Muslim, Book of Jumu'ah" }
