icon: megaphone-outline
title:
  bn: আজান, ইকামত ও আজানের দোয়া
  en: Adhan, iqama and the dua after
summary:
  bn: আজানের বাক্য, তার জবাব, পরের দোয়া ও ইকামতের নিয়ম
  en: The words of the adhan, its reply, the dua after it, and the iqama
aliases: [আযান, একামত, আজানের জবাব, azan, ikamot]
body:
  bn:
    answer: পাঁচ ওয়াক্ত ফরজ নামাজ ও জুমার জন্য আজান ও ইকামত দেওয়া পুরুষদের জন্য সুন্নতে মুয়াক্কাদা, অর্থাৎ জোর দেওয়া সুন্নত। আজান শুনলে মুয়াজ্জিনের বাক্যগুলোর জবাব দিন, শেষে দরুদ ও আজানের দোয়া পড়ুন।
    sections:
      - heading: আজানের বাক্য
        blocks:
          - dua: adhan-words
          - narration:
              text: আবদুল্লাহ ইবনে যায়েদ (রা.) স্বপ্নে আজানের বাক্যগুলো শেখেন। শুনে নবী (সা.) বলেন, ইনশাআল্লাহ এ স্বপ্ন সত্য। তিনি বাক্যগুলো বিলাল (রা.)-কে শিখিয়ে দিতে বলেন, কারণ তাঁর কণ্ঠ ছিল বেশি জোরালো।
              sources:
                - { book: abudawud, number: 499, grades: [{ grade: hasan-sahih, by: albani }] }
      - heading: আজান দেওয়ার নিয়ম
        blocks:
          - paragraph: 'নূরুল ইযাহ ও আল-হিদায়া অনুযায়ী:'
          - steps:
              - ওয়াক্ত হওয়ার পর অজু অবস্থায় কিবলামুখী হয়ে দাঁড়ান। ওয়াক্তের আগে আজান দিলে আবার দিতে হয়।
              - দুই কানে আঙুল রেখে উঁচু স্বরে, থেমে থেমে আরবি বাক্যগুলো বলুন। মাঝখানে কথা বলবেন না।
              - ‘হাইয়া আলাস সালাহ’ বলার সময় ডানে এবং ‘হাইয়া আলাল ফালাহ’ বলার সময় বাঁয়ে মুখ ফেরান।
              - ফজরের আজানে এর পরে ওপরে দেখানো বাড়তি বাক্যটি দুবার বলুন।
          - paragraph: ঈদ, জানাজা ও বিতরের জন্য আজান নেই। হানাফি মতে নারীরা আজান-ইকামত ছাড়াই নামাজ পড়বেন (মারাকিল ফালাহ)।
      - heading: আজান শুনলে কী করবেন
        blocks:
          - paragraph: কথা থামিয়ে শুনুন এবং মুয়াজ্জিন যা বলেন তা-ই বলুন। শুধু ‘হাইয়া’ দিয়ে শুরু হওয়া দুই বাক্যের জবাব আলাদা।
          - dua: adhan-reply
          - narration:
              text: 'নবী (সা.) বলেছেন: মুয়াজ্জিনকে শুনলে তার মতো বলো, এরপর আমার ওপর দরুদ পড়ো, তারপর আল্লাহর কাছে আমার জন্য ওয়াসিলা চাও। এটি জান্নাতের এক বিশেষ মর্যাদা। যে আমার জন্য তা চাইবে, সে সুপারিশ পাবে।'
              sources:
                - { book: muslim, number: 384 }
          - link: { dua: durud-ibrahim }
          - dua: after-adhan
          - narration:
              text: আজান ও ইকামতের মাঝের দোয়া ফিরিয়ে দেওয়া হয় না।
              sources:
                - { book: abudawud, number: 521, grades: [{ grade: sahih, by: albani }] }
      - heading: ইকামত
        blocks:
          - paragraph: ইকামত দেওয়া হয় ফরজ শুরুর ঠিক আগে। হানাফি মতে এর বাক্য ও সংখ্যা আজানের মতোই, তবে বলতে হয় একটু দ্রুত। ‘হাইয়া আলাল ফালাহ’ বলার পর দুবার যোগ হয় ‘ক্বাদ ক্বামাতিস সালাহ’, অর্থাৎ নামাজ শুরু হচ্ছে। একা পড়লে বা কাজা পড়লেও পুরুষের জন্য আজান-ইকামত সুন্নত (নূরুল ইযাহ)।
          - note: 'শাফেয়ি মতে ইকামতের বেশির ভাগ বাক্য একবার করে বলা হয়, আর আজানে সাক্ষ্যের বাক্যগুলো আগে নিচু স্বরে বলে আবার উঁচু স্বরে বলা হয় (আল-হিদায়া)। ইকামতের দুই রূপই হাদিসে আছে: দুবার করে আবু দাউদ ৫০২-এ, একবার করে বুখারি ৬০৫-এ।'
          - link: { screen: alarms }
    keyPoints:
      - আজান হয় ওয়াক্ত আসার পরে, ইকামত ফরজের ঠিক আগে।
      - আগে জবাব, তারপর দরুদ, তারপর আজানের দোয়া।
      - আজান ও ইকামতের মাঝে নিজের জন্য দোয়া করুন।
sources:
  - { book: abudawud, number: 499, grades: [{ grade: hasan-sahih, by: albani }] }
  - { book: abudawud, number: 500, grades: [{ grade: sahih, by: albani }] }
  - { book: abudawud, number: 502, grades: [{ grade: hasan-sahih, by: albani }] }
  - { book: abudawud, number: 521, grades: [{ grade: sahih, by: albani }] }
  - { book: bukhari, number: 605 }
  - { book: bukhari, number: 614 }
  - { book: muslim, number: 384 }
  - { book: muslim, number: 385 }
  - citation:
      bn: শুরুম্বুলালি, নূরুল ইযাহ, আজান পরিচ্ছেদ
      en: al-Shurunbulali, Nur al-Idah, chapter on the adhan
  - citation:
      bn: শুরুম্বুলালি, মারাকিল ফালাহ, আজান পরিচ্ছেদ
      en: al-Shurunbulali, Maraqi al-Falah, chapter on the adhan
  - citation:
      bn: মারগিনানি, আল-হিদায়া, আজান পরিচ্ছেদ
      en: al-Marghinani, al-Hidaya, chapter on the adhan
