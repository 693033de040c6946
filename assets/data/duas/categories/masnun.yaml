groups:
  - id: morning-evening
    title: { bn: সকাল ও সন্ধ্যা, en: Morning and evening }
    duas:
      - sayyid-al-istighfar
      - ayat-al-kursi
      - al-ikhlas
      - al-falaq
      - an-nas
      - morning-evening-protection
      - reaching-morning-evening
      - good-of-day-and-night
      - pardon-and-wellbeing
      - for-health
      - refuge-from-self-and-satan
      - content-with-allah
      - perfect-words
      - morning-tasbih
      - morning-evening-tasbih
      - daily-tahlil
  - id: adhan
    title: { bn: আজান, en: The adhan }
    duas: [adhan-words, adhan-reply, after-adhan]
  - id: in-prayer
    title: { bn: নামাজের ভেতরে, en: In the prayer }
    duas:
      - takbir
      - sana
      - taawwudh
      - al-fatihah
      - ruku-tasbih
      - rising-from-ruku
      - sujud-tasbih
      - between-sujud
      - tashahhud
      - durud-ibrahim
      - dua-masura
      - refuge-before-salam
      - closing-salam
      - qunut
      - qunut-hasan
      - recitation-sujud
  - id: after-prayer
    title: { bn: নামাজের পরে, en: After the prayer }
    duas:
      - after-prayer
      - after-prayer-tahlil
      - help-in-worship
      - ayat-al-kursi
      - after-prayer-tasbih
      - after-fajr
      - after-duha
      - after-witr
      - istikhara
      - takbir-tashriq
  - id: before-sleep
    title: { bn: ঘুমের আগে, en: Before sleep }
    duas:
      - before-sleep
      - ayat-al-kursi
      - baqarah-ending
      - al-ikhlas
      - al-falaq
      - an-nas
      - bedtime-tasbih
      - lying-down
      - bedtime-refuge
      - bedtime-surrender
