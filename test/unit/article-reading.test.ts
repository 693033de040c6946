import { selectBody } from '@/lib/domain/articles/body';
import { getAdjacentArticles } from '@/lib/domain/articles/reading-order';

describe('getAdjacentArticles', () => {
  const wudu = { id: 'wudu', sectionId: 'rules' };
  const witr = { id: 'witr', sectionId: 'rules' };
  const duha = { id: 'duha', sectionId: 'rules' };
  const fitra = { id: 'fitra', sectionId: 'masail' };
  const articles = [wudu, witr, duha, fitra];

  test('follows the reading order', () => {
    expect(getAdjacentArticles(articles, witr)).toEqual({ previous: wudu, next: duha });
  });

  test('stops at the end of a section', () => {
    expect(getAdjacentArticles(articles, duha).next).toBeUndefined();
  });
});

describe('selectBody', () => {
  const bn = { answer: 'উত্তর' };

  test('returns the English body where there is one', () => {
    expect(selectBody({ body: { bn, en: { answer: 'Answer' } } }, 'en')).toEqual({ answer: 'Answer', language: 'en' });
  });

  test('falls back to the Bangla body', () => {
    expect(selectBody({ body: { bn, en: null } }, 'en')).toEqual({ answer: 'উত্তর', language: 'bn' });
  });
});
