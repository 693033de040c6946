note:
  bn: 'রুকইয়াহ মানে কুরআন ও দোয়া পড়ে আল্লাহর কাছে আরোগ্য ও সুরক্ষা চাওয়া। নিজেই করতে পারেন: পড়ে দুই হাতে হালকা ফুঁ দিয়ে শরীরে বুলিয়ে নিন, অথবা রোগীর গায়ে ফুঁ দিন (বুখারি ৫০১৭, মুসলিম ২১৯২)। রুকইয়াহ চিকিৎসার বিকল্প নয়। শারীরিক বা মানসিক অসুখে ডাক্তার দেখান, আর তাঁর পরামর্শ ছাড়া ওষুধ বন্ধ করবেন না।'
  en: 'Ruqyah is asking Allah for healing and protection by reciting the Quran and duas. You can do it yourself: recite, blow lightly into your hands and wipe your body, or blow on the sick person (Bukhari 5017, Muslim 2192). It does not replace medical care. See a doctor for physical or mental illness, and do not stop a medicine without their advice.'
groups:
  - id: core
    title: { bn: 'সুন্নাহ থেকে: সূরা ও আয়াত', en: 'From the Sunnah: surahs and verses' }
    duas:
      - al-fatihah
      - ayat-al-kursi
      - baqarah-ending
      - al-ikhlas
      - al-falaq
      - an-nas
  - id: prophetic
    title: { bn: হাদিসের দোয়া, en: Duas from the hadith }
    duas:
      - ruqyah-healing
      - ruqyah-children
      - ruqyah-jibril
      - ruqyah-pain
      - perfect-words
      - ruqyah-seven-times
  - id: general
    title: { bn: 'প্রচলিত বাছাই: আরও কিছু আয়াত', en: 'Customary selection: further verses' }
    duas:
      - ruqyah-2-1
      - ruqyah-2-102
      - ruqyah-2-163
      - ruqyah-3-18
      - ruqyah-7-117
      - ruqyah-10-81
      - ruqyah-20-69
      - ruqyah-23-115
      - ruqyah-37-1
      - ruqyah-59-21
  - id: shifa
    title: { bn: 'প্রচলিত বাছাই: আয়াতে শিফা', en: 'Customary selection: the verses of healing' }
    duas:
      - ruqyah-9-14
      - ruqyah-10-57
      - ruqyah-16-69
      - ruqyah-17-82
      - ruqyah-26-80
      - ruqyah-41-44
