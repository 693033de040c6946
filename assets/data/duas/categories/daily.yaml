groups:
  - id: starting-day
    title: { bn: দিনের শুরু, en: Starting the day }
    duas:
      - on-waking
      - entering-toilet
      - leaving-toilet
      - before-wudu
      - after-wudu
      - getting-dressed
  - id: mosque
    title: { bn: আজান ও মসজিদ, en: The adhan and the mosque }
    duas:
      - after-adhan
      - going-to-mosque
      - entering-mosque
      - leaving-mosque
  - id: meals
    title: { bn: খাওয়াদাওয়া, en: Meals }
    duas:
      - before-eating
      - forgot-bismillah
      - drinking-milk
      - after-eating
      - after-eating-familiar
      - for-host
  - id: going-out
    title: { bn: ঘরের বাইরে, en: Going out }
    duas:
      - leaving-home
      - riding
      - travel
      - entering-market
      - during-rain
  - id: work-company
    title: { bn: কাজে ও মানুষের সঙ্গে, en: At work and in company }
    duas:
      - giving-salam
      - for-knowledge
      - difficult-task
      - dua-yunus
      - sneezing
      - thanking
      - anger
      - visiting-sick
      - closing-gathering
  - id: ending-day
    title: { bn: দিনের শেষ, en: Ending the day }
    duas:
      - entering-home
      - for-parents
      - at-nightfall
      - undressing
      - before-sleep
      - bad-dream
