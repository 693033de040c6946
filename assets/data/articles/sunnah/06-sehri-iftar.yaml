icon: cafe-outline
title: { bn: সাহরি ও ইফতারের সুন্নত, en: Sehri and iftar }
summary: { bn: 'সাহরি শেষ রাতে, ইফতার সূর্য ডুবলেই', en: A late sehri and a prompt iftar }
aliases: [সেহরি, সেহরির নিয়ম, ইফতারের নিয়ম, sehri, suhoor, iftar]
body:
  bn:
    answer: সাহরি খান রাতের শেষ ভাগে, তবে সুবহে সাদিকের আগেই শেষ করুন। সূর্য ডুবেছে নিশ্চিত হলে দেরি না করে খেজুর বা পানি দিয়ে ইফতার করুন, তারপর মাগরিব পড়ুন।
    sections:
      - heading: সাহরি
        blocks:
          - narration:
              text: তোমরা সাহরি খাও, কারণ সাহরিতে বরকত আছে।
              sources:
                - { book: bukhari, number: 1923 }
          - narration:
              text: সাহাবিরা নবীজির (সা.) সঙ্গে সাহরি খেলেন, তারপর তিনি নামাজে দাঁড়ালেন। সাহরি ও আজানের মাঝে ব্যবধান ছিল পঞ্চাশ আয়াত পড়ার মতো সময়।
              sources:
                - { book: bukhari, number: 1921 }
          - bullets:
              - সাহরি খাওয়া এবং তা দেরিতে খাওয়া মুস্তাহাব (আল-হিদায়া)। খিদে না থাকলেও সামান্য কিছু খেয়ে নিন।
              - এত দেরি করবেন না যে সময় আছে কি না, সন্দেহ হয়। সন্দেহ হলে খাওয়া ছেড়ে দেওয়াই উত্তম (আল-হিদায়া)।
              - সাহরি রোজার শর্ত নয়। ঘুম না ভাঙায় খেতে না পারলেও রমজানের রোজা রাখতে হবে।
          - link: { article: fasting-intention }
          - link: { article: eating-during-adhan }
      - heading: ইফতার
        blocks:
          - narration:
              text: মানুষ যত দিন ইফতারে দেরি করবে না, তত দিন কল্যাণের মধ্যে থাকবে।
              sources:
                - { book: bukhari, number: 1957 }
          - narration:
              text: নবীজি (সা.) নামাজের আগে কয়েকটি তাজা খেজুর দিয়ে ইফতার করতেন। তা না থাকলে শুকনো খেজুর, তাও না থাকলে কয়েক ঢোক পানি।
              sources:
                - { book: abudawud, number: 2356, grades: [{ grade: hasan-sahih, by: albani }] }
          - paragraph: ইফতারের সময় হয় সূর্য ডুবলে (বুখারি ১৯৫৪)। আজান শেষ হওয়া বা অন্ধকার নামার অপেক্ষা করতে হয় না।
          - note: সূর্য ডুবেছে কি না, সন্দেহ থাকলে ইফতার করা বৈধ নয়। ভুল করে আগে খেয়ে ফেললে সেই রোজা কাজা করতে হয় (আল-হিদায়া)। তাই মেঘলা দিনে আকাশ দেখে আন্দাজ করবেন না; নিজের এলাকার সময় মিলিয়ে নিন।
          - link: { screen: fasting }
      - heading: ইফতারের দোয়া
        blocks:
          - paragraph: অন্য খাবারের মতোই আল্লাহর নামে শুরু করুন। ইফতার করে নবীজি (সা.) এই দোয়া পড়তেন।
          - dua: iftar
          - paragraph: আমাদের দেশে বেশি পরিচিত দোয়াটিও আবু দাউদে আছে, তবে তার সনদ দুর্বল।
          - link: { dua: iftar-laka-sumtu }
      - heading: অন্যকে ইফতার করানো
        blocks:
          - narration:
              text: যে ব্যক্তি কোনো রোজাদারকে ইফতার করায়, সে তার সমান সওয়াব পায়। এতে রোজাদারের সওয়াব একটুও কমে না।
              sources:
                - { book: tirmidhi, number: 807, grades: [{ grade: sahih, by: albani }] }
          - link: { dua: iftar-host }
    keyPoints:
      - সাহরি দেরিতে খান, কিন্তু সময়ের মধ্যে শেষ করুন।
      - সাহরি ছুটে গেলেও রোজা হয়।
      - সূর্যাস্ত নিশ্চিত হলেই ইফতার করুন।
sources:
  - { book: bukhari, number: 1921 }
  - { book: bukhari, number: 1923 }
  - { book: bukhari, number: 1954 }
  - { book: bukhari, number: 1957 }
  - { book: abudawud, number: 2356, grades: [{ grade: hasan-sahih, by: albani }] }
  - { book: abudawud, number: 2357, grades: [{ grade: hasan, by: albani }] }
  - { book: abudawud, number: 2358, grades: [{ grade: weak, by: albani }] }
  - { book: tirmidhi, number: 807, grades: [{ grade: sahih, by: albani }] }
  - citation: { bn: 'আল-হিদায়া, রোজা অধ্যায়', en: 'al-Hidaya, Book of Fasting' }
