export const TABS = [
  { routeName: 'index', labelKey: 'navigation.home', icon: 'home' },
  { routeName: 'fasting', labelKey: 'navigation.fasting', icon: 'moon' },
  { routeName: 'quran', labelKey: 'navigation.quran', icon: 'book' },
  { routeName: 'duas', labelKey: 'navigation.duas', icon: 'heart' },
  { routeName: 'more', labelKey: 'navigation.more', icon: 'grid' },
] as const;
