import type { Dua, DuaPart } from '@/lib/domain/duas/dua';
import type { Language } from '@/lib/domain/text/language';

import { i18n } from './i18n';
import { formatSource } from './sources';

function listPartParagraphs(part: DuaPart, language: Language): string[] {
  const t = i18n.getFixedT(language);
  const repeatText = part.repeatCount > 1 ? t('reader.repeatCount', { times: part.repeatCount }) : null;
  return [
    [part.label?.[language], repeatText].filter(Boolean).join(', '),
    part.arabic,
    `${t('reader.pronunciation')}: ${part.pronunciation}`,
    `${t('reader.meaning')}: ${part.meaning}`,
  ];
}

/** A dua as plain text for sharing. It keeps the kind, note and grades, so a weak or customary wording stays labelled. */
export function formatDuaText(dua: Dua, language: Language): string {
  const t = i18n.getFixedT(language);
  const sourceTexts = dua.sources.map((source) => formatSource(source, language));
  const paragraphs = [
    `${dua.title[language]}\n${dua.usage[language]}`,
    dua.kind === 'dua' ? null : t(`reader.kinds.${dua.kind}`),
    ...dua.parts.flatMap((part) => listPartParagraphs(part, language)),
    dua.note?.[language],
    `${t('reader.source')}: ${sourceTexts.join('; ')}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
