icon: sunny-outline
title: { bn: 'সালাতুদ দুহা: ইশরাক ও চাশত', en: 'Duha: Ishraq and Chasht' }
summary:
  bn: সকালের নফল নামাজ কখন, কীভাবে ও কেন পড়বেন
  en: When, how and why to pray the voluntary morning prayer
aliases: [ইশরাকের নামাজ, চাশতের নামাজ, এশরাক, দোহা, চাস্ত, আওয়াবিন, ishrak, chast, doha, awwabin, chaster namaj]
body:
  bn:
    answer: দুহা সকালের নফল নামাজ। সূর্য ওঠার মিনিট পনেরো পর থেকে দ্বিপ্রহরের আগ পর্যন্ত যেকোনো সময় দুই রাকাত পড়লেই তা আদায় হয়। শুরুর দিকে পড়লে একে বলে ইশরাক, আর রোদ চড়লে চাশত; চাশতের সময়টাই উত্তম।
    sections:
      - heading: দুহা, ইশরাক ও চাশত কি একই নামাজ?
        blocks:
          - paragraph: আরবি ‘দুহা’ মানে পূর্বাহ্ণ, অর্থাৎ রোদ ওঠার পর থেকে দুপুরের আগের সময়। ফারসিতে একেই বলে ‘চাশত’। আর ‘ইশরাক’ মানে সূর্যের আলো ছড়িয়ে পড়া।
          - bullets:
              - উপমহাদেশের হানাফি আলেমরা সাধারণত ইশরাক ও চাশতকে দুটি আলাদা নামাজ ধরেন। হাশিয়াতুত তাহতাবিতেও ইশরাকের দুই রাকাতকে দুহা থেকে আলাদা বলা হয়েছে। ইমাম গাজালির মতও তাই।
              - আগের যুগের অধিকাংশ ফকিহের কাছে নামাজ একটিই; দুহা শুরুর সময়ে পড়লে তার নাম ইশরাক। হানাফি গ্রন্থ ফাতাওয়া হিন্দিয়া সূর্য ওপরে ওঠা থেকে দুপুর পর্যন্ত পুরোটাকেই দুহার সময় বলেছে। শাফেয়ি গ্রন্থ ফাতহুল মুঈন ইশরাককে দুহারই অংশ গণ্য করেছে।
          - narration:
              text: আলী (রা.) জানান, আসরের সময় সূর্য পশ্চিমে যতটা উঁচুতে থাকে, সকালে পূর্বে ততটা উঠলে নবীজি (সা.) দুই রাকাত পড়তেন। সূর্য আরও ওপরে উঠলে পড়তেন চার রাকাত।
              sources:
                - { book: tirmidhi, number: 598, grades: [{ grade: hasan, by: albani }] }
                - { book: ibnmajah, number: 1161, grades: [{ grade: hasan, by: albani }] }
          - note: সুযোগ থাকলে দুই সময়েই পড়ুন। একবারই পারলে যখন সুবিধা তখন পড়ুন। এ জন্যই অ্যাপে দুহার সময় একটি, যার প্রথম ভাগের নাম ইশরাক আর পরের ভাগের নাম চাশত।
      - heading: কখন পড়বেন
        blocks:
          - table:
              columns: [পর্ব, কখন শুরু]
              rows:
                - [নিষিদ্ধ সময়, সূর্যোদয়ে]
                - [ইশরাক, সূর্যোদয়ের প্রায় ১৫ মিনিট পর]
                - [চাশত (উত্তম), সূর্যোদয় ও জোহরের ঠিক মাঝখানে]
                - [দ্বিপ্রহর (নিষিদ্ধ), জোহরের ওয়াক্তের ৫ মিনিট আগে]
          - narration:
              text: নবীজি (সা.) ফজরের পর নামাজ থেকে বিরত থাকতে বলেছেন, যতক্ষণ না সূর্য উঠে এক বা দুই বর্শা পরিমাণ উঁচু হয়। এরপর যত ইচ্ছা নামাজ পড়তে বলেছেন, আর ঠিক দুপুরে আবার থামতে বলেছেন।
              sources:
                - { book: abudawud, number: 1277, grades: [{ grade: sahih, by: albani }] }
          - paragraph: হাদিসে সূর্যের উচ্চতার কথা আছে, মিনিটের কথা নেই। তাই কোথাও ১০, কোথাও ১৫, কোথাও ২০ মিনিট বা তারও বেশি অপেক্ষা করতে বলা হয়। অ্যাপ ১৫ মিনিট ধরে। আপনার এলাকার আলেমদের মত অনুযায়ী সেটিংসে তা ১০ থেকে ৩০ মিনিটের মধ্যে বদলে নিতে পারেন।
          - paragraph: আদ-দুররুল মুখতার ও ইমাম নববির আল-মাজমু অনুযায়ী উত্তম সময় দিনের এক-চতুর্থাংশ পার হওয়ার পর। ইমাম গাজালির ব্যাখ্যায় তা সূর্যোদয় ও দুপুরের ঠিক মাঝখান। অ্যাপ এই হিসাবেই চাশতের শুরু দেখায়।
          - note: সুবহে সাদিক থেকে সূর্যাস্তের ঠিক মাঝের মুহূর্তকে বলে দাহওয়ায়ে কুবরা। ঢাকায় তা আসে জোহরের প্রায় ৪০ মিনিট আগে। একদল হানাফি ফকিহের মতে নিষিদ্ধ সময় তখন থেকেই শুরু; অন্যদের মতে নিষেধ শুধু সূর্য মধ্য আকাশে থাকার সময়টুকুতে। রদ্দুল মুহতারে দুটি মতই আছে। অ্যাপ দ্বিতীয়টি অনুসরণ করে। দাহওয়ায়ে কুবরার আগে পড়ে নিলে দুই মতই রক্ষা হয়।
          - link: { screen: duha }
      - heading: ধাপে ধাপে পড়ার নিয়ম
        blocks:
          - paragraph: দুহার আলাদা কোনো পদ্ধতি নেই। অন্য যেকোনো দুই রাকাত নফলের মতো একা, নিচু স্বরে পড়বেন।
          - steps:
              - অজু করে কিবলামুখী হয়ে দাঁড়ান। মনে মনে ঠিক করুন যে দুই রাকাত দুহা, ইশরাক বা চাশত পড়ছেন। শুধু নফলের নিয়তও যথেষ্ট।
              - হাত তুলে তাকবির বলে হাত বাঁধুন। সানা, আউজুবিল্লাহ ও বিসমিল্লাহ পড়ুন।
              - সূরা ফাতিহার পর মুখস্থ যেকোনো সূরা পড়ুন।
              - রুকু করুন, সোজা হয়ে দাঁড়ান, তারপর দুটি সিজদা করুন। দুই সিজদার মাঝে স্থির হয়ে বসুন।
              - দ্বিতীয় রাকাতে দাঁড়িয়ে বিসমিল্লাহ, সূরা ফাতিহা ও আরেকটি সূরা পড়ুন। আগের মতো রুকু ও সিজদা করুন।
              - বসে তাশাহহুদ, দরুদ ও দোয়া মাসুরা পড়ুন। প্রথমে ডানে, পরে বাঁয়ে সালাম ফেরান।
          - link: { article: two-rakahs }
          - paragraph: আরও পড়তে চাইলে এভাবে দুই রাকাত করে বাড়ান। এক সালামে চার রাকাতও পড়া যায়; তখন দ্বিতীয় রাকাতের পর বসবেন এবং চার রাকাতেই সূরা মেলাবেন। হানাফি মতে দিনের নফল চার রাকাত করে পড়া উত্তম, তবে এক সালামে এর বেশি পড়া মাকরুহ (আদ-দুররুল মুখতার)। শাফেয়ি মতে দুই রাকাত করে পড়াই উত্তম (আল-মাজমু)।
          - paragraph: নামাজের পর নিজের ভাষায় যেকোনো দোয়া করতে পারেন। আল-আদাবুল মুফরাদের এক বর্ণনায় আছে, নবীজি (সা.) দুহা পড়ে নিচের দোয়াটি একশ বার বলেছিলেন। এটি নামাজের শর্ত নয়।
          - dua: after-duha
      - heading: কত রাকাত
        blocks:
          - paragraph: চার মাজহাবেই দুই রাকাতে দুহা আদায় হয়। মতভেদ সর্বোচ্চ সংখ্যা নিয়ে।
          - table:
              columns: [মাজহাব, সর্বনিম্ন, সর্বোচ্চ]
              rows:
                - [হানাফি, '২', '১২']
                - [মালিকি, '২', '৮']
                - [শাফেয়ি, '২', '৮ বা ১২']
                - [হাম্বলি, '২', '৮']
          - bullets:
              - হানাফি মতে চার রাকাত বা তার বেশি পড়া মুস্তাহাব। আদ-দুররুল মুখতারে আট রাকাত উত্তম হওয়ার মতও এসেছে।
              - শাফেয়ি মাজহাবের অধিকাংশ ফকিহ বলেন আট (আল-মাজমু); মিনহাজুত তালিবিনে আছে বারো।
              - মালিকি সংখ্যাটি মাওয়াহিবুল জালিল থেকে, হাম্বলি সংখ্যাটি আর-রাওদুল মুরবি থেকে নেওয়া।
          - narration:
              text: আয়েশা (রা.) বলেন, নবীজি (সা.) দুহা চার রাকাত পড়তেন, আর আল্লাহ যতটা চাইতেন ততটা বাড়াতেন।
              sources:
                - { book: muslim, number: 719 }
          - narration:
              text: উম্মে হানি (রা.) বলেন, মক্কা বিজয়ের দিন নবীজি (সা.) তাঁর ঘরে আট রাকাত পড়েন। নামাজ ছিল খুব সংক্ষিপ্ত, তবে রুকু ও সিজদা ছিল পরিপূর্ণ।
              sources:
                - { book: bukhari, number: 1176 }
      - heading: ফজিলত
        blocks:
          - narration:
              text: প্রতি সকালে শরীরের প্রতিটি জোড়ার জন্য একটি করে সদকা দিতে হয়। প্রতিটি তাসবিহ, হামদ, তাহলিল ও তাকবির সদকা; ভালো কাজের আদেশ ও মন্দ কাজে নিষেধও সদকা। আর দুহার দুই রাকাত এই সবের বদলে যথেষ্ট।
              sources:
                - { book: muslim, number: 720 }
          - narration:
              text: মানুষের শরীরে ৩৬০টি জোড়া, প্রতিটির জন্য সদকা দিতে হয়। সাহাবিরা জানতে চাইলেন, এত কে পারবে? নবীজি (সা.) মসজিদ থেকে থুতু পরিষ্কার করা ও পথের বাধা সরানোর কথা বললেন। তারপর বললেন, সে সুযোগ না পেলে দুহার দুই রাকাতই যথেষ্ট।
              sources:
                - { book: abudawud, number: 5242, grades: [{ grade: sahih, by: albani }] }
          - narration:
              text: আল্লাহ বলেন, হে আদমসন্তান, দিনের শুরুতে আমার জন্য চার রাকাত পড়ো; দিনের শেষ পর্যন্ত আমি তোমার জন্য যথেষ্ট হব।
              sources:
                - { book: tirmidhi, number: 475, grades: [{ grade: sahih, by: albani }] }
                - { book: abudawud, number: 1289, grades: [{ grade: sahih, by: albani }] }
          - narration:
              text: আবু হুরায়রা (রা.) বলেন, আমার প্রিয়তম বন্ধু (সা.) আমাকে তিনটি উপদেশ দিয়েছেন। প্রতি মাসে তিন দিন রোজা রাখতে, দুহার দুই রাকাত পড়তে, আর ঘুমের আগে বিতর পড়ে নিতে।
              sources:
                - { book: bukhari, number: 1981 }
                - { book: muslim, number: 721 }
          - paragraph: আরও দুটি ফজিলত খুব শোনা যায়, কিন্তু দুটিরই সনদ দুর্বল। কাউকে বললে দুর্বলতার কথাও জানিয়ে দিন।
          - narration:
              text: যে বারো রাকাত দুহা পড়বে, আল্লাহ তার জন্য জান্নাতে সোনার প্রাসাদ বানাবেন।
              sources:
                - { book: tirmidhi, number: 473, grades: [{ grade: weak, by: albani }] }
          - narration:
              text: যে দুহার দুই রাকাত নিয়মিত পড়বে, তার গুনাহ সমুদ্রের ফেনার মতো হলেও মাফ করা হবে।
              sources:
                - { book: tirmidhi, number: 476, grades: [{ grade: weak, by: albani }] }
      - heading: ফজরের পর বসে থাকা
        blocks:
          - narration:
              text: নবীজি (সা.) ফজর পড়ে সূর্য ওঠা পর্যন্ত নামাজের জায়গাতেই বসে থাকতেন। সাহাবিরা কথা বলতেন, জাহেলি যুগের কথা তুলে হাসতেন; তিনি মুচকি হাসতেন।
              sources:
                - { book: muslim, number: 670 }
          - narration:
              text: যে জামাতে ফজর পড়ে, সূর্য ওঠা পর্যন্ত বসে আল্লাহর জিকির করে, তারপর দুই রাকাত পড়ে, সে একটি পূর্ণ হজ ও ওমরার মতো সওয়াব পায়।
              sources:
                - book: tirmidhi
                  number: 586
                  grades:
                    - { grade: hasan-gharib, by: tirmidhi }
                    - { grade: hasan, by: albani }
                    - { grade: weak, by: zubair-ali-zai }
          - paragraph: বসে থাকার আমলটি সহিহ হাদিসে প্রমাণিত। হজ ও ওমরার সওয়াবের হাদিসটিকে কেউ হাসান, কেউ দুর্বল বলেছেন। সেই সওয়াবের আশায় আমল করতে চাইলে এভাবে করুন।
          - steps:
              - জামাতে ফজর পড়ুন।
              - সেখানেই বসে সকালের জিকির, তিলাওয়াত ও দোয়া করুন।
              - সূর্য উঠলেই নামাজে দাঁড়াবেন না। ইশরাকের সময় শুরু হলে দুই রাকাত পড়ুন।
          - note: হাশিয়াতুত তাহতাবিতে মোল্লা আলী কারির বক্তব্য এসেছে যে বসে থাকা শর্ত নয়; আসল কথা সময়টা জিকিরে কাটানো। অন্য আলেমরা বিশেষ সওয়াবের জন্য নামাজের জায়গায় থাকাকেও শর্ত মনে করেন।
          - link: { article: morning-evening }
      - heading: দুহাকে কেন আওয়াবিন বলা হয়
        blocks:
          - narration:
              text: যায়েদ ইবনে আরকাম (রা.) কিছু লোককে দুহা পড়তে দেখে বললেন, এ নামাজ অন্য সময়ে পড়া উত্তম। কারণ নবীজি (সা.) বলেছেন, আওয়াবিনের নামাজ তখন, যখন গরম বালুতে উটের বাচ্চার পা তেতে ওঠে।
              sources:
                - { book: muslim, number: 748 }
          - paragraph: ‘আওয়াবিন’ মানে যাঁরা বারবার আল্লাহর দিকে ফিরে আসেন। এই সহিহ হাদিসে নামটি রোদ চড়ার সময়ের দুহাকে দেওয়া হয়েছে। চাশতের সময় উত্তম হওয়ার দলিলও এটি।
          - paragraph: ফকিহরা মাগরিবের পরের নফলকেও এই নামে ডাকেন, আর আদ-দুররুল মুখতার তখন ছয় রাকাত পড়াকে মুস্তাহাব বলেছে। অ্যাপের সময়সূচিতে ‘আওয়াবিন’ বলতে সন্ধ্যার এই নামাজই বোঝানো হয়েছে। ওই সময়ে নফল পড়ার কথা সাহাবিদের আমলে পাওয়া যায়, তবে বারো বছরের সওয়াবের বর্ণনাটি খুবই দুর্বল।
          - narration:
              text: আনাস (রা.) বলেন, সাহাবিরা মাগরিব ও এশার মাঝে জেগে থেকে নামাজ পড়তেন।
              sources:
                - book: abudawud
                  number: 1321
                  grades: [{ grade: sahih, by: albani }, { grade: weak, by: zubair-ali-zai }]
          - narration:
              text: মাগরিবের পর মাঝে কোনো মন্দ কথা না বলে ছয় রাকাত পড়লে তা বারো বছরের ইবাদতের সমান হয়।
              sources:
                - { book: tirmidhi, number: 435, grades: [{ grade: very-weak, by: albani }] }
      - heading: ঘরে নারীরা, কাজে ব্যস্ত মানুষ
        blocks:
          - paragraph: দুহা নারী ও পুরুষ সবার জন্য; সময় ও রাকাত একই। এর জন্য মসজিদ বা জামাত লাগে না।
          - narration:
              text: ফরজ ছাড়া মানুষের সবচেয়ে উত্তম নামাজ হলো তার ঘরের নামাজ।
              sources:
                - { book: bukhari, number: 731 }
          - paragraph: কোনো নারী ঘরে ফজর পড়ে জিকিরে বসলে হজ ও ওমরার বিশেষ সওয়াবটি পাবেন কি না, তা নিয়ে মতভেদ আছে। তাহতাবির মতে পরিবারের সঙ্গে পড়া জামাতও হাদিসের ‘জামাত’ কথাটির অন্তর্ভুক্ত। শায়খ ইবনে বাযের মতে ঘরে নিজের নামাজের জায়গায় বসলেও নারী এ সওয়াব পাবেন। অন্যরা একে মসজিদের জামাতের সঙ্গে সীমিত রাখেন। জিকির ও দুহার নিজস্ব সওয়াব নারী সব মতেই পাবেন।
          - bullets:
              - সকালে বের হতে হলে বের হওয়ার আগে ইশরাকের সময়ে দুই রাকাত পড়ে নিন।
              - অফিস, দোকান বা ক্লাসে থাকলে বিরতিতে পড়ুন। অজু থাকলে মিনিট পাঁচেকই যথেষ্ট। কাজের সময়ে পড়তে হলে অনুমতি নিয়ে নিন।
              - ঘরের কাজ বা শিশুকে নিয়ে ব্যস্ত থাকলে সকালের চাপ কমার পর পড়ুন। দ্বিপ্রহরের আগ পর্যন্ত সময় আছে।
              - বিরতির সময়ের সঙ্গে মিলিয়ে চাশতের অ্যালার্ম দিয়ে রাখুন। দুই রাকাত দিয়েই অভ্যাস শুরু করুন।
          - narration:
              text: আল্লাহর কাছে সবচেয়ে প্রিয় সেই আমল, যা নিয়মিত করা হয়, পরিমাণে অল্প হলেও।
              sources:
                - { book: bukhari, number: 6464 }
          - link: { screen: alarms }
      - heading: প্রচলিত ভুল ধারণা
        blocks:
          - bullets:
              - ‘চার রাকাতের কমে হয় না।’ দুই রাকাতই যথেষ্ট (মুসলিম ৭২০)। চার রাকাত পড়া আরও ভালো।
              - ‘আরবিতে নিয়ত বলতে হবে।’ মনের সংকল্পই নিয়ত (আদ-দুররুল মুখতার)।
              - ‘প্রতি রাকাতে আয়াতুল কুরসি ও তিনবার সূরা ইখলাস লাগবে।’ যেকোনো সূরায় নামাজ হয়। রদ্দুল মুহতারে সূরা শামস ও সূরা দুহা পড়ার কথা আছে, তবে তাও শর্ত নয়।
              - ‘একবার ধরে ছেড়ে দিলে অন্ধ হয়ে যায় বা বিপদ আসে।’ মাওয়াহিবুল জালিল একে ভিত্তিহীন বলেছে। দুহা নফল; বাদ গেলে গুনাহ নেই।
              - ‘ফজরের পর কথা বললে বা উঠে গেলে ইশরাক হয় না।’ নামাজ হয়ে যায়। মতভেদ শুধু হজ ও ওমরার বিশেষ সওয়াব নিয়ে।
              - ‘ইশরাক পড়লে আর হজ লাগে না।’ হাদিসে নফল হজের সওয়াব বোঝানো হয়েছে (হাশিয়াতুত তাহতাবি)। এতে ফরজ হজ আদায় হয় না।
              - ‘নিয়মিত পড়লে কখনো অভাব আসে না।’ হাদিসে আছে, আল্লাহ সেই দিনের জন্য যথেষ্ট হবেন (তিরমিজি ৪৭৫)। সেখানে ধনসম্পদের নিশ্চয়তা দেওয়া হয়নি।
              - ‘নবীজি (সা.) দুহা পড়েননি।’ আয়েশা (রা.) বলেছেন, তিনি নবীজিকে পড়তে দেখেননি, তবে নিজে পড়তেন (বুখারি ১১৭৭)। আবার নবীজির চার রাকাতের কথাও তিনিই জানিয়েছেন (মুসলিম ৭১৯)। ইমাম নববির ব্যাখ্যা হলো, নবীজি কখনো পড়তেন, আবার ফরজ হয়ে যাওয়ার আশঙ্কায় কখনো ছেড়ে দিতেন।
    keyPoints:
      - সূর্যোদয়ের প্রায় ১৫ মিনিট পর থেকে দ্বিপ্রহরের আগ পর্যন্ত পুরোটাই দুহার সময়।
      - প্রথম ভাগ ইশরাক, পরের ভাগ চাশত। চাশতের সময় উত্তম।
      - দুই রাকাতই যথেষ্ট। হানাফি মতে বারো রাকাত পর্যন্ত পড়া যায়।
      - নির্দিষ্ট সূরা, আরবি নিয়ত বা মসজিদ, কোনোটিই শর্ত নয়।
      - বাদ গেলে গুনাহ নেই। অল্প হলেও নিয়মিত পড়ুন।
  en:
    answer: Duha is the voluntary prayer of the morning. Two rak'ahs are enough, at any time from about 15 minutes after sunrise until just before midday. Prayed early it is called Ishraq; prayed once the sun is hot it is called Chasht, and that is its best time.
    sections:
      - heading: Are Duha, Ishraq and Chasht one prayer?
        blocks:
          - paragraph: Duha is Arabic for the forenoon, and Chasht is the Persian word for the same hours. Ishraq means the spreading of the sun's light.
          - bullets:
              - Hanafi scholars in South Asia usually count Ishraq and Chasht as two prayers. Tahtawi's Hashiya also calls the two rak'ahs of Ishraq separate from Duha, and this was Ghazali's view.
              - Most classical jurists count one prayer, with Ishraq as Duha prayed early. The Hanafi Fatawa Hindiyya gives Duha the whole stretch from the risen sun to noon, and the Shafi'i Fath al-Mu'in counts Ishraq as part of Duha.
          - narration:
              text: Ali said that the Prophet (peace be upon him) prayed two rak'ahs when the sun stood as high in the east as it stands in the west at Asr, and four when it had climbed higher.
              sources:
                - { book: tirmidhi, number: 598, grades: [{ grade: hasan, by: albani }] }
                - { book: ibnmajah, number: 1161, grades: [{ grade: hasan, by: albani }] }
          - note: Pray at both times if you can. If you can pray only once, pray when it suits you. This is why the app shows one Duha window with two parts, first Ishraq and then Chasht.
      - heading: When to pray
        blocks:
          - table:
              columns: [Period, Starts]
              rows:
                - [No prayer, At sunrise]
                - [Ishraq, About 15 minutes after sunrise]
                - [Chasht (best), Halfway from sunrise to Dhuhr]
                - [Midday (no prayer), 5 minutes before Dhuhr begins]
          - narration:
              text: The Prophet (peace be upon him) said to hold back from prayer after Fajr until the sun has risen a spear's length or two, then to pray as much as one wishes, and to stop again at high noon.
              sources:
                - { book: abudawud, number: 1277, grades: [{ grade: sahih, by: albani }] }
          - paragraph: The hadith gives the sun's height, not a number of minutes, so local rulings say to wait 10, 15, 20 minutes or more. The app uses 15. In Settings you can choose from 10 to 30, to follow the scholars where you live.
          - paragraph: Al-Durr al-Mukhtar and Nawawi's al-Majmu' put the best time after a quarter of the day has passed. Ghazali explains this as halfway from sunrise to noon, and that is where the app starts Chasht.
          - note: Dahwa kubra is the moment halfway from true dawn to sunset, about 40 minutes before Dhuhr in Dhaka. Some Hanafi jurists start the forbidden period there; others limit it to when the sun is at its highest. Radd al-Muhtar records both views, and the app follows the second. Finishing before dahwa kubra satisfies both.
          - link: { screen: duha }
      - heading: How to pray, step by step
        blocks:
          - paragraph: Duha has no special form. Pray it on your own and recite quietly, like any two voluntary rak'ahs.
          - steps:
              - Make wudu and stand facing the qibla. Intend in your heart two rak'ahs of Duha, Ishraq or Chasht. Simply intending a voluntary prayer is also enough.
              - Raise your hands, say the takbir and fold your hands. Say the opening praise, seek refuge from Satan and say the basmala.
              - Recite al-Fatihah, then any surah you know.
              - Bow, stand up straight, then prostrate twice, sitting still between the two prostrations.
              - Stand for the second rak'ah. Recite the basmala, al-Fatihah and another surah, then bow and prostrate as before.
              - Sit for the tashahhud, the blessings on the Prophet and the closing dua. Give salam to the right, then to the left.
          - link: { article: two-rakahs }
          - paragraph: To pray more, add two rak'ahs at a time. You may also pray four with one salam, sitting after the second and adding a surah in all four. Hanafis prefer fours for daytime voluntary prayer and dislike more than four with one salam (al-Durr al-Mukhtar). Shafi'is prefer twos (al-Majmu').
          - paragraph: Afterwards, ask Allah for anything in your own words. A report in al-Adab al-Mufrad says that the Prophet (peace be upon him) prayed Duha and then said the following a hundred times. It is not a condition of the prayer.
          - dua: after-duha
      - heading: How many rak'ahs
        blocks:
          - paragraph: Two rak'ahs count as Duha in all four schools. They differ on the upper limit.
          - table:
              columns: [School, Least, Most]
              rows:
                - [Hanafi, '2', '12']
                - [Maliki, '2', '8']
                - ["Shafi'i", '2', '8 or 12']
                - [Hanbali, '2', '8']
          - bullets:
              - Hanafis recommend four or more, and al-Durr al-Mukhtar reports the view that eight is best.
              - Most Shafi'i jurists say eight (al-Majmu'); Minhaj al-Talibin says twelve.
              - The Maliki figures are from Mawahib al-Jalil, and the Hanbali from al-Rawd al-Murbi'.
          - narration:
              text: A'isha said that the Prophet (peace be upon him) prayed four rak'ahs of Duha, and added as many as Allah willed.
              sources:
                - { book: muslim, number: 719 }
          - narration:
              text: Umm Hani said that he prayed eight rak'ahs in her house on the day Makkah was conquered. The prayer was very brief, yet his bowing and prostration were complete.
              sources:
                - { book: bukhari, number: 1176 }
      - heading: Its virtues
        blocks:
          - narration:
              text: Every morning a charity is due for each joint of the body. Each word that glorifies Allah, praises Him, or declares His oneness or greatness is a charity, as is urging good and forbidding wrong. Two rak'ahs of Duha stand in for all of that.
              sources:
                - { book: muslim, number: 720 }
          - narration:
              text: A person has 360 joints and owes a charity for each. The Companions asked who could manage that. The Prophet (peace be upon him) named clearing spittle from the mosque and moving an obstacle off the road, then said that failing those, the two rak'ahs of Duha are enough.
              sources:
                - { book: abudawud, number: 5242, grades: [{ grade: sahih, by: albani }] }
          - narration:
              text: Allah tells the child of Adam to pray four rak'ahs for Him at the start of the day, and promises to suffice them to its end.
              sources:
                - { book: tirmidhi, number: 475, grades: [{ grade: sahih, by: albani }] }
                - { book: abudawud, number: 1289, grades: [{ grade: sahih, by: albani }] }
          - narration:
              text: Abu Hurayra said that his dearest friend, the Prophet (peace be upon him), advised him to fast three days each month, to pray the two rak'ahs of Duha, and to pray Witr before sleeping.
              sources:
                - { book: bukhari, number: 1981 }
                - { book: muslim, number: 721 }
          - paragraph: Two more virtues are often quoted, but both have weak chains. If you pass them on, say so.
          - narration:
              text: Whoever prays twelve rak'ahs of Duha will have a golden palace built by Allah in Paradise.
              sources:
                - { book: tirmidhi, number: 473, grades: [{ grade: weak, by: albani }] }
          - narration:
              text: Whoever keeps up the two rak'ahs of Duha is forgiven, even if their sins are like the foam of the sea.
              sources:
                - { book: tirmidhi, number: 476, grades: [{ grade: weak, by: albani }] }
      - heading: Sitting after Fajr
        blocks:
          - narration:
              text: After Fajr the Prophet (peace be upon him) stayed where he had prayed until the sun rose. The Companions would talk and laugh over the days before Islam, and he would smile.
              sources:
                - { book: muslim, number: 670 }
          - narration:
              text: Whoever prays Fajr in congregation, sits remembering Allah until sunrise, and then prays two rak'ahs has a reward like that of a complete Hajj and Umrah.
              sources:
                - book: tirmidhi
                  number: 586
                  grades:
                    - { grade: hasan-gharib, by: tirmidhi }
                    - { grade: hasan, by: albani }
                    - { grade: weak, by: zubair-ali-zai }
          - paragraph: The sitting itself is soundly reported. The hadith about Hajj and Umrah is graded fair by some scholars and weak by others. To act on it in hope of that reward, do the following.
          - steps:
              - Pray Fajr in congregation.
              - Stay there for the morning remembrance, Quran and dua.
              - Do not stand to pray as the sun comes up. Wait until Ishraq begins, then pray two rak'ahs.
          - note: Tahtawi reports from Mulla Ali al-Qari that staying seated is not a condition; what counts is spending the time in remembrance. Other scholars make staying at the place of prayer a condition of the special reward.
          - link: { article: morning-evening }
      - heading: Why Duha is also called Awwabin
        blocks:
          - narration:
              text: Zayd ibn Arqam saw people praying Duha and said that another hour was better, for the Prophet (peace be upon him) had said that the prayer of the awwabin is when the hot sand burns the feet of young camels.
              sources:
                - { book: muslim, number: 748 }
          - paragraph: The awwabin are those who keep turning back to Allah. This sound hadith gives their name to Duha prayed in the heat of the morning. It is also the evidence that Chasht is the best time.
          - paragraph: Jurists use the same name for voluntary prayer after Maghrib, when al-Durr al-Mukhtar recommends six rak'ahs. In the app's timetable, Awwabin means this evening prayer. The Companions are reported to have prayed at that hour, but the report of a twelve-year reward is very weak.
          - narration:
              text: Anas said that the Companions stayed awake praying between Maghrib and Isha.
              sources:
                - book: abudawud
                  number: 1321
                  grades: [{ grade: sahih, by: albani }, { grade: weak, by: zubair-ali-zai }]
          - narration:
              text: Six rak'ahs after Maghrib, with no bad word spoken between them, equal twelve years of worship.
              sources:
                - { book: tirmidhi, number: 435, grades: [{ grade: very-weak, by: albani }] }
      - heading: Women at home, people at work
        blocks:
          - paragraph: Duha is for women and men alike, with the same times and rak'ahs. It needs neither a mosque nor a congregation.
          - narration:
              text: Apart from the obligatory prayers, a person's best prayer is the one prayed at home.
              sources:
                - { book: bukhari, number: 731 }
          - paragraph: Scholars differ on whether a woman who prays Fajr at home and sits in remembrance earns the special reward of Hajj and Umrah. Tahtawi reads the hadith's congregation as including one held with the family. Ibn Baz held that she earns it by sitting where she prayed at home. Others limit it to the mosque's congregation. On every view she has the reward of the remembrance and of Duha itself.
          - bullets:
              - If you leave home in the morning, pray two rak'ahs at Ishraq before you go.
              - At an office, shop or school, pray during a break. With wudu it takes about five minutes. Ask first if it would use working time.
              - If housework or children fill the early hours, pray once the rush is over. You have until just before midday.
              - Set the Chasht alarm for your break, and build the habit with two rak'ahs.
          - narration:
              text: The deeds dearest to Allah are the most constant, even if they are small.
              sources:
                - { book: bukhari, number: 6464 }
          - link: { screen: alarms }
      - heading: Common mistaken claims
        blocks:
          - bullets:
              - “It must be at least four rak'ahs.” Two are enough (Muslim 720). Four are better.
              - “The intention must be said in Arabic.” The intention is the heart's resolve (al-Durr al-Mukhtar).
              - “Each rak'ah needs Ayat al-Kursi and al-Ikhlas three times.” Any surah serves. Radd al-Muhtar mentions reciting al-Shams and al-Duha, but that is not a condition either.
              - “If you start and then stop, you will go blind or come to harm.” Mawahib al-Jalil calls this baseless. Duha is voluntary, and missing it is no sin.
              - “Talking or getting up after Fajr cancels Ishraq.” The prayer stands. Only the special reward of Hajj and Umrah is debated.
              - “Ishraq replaces Hajj.” The hadith means the reward of a voluntary Hajj (Tahtawi). It does not discharge the obligatory one.
              - “Whoever keeps it up will never be poor.” The hadith says that Allah will suffice you for that day (Tirmidhi 475). It gives no guarantee of wealth.
              - “The Prophet never prayed Duha.” A'isha said that she had not seen him pray it, though she prayed it herself (Bukhari 1177). She also reported his four rak'ahs (Muslim 719). Nawawi explains that he prayed it at times, and left it at others for fear that it would be made obligatory.
    keyPoints:
      - Duha runs from about 15 minutes after sunrise until just before midday.
      - Its first part is Ishraq and its second is Chasht, the best time.
      - Two rak'ahs are enough. The Hanafi school allows up to twelve.
      - It needs no set surah, no Arabic intention and no mosque.
      - Missing it is no sin. Pray a little, regularly.
