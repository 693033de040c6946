- id: rabbana-2-127
  title: { bn: আমল কবুলের দোয়া, en: For deeds to be accepted }
  aliases: [রাব্বানা তাকাব্বাল মিন্না]
  usage:
    bn: কোনো নেক আমল শেষ করে, যতবার ইচ্ছা পড়ুন।
    en: After a good deed, as often as you wish.
  parts:
    - quran: '2:127:8-127:14'
      pronunciation: রাব্বানা তাক্বাব্বাল মিন্না, ইন্নাকা আনতাস সামী‘উল ‘আলীম।
      meaning: হে আমাদের রব, আমাদের আমল গ্রহণ করে নিন। আপনি তো সব শোনেন, সব জানেন।
  note:
    bn: কাবাঘরের ভিত তোলার সময় ইবরাহিম ও ইসমাইল (আ.) এই দোয়া করেন।
    en: Ibrahim and Ismail said this while raising the foundations of the Kaaba.
  sources:
    - { quran: '2:127' }

- id: rabbana-2-128
  title: { bn: নিজে ও বংশধরেরা অনুগত থাকার দোয়া, en: 'For devotion, ours and our descendants’' }
  aliases: [রাব্বানা ওয়াজআলনা মুসলিমাইনি]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '2:128:1-128:17'
      pronunciation: রাব্বানা ওয়াজ‘আলনা মুসলিমাইনি লাকা ওয়া মিন যুররিইয়াতিনা উম্মাতাম মুসলিমাতাল লাকা ওয়া আরিনা মানাসিকানা ওয়া তুব ‘আলাইনা, ইন্নাকা আনতাত তাওওয়াবুর রাহীম।
      meaning: হে আমাদের রব, আমাদের দুজনকে আপনার অনুগত বানান, আর আমাদের বংশ থেকেও আপনার অনুগত এক জাতি গড়ে দিন। আমাদের ইবাদতের নিয়মগুলো দেখিয়ে দিন এবং আমাদের তওবা কবুল করুন। আপনিই তো বারবার তওবা কবুল করেন, আপনি পরম দয়ালু।
  note:
    bn: ইবরাহিম ও ইসমাইল (আ.)-এর দোয়া।
    en: The prayer of Ibrahim and Ismail.
  sources:
    - { quran: '2:128' }

