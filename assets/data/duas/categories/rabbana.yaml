note:
  bn: '“রাব্বানা” (আমাদের রব) শব্দে শুরু কুরআনের ৪০টি অংশ, কুরআনের ক্রমে সাজানো। সংকলনটি প্রচলিত; সবগুলো একসঙ্গে বা নির্দিষ্ট সংখ্যায় পড়া জরুরি নয়।'
  en: Forty passages that begin with “Rabbana” (our Lord), in the order of the Quran. The collection is customary; they need not be said together or a set number of times.
groups:
  - id: baqarah
    title: { bn: সূরা বাকারা, en: Al-Baqarah }
    duas:
      - rabbana-2-127
      - rabbana-2-128
      - rabbana-2-201
      - rabbana-2-250
      - rabbana-2-286
      - rabbana-2-286-b
      - rabbana-2-286-c
  - id: al-imran
    title: { bn: সূরা আলে ইমরান, en: Al Imran }
    duas:
      - rabbana-3-8
      - rabbana-3-9
      - rabbana-3-16
      - rabbana-3-53
      - rabbana-3-147
      - rabbana-3-191
      - rabbana-3-192
      - rabbana-3-193
      - rabbana-3-193-b
      - rabbana-3-194
  - id: maidah-to-ibrahim
    title: { bn: সূরা মায়িদা থেকে ইবরাহিম, en: Al-Ma’idah to Ibrahim }
    duas:
      - rabbana-5-83
      - rabbana-5-114
      - rabbana-7-23
      - rabbana-7-47
      - rabbana-7-89
      - rabbana-7-126
      - rabbana-10-85
      - rabbana-14-38
      - rabbana-14-40
      - rabbana-14-41
  - id: kahf-to-tahrim
    title: { bn: সূরা কাহফ থেকে তাহরিম, en: Al-Kahf to At-Tahrim }
    duas:
      - rabbana-18-10
      - rabbana-20-45
      - rabbana-23-109
      - rabbana-25-65
      - rabbana-25-74
      - rabbana-35-34
      - rabbana-40-7
      - rabbana-40-8
      - rabbana-59-10
      - rabbana-59-10-b
      - rabbana-60-4
      - rabbana-60-5
      - rabbana-66-8