sources:
  - { book: bukhari, number: 731 }
  - { book: bukhari, number: 1176 }
  - { book: bukhari, number: 1177 }
  - { book: bukhari, number: 1981 }
  - { book: bukhari, number: 6464 }
  - { book: muslim, number: 670 }
  - { book: muslim, number: 719 }
  - { book: muslim, number: 720 }
  - { book: muslim, number: 721 }
  - { book: muslim, number: 748 }
  - { book: abudawud, number: 1277, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 5242, grades: [{ grade: sahih, by: albani }] }
  - { book: tirmidhi, number: 475, grades: [{ grade: sahih, by: albani }] }
  - book: tirmidhi
    number: 586
    grades: [{ grade: hasan-gharib, by: tirmidhi }, { grade: hasan, by: albani }, { grade: weak, by: zubair-ali-zai }]
  - { book: tirmidhi, number: 598, grades: [{ grade: hasan, by: albani }] }
  - { book: adab-mufrad, number: 619, grades: [{ grade: sahih, by: albani }] }
  - citation:
      bn: আদ-দুররুল মুখতার ও রদ্দুল মুহতার, নামাজের সময়, নামাজের শর্ত এবং বিতর ও নফল অধ্যায়
      en: al-Durr al-Mukhtar with Radd al-Muhtar, on prayer times, the conditions of prayer, and Witr and voluntary prayers
  - citation: { bn: 'ফাতাওয়া হিন্দিয়া, নফল নামাজ অধ্যায়', en: 'Fatawa Hindiyya, on voluntary prayers' }
  - citation:
      bn: হাশিয়াতুত তাহতাবি আলা মারাকিল ফালাহ, ফজরের মুস্তাহাব সময়ের আলোচনা
      en: Tahtawi, Hashiya on Maraqi al-Falah, on the preferred time of Fajr
  - citation: { bn: 'হাত্তাব, মাওয়াহিবুল জালিল, নফল নামাজ অধ্যায়', en: 'Hattab, Mawahib al-Jalil, on voluntary prayers' }
  - citation:
      bn: নববি, আল-মাজমু, মিনহাজুত তালিবিন ও শরহু সহিহ মুসলিম, দুহার আলোচনা
      en: Nawawi, al-Majmu', Minhaj al-Talibin and Sharh Sahih Muslim, on Duha
  - citation: { bn: 'মালিবারি, ফাতহুল মুঈন, নফল নামাজ অধ্যায়', en: "Malibari, Fath al-Mu'in, on voluntary prayers" }
  - citation:
      bn: গাজালি, ইহইয়াউ উলুমিদ্দিন, নফল নামাজ ও দিনের আমলের আলোচনা
      en: Ghazali, Ihya Ulum al-Din, on voluntary prayers and daytime devotions
  - citation: { bn: 'বুহুতি, আর-রাওদুল মুরবি, নফল নামাজ অধ্যায়', en: "Buhuti, al-Rawd al-Murbi', on voluntary prayers" }
  - citation:
      bn: ঘরে ফজরের পর বসা নিয়ে ইবনে বাযের ফতোয়া (আল-মাজাল্লাতুল আরাবিয়া) এবং ইসলাম কিউএ, উত্তর ১২৯০৮০
      en: On sitting at home after Fajr, Ibn Baz's fatwa in al-Majalla al-Arabiyya, and Islam Q&A, answer 129080
