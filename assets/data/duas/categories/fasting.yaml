groups:
  - id: sehri-iftar
    title: { bn: সাহরি ও ইফতার, en: Sehri and iftar }
    duas: [fasting-intention, iftar, iftar-laka-sumtu, iftar-host]
  - id: while-fasting
    title: { bn: রোজা অবস্থায়, en: While fasting }
    duas: [invited-while-fasting, insulted-while-fasting]
  - id: moon-qadr-eid
    title: { bn: নতুন চাঁদ ও শবে কদর, en: The new moon and Laylat al-Qadr }
    duas: [new-moon, laylat-al-qadr]