- id: rabbana-2-201
  title: { bn: দুনিয়া ও আখিরাতের কল্যাণের দোয়া, en: For good in both worlds }
  aliases: [রাব্বানা আতিনা ফিদ দুনিয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '2:201:4-201:14'
      pronunciation: রাব্বানা আতিনা ফিদ দুনইয়া হাসানাতাওঁ ওয়া ফিল আখিরাতি হাসানাতাওঁ ওয়া ক্বিনা ‘আযাবান নার।
      meaning: হে আমাদের রব, আমাদের দুনিয়ায় কল্যাণ দিন, আখিরাতেও কল্যাণ দিন, আর আগুনের শাস্তি থেকে আমাদের বাঁচান।
  note:
    bn: নবীজি (সা.) এই দোয়াই সবচেয়ে বেশি করতেন।
    en: This was the Prophet’s most frequent prayer.
  sources:
    - { quran: '2:201' }
    - { book: bukhari, number: 6389 }

- id: rabbana-2-250
  title: { bn: ধৈর্য ও দৃঢ়তার দোয়া, en: For patience and a firm footing }
  aliases: [রাব্বানা আফরিগ আলাইনা সাবরা]
  usage:
    bn: কঠিন পরিস্থিতির মুখে, যতবার ইচ্ছা পড়ুন।
    en: When facing a hard trial, as often as you wish.
  parts:
    - quran: '2:250:6-250:15'
      pronunciation: রাব্বানা আফরিগ ‘আলাইনা সাবরাওঁ ওয়া ছাব্বিত আক্বদামানা ওয়ানসুরনা ‘আলাল ক্বাওমিল কাফিরীন।
      meaning: হে আমাদের রব, আমাদের ওপর ধৈর্য ঢেলে দিন, আমাদের পা অটল রাখুন, আর কাফির দলের মোকাবিলায় আমাদের সাহায্য করুন।
  note:
    bn: জালুতের বাহিনীর মুখোমুখি হয়ে তালুতের সঙ্গীরা এই দোয়া করেন।
    en: Talut’s men said this as they faced Jalut’s army.
  sources:
    - { quran: '2:250' }

- id: rabbana-2-286
  title: { bn: ভুলত্রুটি মাফের দোয়া, en: For pardon when we forget or err }
  aliases: [রাব্বানা লা তুআখিযনা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '2:286:13-286:19'
      pronunciation: রাব্বানা লা তুআখিযনা ইন নাসীনা আও আখতা’না।
      meaning: হে আমাদের রব, আমরা ভুলে গেলে বা ভুল করে ফেললে আমাদের পাকড়াও করবেন না।
  note:
    bn: হাদিসে আছে, এই দোয়ার জবাবে আল্লাহ বলেছেন, “আমি তা করলাম।”
    en: 'A hadith reports that Allah answered this prayer: “I have done so.”'
  sources:
    - { quran: '2:286' }
    - { book: muslim, number: 126 }

- id: rabbana-2-286-b
  title: { bn: ভারী বোঝা থেকে রেহাইয়ের দোয়া, en: To be spared heavy burdens }
  aliases: [রাব্বানা ওয়ালা তাহমিল আলাইনা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '2:286:20-286:30'
      pronunciation: রাব্বানা ওয়া লা তাহমিল ‘আলাইনা ইসরান কামা হামালতাহূ ‘আলাল্লাযীনা মিন ক্বাবলিনা।
      meaning: হে আমাদের রব, আমাদের আগের লোকদের ওপর যেমন ভারী বোঝা চাপিয়েছিলেন, আমাদের ওপর তেমন বোঝা চাপাবেন না।
  sources:
    - { quran: '2:286' }

- id: rabbana-2-286-c
  title: { bn: সাধ্যের বাইরের ভার থেকে বাঁচার দোয়া, en: To be spared what we cannot bear }
  aliases: [রাব্বানা ওয়ালা তুহাম্মিলনা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '2:286:31-286:49'
      pronunciation: রাব্বানা ওয়া লা তুহাম্মিলনা মা লা তাক্বাতা লানা বিহ, ওয়া‘ফু ‘আন্না ওয়াগফির লানা ওয়ারহামনা, আনতা মাওলানা ফানসুরনা ‘আলাল ক্বাওমিল কাফিরীন।
      meaning: হে আমাদের রব, যে ভার বইবার শক্তি আমাদের নেই, তা আমাদের ওপর দেবেন না। আমাদের দোষ মুছে দিন, আমাদের ক্ষমা করুন, আমাদের ওপর রহম করুন। আপনিই আমাদের অভিভাবক, তাই কাফির দলের মোকাবিলায় আমাদের সাহায্য করুন।
  sources:
    - { quran: '2:286' }

- id: rabbana-3-8
  title: { bn: হেদায়েতের ওপর অটল থাকার দোয়া, en: For a heart that stays guided }
  aliases: [রাব্বানা লা তুযিগ কুলুবানা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:8:1-8:15'
      pronunciation: রাব্বানা লা তুযিগ ক্বুলূবানা বা‘দা ইয হাদাইতানা ওয়া হাব লানা মিল লাদুনকা রাহমাহ, ইন্নাকা আনতাল ওয়াহহাব।
      meaning: হে আমাদের রব, আমাদের পথ দেখানোর পর আমাদের অন্তর বাঁকা করে দেবেন না। আপনার কাছ থেকে আমাদের রহমত দিন। আপনিই তো মহাদাতা।
  note:
    bn: গভীর জ্ঞানের অধিকারীরা এই দোয়া করেন।
    en: The prayer of those firm in knowledge.
  sources:
    - { quran: '3:8' }

- id: rabbana-3-9
  title: { bn: হাশরের দিনে বিশ্বাসের ঘোষণা, en: Affirming the Day of Gathering }
  aliases: [রাব্বানা ইন্নাকা জামিউন নাস]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:9:1-9:13'
      pronunciation: রাব্বানা ইন্নাকা জামি‘উন নাসি লিইয়াওমিল লা রাইবা ফীহ, ইন্নাল্লাহা লা ইউখলিফুল মী‘আদ।
      meaning: হে আমাদের রব, আপনি সব মানুষকে এমন এক দিনে জড়ো করবেন, যে দিন নিয়ে কোনো সন্দেহ নেই। আল্লাহ কখনো প্রতিশ্রুতি ভাঙেন না।
  sources:
    - { quran: '3:9' }

- id: rabbana-3-16
  title: { bn: গুনাহ মাফ ও জাহান্নাম থেকে মুক্তির দোয়া, en: For forgiveness and safety from the Fire }
  aliases: [রাব্বানা ইন্নানা আমান্না]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:16:3-16:11'
      pronunciation: রাব্বানা ইন্নানা আমান্না ফাগফির লানা যুনূবানা ওয়া ক্বিনা ‘আযাবান নার।
      meaning: হে আমাদের রব, আমরা তো ঈমান এনেছি। তাই আমাদের গুনাহগুলো মাফ করুন, আর আগুনের শাস্তি থেকে আমাদের বাঁচান।
  sources:
    - { quran: '3:16' }

- id: rabbana-3-53
  title: { bn: রাসুলের অনুসারীদের দোয়া, en: The prayer of the messenger’s followers }
  aliases: [রাব্বানা আমান্না বিমা আনযালতা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:53:1-53:9'
      pronunciation: রাব্বানা আমান্না বিমা আনযালতা ওয়াত্তাবা‘নার রাসূলা ফাকতুবনা মা‘আশ শাহিদীন।
      meaning: হে আমাদের রব, আপনি যা নাজিল করেছেন তাতে আমরা ঈমান এনেছি এবং রাসুলকে অনুসরণ করেছি। তাই সত্যের সাক্ষীদের সঙ্গে আমাদের নাম লিখে নিন।
  note:
    bn: ঈসা (আ.)-এর সঙ্গী হাওয়ারিদের দোয়া।
    en: The prayer of Isa’s disciples.
  sources:
    - { quran: '3:53' }

- id: rabbana-3-147
  title: { bn: গুনাহ ও বাড়াবাড়ি মাফের দোয়া, en: For pardon of sins and excesses }
  aliases: [রাব্বানাগফির লানা যুনুবানা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:147:7-147:19'
      pronunciation: রাব্বানাগফির লানা যুনূবানা ওয়া ইসরাফানা ফী আমরিনা ওয়া ছাব্বিত আক্বদামানা ওয়ানসুরনা ‘আলাল ক্বাওমিল কাফিরীন।
      meaning: হে আমাদের রব, আমাদের গুনাহ আর কাজেকর্মে আমাদের বাড়াবাড়ি মাফ করুন। আমাদের পা অটল রাখুন, আর কাফির দলের মোকাবিলায় আমাদের সাহায্য করুন।
  note:
    bn: আগের নবীদের সঙ্গীরা বিপদের সময় এই দোয়া করতেন।
    en: The companions of earlier prophets said this in hardship.
  sources:
    - { quran: '3:147' }

- id: rabbana-3-191
  title: { bn: সৃষ্টি নিয়ে ভাবার দোয়া, en: On reflecting upon creation }
  aliases: [রাব্বানা মা খালাকতা হাযা বাতিলা]
  usage:
    bn: আকাশ ও পৃথিবীর সৃষ্টি নিয়ে ভাবার সময়, যতবার ইচ্ছা পড়ুন।
    en: When reflecting on the heavens and the earth, as often as you wish.
  parts:
    - quran: '3:191:13-191:21'
      pronunciation: রাব্বানা মা খালাক্বতা হাযা বাতিলান সুবহানাকা ফাক্বিনা ‘আযাবান নার।
      meaning: হে আমাদের রব, আপনি এসব উদ্দেশ্য ছাড়া সৃষ্টি করেননি। আপনি পবিত্র। তাই আগুনের শাস্তি থেকে আমাদের বাঁচান।
  sources:
    - { quran: '3:191' }

- id: rabbana-3-192
  title: { bn: জাহান্নামের লাঞ্ছনার ভয়ে দোয়া, en: Fearing the disgrace of the Fire }
  aliases: [রাব্বানা ইন্নাকা মান তুদখিলিন নার]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:192:1-192:11'
      pronunciation: রাব্বানা ইন্নাকা মান তুদখিলিন নারা ফাক্বাদ আখযাইতাহ, ওয়া মা লিয যালিমীনা মিন আনসার।
      meaning: হে আমাদের রব, আপনি যাকে আগুনে প্রবেশ করাবেন, তাকে তো লাঞ্ছিতই করলেন। আর জালিমদের সাহায্য করার কেউ নেই।
  sources:
    - { quran: '3:192' }

- id: rabbana-3-193
  title: { bn: ঈমানের ডাকে সাড়া দেওয়ার ঘোষণা, en: Answering the call to faith }
  aliases: [রাব্বানা ইন্নানা সামিনা মুনাদিয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:193:1-193:10'
      pronunciation: রাব্বানা ইন্নানা সামি‘না মুনাদিয়াইঁ ইউনাদী লিল ঈমানি আন আমিনূ বিরাব্বিকুম ফাআমান্না।
      meaning: হে আমাদের রব, আমরা এক আহ্বানকারীকে ঈমানের দিকে ডাকতে শুনেছি, “তোমাদের রবের ওপর ঈমান আনো।” তাই আমরা ঈমান এনেছি।
  sources:
    - { quran: '3:193' }

- id: rabbana-3-193-b
  title: { bn: নেককারদের সঙ্গে মৃত্যুর দোয়া, en: To die among the righteous }
  aliases: [রাব্বানা ফাগফির লানা যুনুবানা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:193:11-193:20'
      pronunciation: রাব্বানা ফাগফির লানা যুনূবানা ওয়া কাফফির ‘আন্না সাইয়িআতিনা ওয়া তাওয়াফফানা মা‘আল আবরার।
      meaning: হে আমাদের রব, তাই আমাদের গুনাহগুলো মাফ করুন, আমাদের মন্দ কাজগুলো মুছে দিন, আর নেককারদের দলে রেখে আমাদের মৃত্যু দিন।
  sources:
    - { quran: '3:193' }

- id: rabbana-3-194
  title: { bn: কিয়ামতে লাঞ্ছিত না হওয়ার দোয়া, en: Against disgrace on the Day of Resurrection }
  aliases: [রাব্বানা ওয়া আতিনা মা ওয়াআত্তানা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '3:194:1-194:14'
      pronunciation: রাব্বানা ওয়া আতিনা মা ওয়া‘আত্তানা ‘আলা রুসুলিকা ওয়া লা তুখযিনা ইয়াওমাল ক্বিয়ামাহ, ইন্নাকা লা তুখলিফুল মী‘আদ।
      meaning: হে আমাদের রব, আপনার রাসুলদের মাধ্যমে আমাদের যে প্রতিশ্রুতি দিয়েছেন, তা আমাদের দিন। কিয়ামতের দিন আমাদের লাঞ্ছিত করবেন না। আপনি কখনো প্রতিশ্রুতি ভাঙেন না।
  sources:
    - { quran: '3:194' }

- id: rabbana-5-83
  title: { bn: সত্যের সাক্ষীদের দলে থাকার দোয়া, en: To be counted among the witnesses }
  aliases: [রাব্বানা আমান্না ফাকতুবনা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '5:83:17-83:21'
      pronunciation: রাব্বানা আমান্না ফাকতুবনা মা‘আশ শাহিদীন।
      meaning: হে আমাদের রব, আমরা ঈমান এনেছি। তাই সত্যের সাক্ষীদের সঙ্গে আমাদের নাম লিখে নিন।
  note:
    bn: কুরআন শুনে সত্য চিনতে পেরে যাঁদের চোখে পানি এসেছিল, এটি তাঁদের দোয়া।
    en: The prayer of those who wept on recognising the truth in the Quran.
  sources:
    - { quran: '5:83' }

- id: rabbana-5-114
  title: { bn: রিজিকের দোয়া, en: For provision }
  aliases: [রাব্বানা আনযিল আলাইনা মায়িদাতাম]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '5:114:6-114:22'
      pronunciation: রাব্বানা আনযিল ‘আলাইনা মাইদাতাম মিনাস সামাই তাকূনু লানা ‘ঈদাল লিআওওয়ালিনা ওয়া আখিরিনা ওয়া আয়াতাম মিনক, ওয়ারযুক্বনা ওয়া আনতা খাইরুর রাযিক্বীন।
      meaning: হে আমাদের রব, আকাশ থেকে আমাদের জন্য খাবারে ভরা দস্তরখান নামিয়ে দিন, যা আমাদের আগের ও পরের সবার জন্য হবে উৎসব, আর হবে আপনার এক নিদর্শন। আমাদের রিজিক দিন, আপনিই সেরা রিজিকদাতা।
  note:
    bn: সঙ্গীদের অনুরোধে ঈসা (আ.) এই দোয়া করেন। আয়াতে তাঁর কথা শুরু হয়েছে “আল্লাহুম্মা রাব্বানা” দিয়ে।
    en: Isa said this at his disciples’ request. In the verse his words begin “Allahumma Rabbana”.
  sources:
    - { quran: '5:114' }

- id: rabbana-7-23
  title: { bn: আদম (আ.)-এর তওবার দোয়া, en: Adam’s prayer of repentance }
  aliases: [রাব্বানা জালামনা আনফুসানা]
  usage:
    bn: গুনাহের জন্য ক্ষমা চাইতে, যতবার ইচ্ছা পড়ুন।
    en: When asking forgiveness, as often as you wish.
  parts:
    - quran: '7:23:2-23:12'
      pronunciation: রাব্বানা যালামনা আনফুসানা ওয়া ইল লাম তাগফির লানা ওয়া তারহামনা লানাকূনান্না মিনাল খাসিরীন।
      meaning: হে আমাদের রব, আমরা নিজেদের ওপর অন্যায় করেছি। আপনি আমাদের মাফ না করলে আর রহম না করলে আমরা নিশ্চিত ক্ষতিগ্রস্তদের দলে পড়ে যাব।
  note:
    bn: আদম ও হাওয়া (আ.)-এর দোয়া।
    en: The prayer of Adam and Hawwa.
  sources:
    - { quran: '7:23' }

- id: rabbana-7-47
  title: { bn: জালিমদের সঙ্গী না হওয়ার দোয়া, en: To be kept apart from wrongdoers }
  aliases: [রাব্বানা লা তাজআলনা মাআল কাওমিয যালিমিন]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '7:47:8-47:13'
      pronunciation: রাব্বানা লা তাজ‘আলনা মা‘আল ক্বাওমিয যালিমীন।
      meaning: হে আমাদের রব, জালিম লোকদের সঙ্গে আমাদের রাখবেন না।
  note:
    bn: জাহান্নামিদের দিকে চোখ পড়লে আরাফের লোকেরা এই দোয়া করবে।
    en: The people of the Heights will say this on seeing the people of the Fire.
  sources:
    - { quran: '7:47' }

- id: rabbana-7-89
  title: { bn: ন্যায্য ফয়সালার দোয়া, en: For a just decision }
  aliases: [রাব্বানাফতাহ বাইনানা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '7:89:34-89:42'
      pronunciation: রাব্বানাফতাহ বাইনানা ওয়া বাইনা ক্বাওমিনা বিল হাক্বক্বি ওয়া আনতা খাইরুল ফাতিহীন।
      meaning: হে আমাদের রব, আমাদের আর আমাদের জাতির মধ্যে ন্যায়ের সঙ্গে মীমাংসা করে দিন। আপনিই সেরা মীমাংসাকারী।
  note:
    bn: শুআইব (আ.)-এর দোয়া।
    en: The prayer of Shu’ayb.
  sources:
    - { quran: '7:89' }

- id: rabbana-7-126
  title: { bn: মুসলিম অবস্থায় মৃত্যুর দোয়া, en: 'For patience, and to die as Muslims' }
  aliases: [ঈমানের সঙ্গে মৃত্যুর দোয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '7:126:11-126:16'
      pronunciation: রাব্বানা আফরিগ ‘আলাইনা সাবরাওঁ ওয়া তাওয়াফফানা মুসলিমীন।
      meaning: হে আমাদের রব, আমাদের ওপর ধৈর্য ঢেলে দিন, আর মুসলিম অবস্থায় আমাদের মৃত্যু দিন।
  note:
    bn: ফিরাউনের হুমকির মুখে সদ্য ঈমান আনা জাদুকরেরা এই দোয়া করেন।
    en: The magicians who had just believed said this under Pharaoh’s threats.
  sources:
    - { quran: '7:126' }

- id: rabbana-10-85
  title: { bn: জুলুম থেকে মুক্তির দোয়া, en: For rescue from oppression }
  aliases: [রাব্বানা লা তাজআলনা ফিতনাতাল লিল কাওমিয যালিমিন]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '10:85:5-86:5'
      pronunciation: রাব্বানা লা তাজ‘আলনা ফিতনাতাল লিল ক্বাওমিয যালিমীন। ওয়া নাজ্জিনা বিরাহমাতিকা মিনাল ক্বাওমিল কাফিরীন।
      meaning: হে আমাদের রব, আমাদের জালিম লোকদের পরীক্ষার পাত্র বানাবেন না। আর আপনার রহমতে কাফির দলের হাত থেকে আমাদের উদ্ধার করুন।
  note:
    bn: মুসা (আ.)-এর অনুসারীদের দোয়া।
    en: The prayer of Musa’s followers.
  sources:
    - { quran: '10:85-86' }

- id: rabbana-14-38
  title: { bn: আল্লাহ গোপন ও প্রকাশ্য সব জানেন, en: Allah knows the hidden and the open }
  aliases: [রাব্বানা ইন্নাকা তালামু মা নুখফি]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '14:38:1-38:18'
      pronunciation: রাব্বানা ইন্নাকা তা‘লামু মা নুখফী ওয়া মা নু‘লিন, ওয়া মা ইয়াখফা ‘আলাল্লাহি মিন শাইইন ফিল আরদি ওয়া লা ফিস সামা’।
      meaning: হে আমাদের রব, আমরা যা লুকিয়ে রাখি আর যা প্রকাশ করি, সবই আপনি জানেন। জমিনে বা আসমানে কোনো কিছুই আল্লাহর কাছে লুকানো থাকে না।
  note:
    bn: ইবরাহিম (আ.)-এর দোয়া।
    en: The prayer of Ibrahim.
  sources:
    - { quran: '14:38' }

- id: rabbana-14-40
  title: { bn: দোয়া কবুলের দোয়া, en: For a prayer to be accepted }
  aliases: [রাব্বানা ওয়া তাকাব্বাল দুআ]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '14:40:7-40:9'
      pronunciation: রাব্বানা ওয়া তাক্বাব্বাল দু‘আ’।
      meaning: হে আমাদের রব, আর আমার দোয়া গ্রহণ করে নিন।
  note:
    bn: ইবরাহিম (আ.)-এর দোয়ার শেষ অংশ। আয়াতের শুরুতে তিনি চেয়েছেন, তিনি ও তাঁর বংশধরেরা যেন নামাজ কায়েম করেন।
    en: The end of a prayer of Ibrahim’s. Earlier in the verse he asks that he and his descendants keep up the prayer.
  sources:
    - { quran: '14:40' }

- id: rabbana-14-41
  title: { bn: 'নিজের, পিতামাতার ও মুমিনদের মাগফিরাতের দোয়া', en: For forgiveness on the Day of Reckoning }
  aliases: [রাব্বানাগফিরলি ওয়ালি ওয়ালিদাইয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '14:41:1-41:8'
      pronunciation: রাব্বানাগফির লী ওয়া লিওয়ালিদাইয়া ওয়া লিল মু’মিনীনা ইয়াওমা ইয়াক্বূমুল হিসাব।
      meaning: হে আমাদের রব, যেদিন হিসাব নেওয়া হবে, সেদিন আমাকে, আমার মা-বাবাকে আর মুমিনদের মাফ করে দিন।
  note:
    bn: ইবরাহিম (আ.)-এর দোয়া।
    en: The prayer of Ibrahim.
  sources:
    - { quran: '14:41' }

- id: rabbana-18-10
  title: { bn: রহমত ও সঠিক পথের দোয়া, en: For mercy and right guidance }
  aliases: [রাব্বানা আতিনা মিল্লাদুনকা রাহমাহ, আসহাবে কাহাফের দোয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '18:10:7-10:16'
      pronunciation: রাব্বানা আতিনা মিল লাদুনকা রাহমাতাওঁ ওয়া হাইয়ি’ লানা মিন আমরিনা রাশাদা।
      meaning: হে আমাদের রব, আপনার কাছ থেকে আমাদের রহমত দিন, আর আমাদের কাজে সঠিক পথের ব্যবস্থা করে দিন।
  note:
    bn: গুহায় আশ্রয় নেওয়া যুবকদের দোয়া।
    en: The prayer of the young men who took refuge in the cave.
  sources:
    - { quran: '18:10' }

- id: rabbana-20-45
  title: { bn: অত্যাচারের আশঙ্কায় দোয়া, en: When fearing a tyrant }
  aliases: [রাব্বানা ইন্নানা নাখাফু]
  usage:
    bn: কারও অত্যাচারের আশঙ্কা হলে, যতবার ইচ্ছা পড়ুন।
    en: When you fear someone’s oppression, as often as you wish.
  parts:
    - quran: '20:45:2-45:10'
      pronunciation: রাব্বানা ইন্নানা নাখাফু আইঁ ইয়াফরুতা ‘আলাইনা আও আইঁ ইয়াতগা।
      meaning: হে আমাদের রব, আমাদের ভয় হচ্ছে, সে আমাদের ওপর চড়াও হবে কিংবা সীমা ছাড়িয়ে যাবে।
  note:
    bn: ফিরাউনের কাছে যাওয়ার আদেশ পেয়ে মুসা ও হারুন (আ.) এ কথা বলেন।
    en: Musa and Harun said this on being sent to Pharaoh.
  sources:
    - { quran: '20:45' }

- id: rabbana-23-109
  title: { bn: ক্ষমা ও রহমতের দোয়া, en: For forgiveness and mercy }
  aliases: [রাব্বানা আমান্না ফাগফির লানা ওয়ারহামনা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '23:109:7-109:14'
      pronunciation: রাব্বানা আমান্না ফাগফির লানা ওয়ারহামনা ওয়া আনতা খাইরুর রাহিমীন।
      meaning: হে আমাদের রব, আমরা ঈমান এনেছি। তাই আমাদের মাফ করুন, আমাদের ওপর রহম করুন। আপনিই সবার সেরা দয়ালু।
  sources:
    - { quran: '23:109' }

- id: rabbana-25-65
  title: { bn: জাহান্নামের শাস্তি দূরে রাখার দোয়া, en: To turn away the punishment of Hell }
  aliases: [রাব্বানাসরিফ আন্না আযাবা জাহান্নাম]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '25:65:3-66:4'
      pronunciation: রাব্বানাসরিফ ‘আন্না ‘আযাবা জাহান্নাম, ইন্না ‘আযাবাহা কানা গারামা। ইন্নাহা সাআত মুসতাক্বাররাওঁ ওয়া মুক্বামা।
      meaning: হে আমাদের রব, জাহান্নামের শাস্তি আমাদের থেকে সরিয়ে রাখুন। তার শাস্তি তো কখনো পিছু ছাড়ে না। থামার জায়গা আর থাকার জায়গা হিসেবে তা বড়ই মন্দ।
  note:
    bn: কুরআন যাঁদের “রহমানের বান্দা” বলেছে, এটি তাঁদের দোয়া।
    en: A prayer of those whom the Quran calls the servants of the Most Merciful.
  sources:
    - { quran: '25:65-66' }

- id: rabbana-25-74
  title: { bn: নেক জীবনসঙ্গী ও সন্তানের দোয়া, en: For joy in spouse and children }
  aliases: [রাব্বানা হাবলানা মিন আযওয়াজিনা, পরিবারের জন্য দোয়া, নেক সন্তান লাভের দোয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '25:74:3-74:13'
      pronunciation: রাব্বানা হাব লানা মিন আযওয়াজিনা ওয়া যুররিইয়াতিনা ক্বুররাতা আ‘ইউনিওঁ ওয়াজ‘আলনা লিল মুত্তাক্বীনা ইমামা।
      meaning: হে আমাদের রব, আমাদের জীবনসঙ্গী ও সন্তানদের দিয়ে আমাদের চোখ জুড়িয়ে দিন, আর আমাদের মুত্তাকিদের পথপ্রদর্শক বানান।
  note:
    bn: কুরআন যাঁদের “রহমানের বান্দা” বলেছে, এটি তাঁদের দোয়া।
    en: A prayer of those whom the Quran calls the servants of the Most Merciful.
  sources:
    - { quran: '25:74' }

- id: rabbana-35-34
  title: { bn: জান্নাতবাসীদের মুখে রবের প্রশংসা, en: Praise from the people of Paradise }
  aliases: [ইন্না রাব্বানা লাগাফুরুন শাকুর]
  usage:
    bn: আল্লাহর প্রশংসায়, যতবার ইচ্ছা পড়ুন।
    en: In praise of Allah, as often as you wish.
  parts:
    - quran: '35:34:9-34:11'
      pronunciation: রাব্বানা লাগাফূরুন শাকূর।
      meaning: আমাদের রব সত্যিই বড় ক্ষমাশীল, আমলের বড় কদর করেন।
  note:
    bn: 'এটি প্রার্থনা নয়, প্রশংসা। আয়াতে বাক্যটি “ইন্না” (নিশ্চয়ই) দিয়ে শুরু: ইন্না রাব্বানা লাগাফূরুন শাকূর।'
    en: 'This is praise, not a plea. In the verse the sentence begins with “inna” (truly): inna Rabbana la-ghafurun shakur.'
  sources:
    - { quran: '35:34' }

- id: rabbana-40-7
  title: { bn: তওবাকারীদের জন্য দোয়া, en: For those who repent }
  aliases: [রাব্বানা ওয়াসিতা কুল্লা শাইয়িন]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '40:7:14-7:27'
      pronunciation: রাব্বানা ওয়াসি‘তা কুল্লা শাইইর রাহমাতাওঁ ওয়া ‘ইলমান ফাগফির লিল্লাযীনা তাবূ ওয়াত্তাবা‘ঊ সাবীলাকা ওয়া ক্বিহিম ‘আযাবাল জাহীম।
      meaning: হে আমাদের রব, আপনার রহমত ও জ্ঞান সবকিছু ঘিরে আছে। তাই যারা তওবা করেছে আর আপনার পথ ধরেছে, তাদের মাফ করুন এবং জাহান্নামের শাস্তি থেকে তাদের বাঁচান।
  note:
    bn: আরশ বহনকারী ফেরেশতারা মুমিনদের জন্য এই দোয়া করেন।
    en: The angels who carry the Throne say this for the believers.
  sources:
    - { quran: '40:7' }

- id: rabbana-40-8
  title: { bn: সপরিবারে জান্নাত লাভের দোয়া, en: For families to enter Paradise together }
  aliases: [রাব্বানা ওয়া আদখিলহুম জান্নাতি আদন]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '40:8:1-9:12'
      pronunciation: রাব্বানা ওয়া আদখিলহুম জান্নাতি ‘আদনিনিল্লাতী ওয়া‘আত্তাহুম ওয়া মান সালাহা মিন আবাইহিম ওয়া আযওয়াজিহিম ওয়া যুররিইয়াতিহিম, ইন্নাকা আনতাল ‘আযীযুল হাকীম। ওয়া ক্বিহিমুস সাইয়িআত, ওয়া মান তাক্বিস সাইয়িআতি ইয়াওমাইযিন ফাক্বাদ রাহিমতাহ, ওয়া যালিকা হুওয়াল ফাওযুল ‘আযীম।
      meaning: হে আমাদের রব, আপনি তাদের যে চিরস্থায়ী জান্নাতের প্রতিশ্রুতি দিয়েছেন, তাতে তাদের প্রবেশ করান; তাদের মা-বাবা, জীবনসঙ্গী ও সন্তানদের মধ্যে যারা নেককার, তাদেরও। আপনিই তো মহাশক্তিধর, প্রজ্ঞাময়। আর সব মন্দ থেকে তাদের বাঁচান। সেদিন আপনি যাকে মন্দ থেকে বাঁচাবেন, তার ওপর তো রহমই করলেন। সেটিই বিরাট সফলতা।
  note:
    bn: আরশ বহনকারী ফেরেশতারা মুমিনদের জন্য এই দোয়া করেন।
    en: The angels who carry the Throne say this for the believers.
  sources:
    - { quran: '40:8-9' }

- id: rabbana-59-10
  title: { bn: অন্তর বিদ্বেষমুক্ত রাখার দোয়া, en: For a heart free of rancour }
  aliases: [রাব্বানাগফির লানা ওয়ালি ইখওয়ানিনা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '59:10:6-10:19'
      pronunciation: রাব্বানাগফির লানা ওয়া লিইখওয়ানিনাল্লাযীনা সাবাক্বূনা বিল ঈমানি ওয়া লা তাজ‘আল ফী ক্বুলূবিনা গিল্লাল লিল্লাযীনা আমানূ।
      meaning: হে আমাদের রব, আমাদের মাফ করুন, আর আমাদের যে ভাইয়েরা আমাদের আগে ঈমান এনেছেন, তাঁদেরও। মুমিনদের প্রতি আমাদের মনে কোনো বিদ্বেষ রাখবেন না।
  note:
    bn: মুহাজির ও আনসারদের পরে আসা মুমিনদের দোয়া।
    en: The prayer of the believers who came after the Emigrants and the Helpers.
  sources:
    - { quran: '59:10' }

- id: rabbana-59-10-b
  title: { bn: আল্লাহর মমতা ও দয়ার স্বীকৃতি, en: Affirming Allah’s kindness and mercy }
  aliases: [রাব্বানা ইন্নাকা রাউফুর রাহিম]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '59:10:20-10:23'
      pronunciation: রাব্বানা ইন্নাকা রাঊফুর রাহীম।
      meaning: হে আমাদের রব, আপনি তো বড় মমতাময়, পরম দয়ালু।
  note:
    bn: অন্তর বিদ্বেষমুক্ত রাখার দোয়াটি এই কথায় শেষ হয়েছে।
    en: These words end the prayer for a heart free of rancour.
  sources:
    - { quran: '59:10' }

- id: rabbana-60-4
  title: { bn: আল্লাহর ওপর ভরসার দোয়া, en: Placing our trust in Allah }
  aliases: [রাব্বানা আলাইকা তাওয়াক্কালনা, তাওয়াক্কুলের দোয়া]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '60:4:46-4:52'
      pronunciation: রাব্বানা ‘আলাইকা তাওয়াক্কালনা ওয়া ইলাইকা আনাবনা ওয়া ইলাইকাল মাসীর।
      meaning: হে আমাদের রব, আপনার ওপরই আমাদের ভরসা, আপনার দিকেই আমরা ফিরেছি, আর শেষ গন্তব্য আপনার কাছেই।
  note:
    bn: ইবরাহিম (আ.) ও তাঁর সঙ্গীদের দোয়া।
    en: The prayer of Ibrahim and those with him.
  sources:
    - { quran: '60:4' }

- id: rabbana-60-5
  title: { bn: অবিশ্বাসীদের পীড়ন থেকে বাঁচার দোয়া, en: To be spared persecution }
  aliases: [রাব্বানা লা তাজআলনা ফিতনাতাল লিল্লাযিনা কাফারু]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '60:5:1-5:13'
      pronunciation: রাব্বানা লা তাজ‘আলনা ফিতনাতাল লিল্লাযীনা কাফারূ ওয়াগফির লানা রাব্বানা, ইন্নাকা আনতাল ‘আযীযুল হাকীম।
      meaning: হে আমাদের রব, আমাদের অবিশ্বাসীদের পরীক্ষার পাত্র বানাবেন না। হে আমাদের রব, আমাদের মাফ করুন। আপনিই তো মহাশক্তিধর, প্রজ্ঞাময়।
  note:
    bn: ইবরাহিম (আ.) ও তাঁর সঙ্গীদের দোয়া।
    en: The prayer of Ibrahim and those with him.
  sources:
    - { quran: '60:5' }

- id: rabbana-66-8
  title: { bn: নূর পূর্ণ করার দোয়া, en: For our light to be perfected }
  aliases: [রাব্বানা আতমিম লানা নুরানা]
  usage:
    bn: যেকোনো সময়, যতবার ইচ্ছা পড়ুন।
    en: At any time, as often as you wish.
  parts:
    - quran: '66:8:35-8:45'
      pronunciation: রাব্বানা আতমিম লানা নূরানা ওয়াগফির লানা, ইন্নাকা ‘আলা কুল্লি শাইইন ক্বাদীর।
      meaning: হে আমাদের রব, আমাদের জন্য আমাদের আলো পরিপূর্ণ করুন, আর আমাদের মাফ করুন। আপনি তো সবকিছুই করতে পারেন।
  note:
    bn: কিয়ামতের দিন মুমিনরা এই দোয়া করবেন।
    en: The believers will say this on the Day of Resurrection.
  sources:
    - { quran: '66:8' }
