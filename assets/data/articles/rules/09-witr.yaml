icon: moon-outline
title:
  bn: বিতর নামাজ ও দোয়া কুনুত
  en: Witr and qunut
summary:
  bn: তিন রাকাত বিতরের নিয়ম, কুনুত, আর ভুলে গেলে করণীয়
  en: Three rak'ahs of witr, the qunut, and what to do if you forget
aliases: [বেতের নামাজ, বিতরের নিয়ম, bitor, beter namaj]
body:
  bn:
    answer: 'হানাফি মতে বিতর ওয়াজিব: এক সালামে তিন রাকাত, আর তৃতীয় রাকাতে রুকুর আগে দোয়া কুনুত। এশার ফরজের পর থেকে সুবহে সাদিকের আগ পর্যন্ত এর সময় (নূরুল ইযাহ)।'
    sections:
      - heading: পড়ার নিয়ম
        blocks:
          - steps:
              - বিতরের নিয়তে সাধারণ নিয়মে দুই রাকাত পড়ুন।
              - বসে শুধু তাশাহহুদ পড়ুন। সালাম না ফিরিয়ে তাকবির বলে দাঁড়িয়ে যান।
              - তৃতীয় রাকাতে সূরা ফাতিহা ও আরেকটি সূরা পড়ুন।
              - নামাজের শুরুর মতো হাত তুলে তাকবির বলুন। আবার হাত বেঁধে নিচু স্বরে দোয়া কুনুত পড়ুন।
              - রুকু ও সিজদা করে শেষ বৈঠকে তাশাহহুদ, দরুদ ও দোয়া পড়ে সালাম ফেরান।
          - narration:
              text: নবী (সা.) তিন রাকাত বিতর পড়তেন। প্রথম রাকাতে সূরা আলা, দ্বিতীয়টিতে কাফিরুন ও তৃতীয়টিতে ইখলাস পড়তেন, আর কুনুত পড়তেন রুকুর আগে।
              sources:
                - { book: nasai, number: 1699, grades: [{ grade: sahih, by: darussalam }] }
          - link: { article: two-rakahs }
      - heading: দোয়া কুনুত
        blocks:
          - paragraph: হানাফিরা সাধারণত নিচের দোয়াটি পড়েন। শব্দের সামান্য পার্থক্যসহ এটি ইবনে মাসউদ (রা.)-এর শেখানো কুনুত হিসেবে বর্ণিত (মুসান্নাফ ইবনে আবি শাইবা)।
          - dua: qunut
          - paragraph: নবী (সা.) তাঁর নাতি হাসান (রা.)-কে বিতরে পড়ার জন্য আরেকটি দোয়া শিখিয়েছেন। নূরুল ইযাহে আগেরটির পরে এটিও পড়ার কথা আছে।
          - dua: qunut-hasan
      - heading: মুখস্থ না থাকলে বা ভুলে গেলে
        blocks:
          - paragraph: 'কুনুত শেখা না হওয়া পর্যন্ত তার জায়গায় এই দোয়া পড়তে পারেন (নূরুল ইযাহ):'
          - dua: rabbana-2-201
          - paragraph: কুনুত ভুলে রুকুতে চলে গেলে আর ফিরে এসে পড়বেন না; শেষে সাহু সিজদা করুন (নূরুল ইযাহ)। পুরো বিতর ছুটে গেলে কাজা করা ওয়াজিব (আল-হিদায়া)।
          - link: { article: sahw }
      - heading: কখন পড়া উত্তম
        blocks:
          - narration:
              text: শেষ রাতে উঠতে পারবে না বলে যার আশঙ্কা, সে রাতের শুরুতেই বিতর পড়ে নিক। যে ওঠার আশা রাখে, সে শেষ রাতে পড়ুক; সেটিই উত্তম।
              sources:
                - { book: muslim, number: 755 }
          - paragraph: বিতর পড়ে ঘুমানোর পর তাহাজ্জুদে উঠলে আবার বিতর পড়বেন না; এক রাতে দুই বিতর নেই (আবু দাউদ ১৪৩৯)। বিতরের জামাত হয় শুধু রমজানে, তখন ইমামের পেছনে আপনিও কুনুত পড়বেন (নূরুল ইযাহ)।
          - link: { dua: after-witr }
      - heading: যেখানে মতভেদ আছে
        blocks:
          - bullets:
              - বিতর ওয়াজিব, এটি ইমাম আবু হানিফার মত। তাঁর দুই প্রধান ছাত্রের মতে এটি সুন্নত (আল-হিদায়া)। শাফেয়ি মাজহাবসহ অধিকাংশ আলেমও একে সুন্নতে মুয়াক্কাদা বলেন (আল-মাজমু)।
              - ইমাম মালিক দুই রাকাতে সালাম ফিরিয়ে আরও এক রাকাত পড়া পছন্দ করেন (বিদায়াতুল মুজতাহিদ)। শাফেয়ি মতে বিতর এক থেকে এগারো রাকাত হতে পারে (মিনহাজুত তালিবিন)। এক, তিন ও পাঁচ রাকাতের কথা হাদিসে আছে (আবু দাউদ ১৪২২)।
              - হানাফি মতে কুনুত সারা বছর। শাফেয়ি মতে বিতরের কুনুত রমজানের শেষ অর্ধেকে, রুকুর পরে (আল-হিদায়া)।
    keyPoints:
      - তিন রাকাতেই ফাতিহার সঙ্গে সূরা মেলান।
      - কুনুত তৃতীয় রাকাতে, রুকুর আগে।
      - জাগার ভরসা না থাকলে ঘুমের আগেই বিতর পড়ুন।
sources:
  - { book: bukhari, number: 998 }
  - { book: muslim, number: 755 }
  - { book: nasai, number: 1699, grades: [{ grade: sahih, by: darussalam }] }
  - { book: abudawud, number: 1425, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 1422, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 1431, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 1439, grades: [{ grade: sahih, by: albani }] }
  - citation:
      bn: মুসান্নাফ ইবনে আবি শাইবা, বিতরের কুনুতের দোয়া, বর্ণনা ৬৮৯৩ (সনদের মান যাচাই করা হয়নি)
      en: Ibn Abi Shayba, al-Musannaf, chapter on the dua in the qunut of witr, report 6893 (grade not checked)
  - citation:
      bn: নূরুল ইযাহ, ওয়াক্ত ও বিতর পরিচ্ছেদ
      en: Nur al-Idah, chapters on prayer times and witr
  - citation:
      bn: আল-হিদায়া, বিতর ও নামাজের বিবরণ পরিচ্ছেদ
      en: al-Hidaya, chapters on witr and the description of prayer
  - citation:
      bn: বিদায়াতুল মুজতাহিদ, বিতর পরিচ্ছেদ
      en: Bidayat al-Mujtahid, chapter on witr
  - citation:
      bn: নববি, মিনহাজুত তালিবিন ও আল-মাজমু, নফল নামাজ পরিচ্ছেদ
      en: Nawawi, Minhaj al-Talibin and al-Majmu', chapters on voluntary prayers
