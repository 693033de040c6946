groups:
  - id: sehri-iftar
    title: { bn: সাহরি ও ইফতার, en: Sehri and iftar }
    duas: [fasting-intention, iftar, iftar-laka-sumtu, iftar-host]
  - id: while-fasting
    title: { bn: রোজা অবস্থায়, en: While fasting }
    duas: [invited-while-fasting, insulted-while-fasting]
  - id: moon-qadr-eid
    title: { bn: 'চাঁদ, শবে কদর ও ঈদ', en: 'The new moon, Laylat al-Qadr and Eid' }
    duas: [new-moon, laylat-al-qadr, takbir-tashriq]
