groups:
  - id: home-cleanliness
    title: { bn: 'পোশাক, পবিত্রতা ও ঘর', en: 'Dress, cleanliness and home' }
    duas:
      - on-waking
      - getting-dressed
      - new-clothes
      - for-new-clothes
      - undressing
      - entering-toilet
      - leaving-toilet
      - before-wudu
      - after-wudu
      - leaving-home
      - entering-home
  - id: mosque-prayer
    title: { bn: মসজিদ ও নামাজ, en: The mosque and prayer }
    duas:
      - going-to-mosque
      - entering-mosque
      - leaving-mosque
      - after-adhan
      - sana
      - ruku-tasbih
      - rising-from-ruku
      - sujud-tasbih
      - between-sujud
      - recitation-sujud
      - tashahhud
      - durud-ibrahim
      - dua-masura
      - after-prayer
      - istikhara
  - id: day-night
    title: { bn: 'সকাল, সন্ধ্যা ও রাত', en: 'Morning, evening and night' }
    duas:
      - sayyid-al-istighfar
      - before-sleep
      - turning-at-night
      - fright-at-night
      - bad-dream
      - qunut-hasan
      - after-witr
  - id: hardship
    title: { bn: দুশ্চিন্তা ও বিপদ, en: Worry and hardship }
    duas:
      - worry
      - distress
      - facing-enemy
      - unjust-ruler
      - against-enemy
      - fearing-people
      - doubts-in-faith
      - debt
      - distraction-in-prayer
      - difficult-task
      - after-sin
      - satan-whispers
      - setback
  - id: children-illness
    title: { bn: সন্তান ও অসুস্থতা, en: Children and illness }
    duas:
      - for-new-parent
      - ruqyah-children
      - visiting-sick
      - visiting-sick-merit
      - terminal-illness
  - id: death-burial
    title: { bn: 'মৃত্যু, জানাজা ও কবর', en: Death and burial }
    duas:
      - prompting-dying
      - calamity
      - closing-eyes
      - funeral-adult
      - funeral-child
      - condolence
      - lowering-into-grave
      - after-burial
      - visiting-graves
  - id: weather
    title: { bn: 'ঝড়, বৃষ্টি ও চাঁদ', en: 'Wind, rain and the moon' }
    duas:
      - strong-wind
      - thunder
      - for-rain
      - during-rain
      - after-rain
      - excessive-rain
      - new-moon
  - id: food-fasting
    title: { bn: খাবার ও রোজা, en: Food and fasting }
    duas:
      - iftar
      - before-eating
      - after-eating
      - for-host
      - for-food-giver
      - iftar-host
      - invited-while-fasting
      - insulted-while-fasting
      - first-fruit
  - id: social
    title: { bn: 'বিয়ে, সমাজ ও ঈমান', en: 'Marriage, company and faith' }
    duas:
      - sneezing
      - non-muslim-sneezing
      - for-newlyweds
      - on-marrying
      - before-intimacy
      - anger
      - seeing-afflicted
      - during-gathering
      - closing-gathering
      - reply-to-forgiveness
      - thanking
      - dajjal
      - reply-to-love
      - offered-wealth
      - repaying-lender
      - fear-of-shirk
      - reply-to-blessing
      - bad-omen
  - id: travel
    title: { bn: সফর, en: Travel }
    duas:
      - riding
      - travel
      - entering-town
      - entering-market
      - mount-stumbles
      - traveller-farewell
      - seeing-off-traveller
      - uphill-downhill
      - traveller-before-dawn
      - perfect-words
      - returning-from-journey
  - id: manners
    title: { bn: সালাম ও আদব, en: Greetings and manners }
    duas:
      - good-or-bad-news
      - short-durud
      - giving-salam
      - non-muslim-greeting
      - rooster-or-donkey
      - dogs-at-night
      - for-one-insulted
      - praising-someone
      - being-praised
  - id: hajj
    title: { bn: হজ ও ওমরা, en: Hajj and Umrah }
    duas:
      - talbiyah
      - black-stone
      - between-corners
      - safa-marwah
      - arafah
      - muzdalifah
      - stoning-jamarat
  - id: remembrance
    title: { bn: জিকির ও অন্যান্য উপলক্ষ, en: Remembrance and other occasions }
    duas:
      - amazement
      - thanks-sujud
      - ruqyah-pain
      - evil-eye-blessing
      - alarmed
      - slaughtering
      - against-devils
      - repentance
      - four-words
      - counting-tasbih
      - at-nightfall
