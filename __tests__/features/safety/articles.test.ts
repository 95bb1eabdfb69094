import { HAZARD_CATEGORIES } from '../../../src/domain/records/assessment';
import { ARTICLES } from '../../../src/features/safety/articleCatalog';
import {
  findArticle,
  getArticleContent,
  groupArticles,
  listArticlesForTopic,
  searchArticles,
} from '../../../src/features/safety/articleQueries';
import { ARTICLE_CATEGORIES } from '../../../src/features/safety/safetyArticle';

function searchTitles(query, category = null) {
  return searchArticles(query, category).map((article) => article.title);
}

describe('article catalog', () => {
  it('has unique ids', () => {
    expect(new Set(ARTICLES.map((article) => article.id)).size).toBe(ARTICLES.length);
  });

  it.each([...HAZARD_CATEGORIES, 'first_aid', 'log_weight'])('covers the topic %s', (topic) => {
    expect(listArticlesForTopic(topic)).not.toHaveLength(0);
  });

  it.each(ARTICLE_CATEGORIES)('covers the category %s', (category) => {
    expect(searchArticles('', category)).not.toHaveLength(0);
  });

  it.each(ARTICLES.filter((article) => article.isEmergency))(
    'gives numbered steps directly after the key points of $id',
    ({ body }) => {
      expect(body).toMatch(/^\n(> .+\n)+\n## What to do\n\n1\. /);
    },
  );
});

describe.each(ARTICLES)('article $id', ({ title, body, sources }) => {
  it('starts with key points', () => {
    expect(body).toMatch(/^\n(> - .+\n){2,4}\n/);
  });

  it('has no inline link, table, nested list or unstyled heading level', () => {
    expect(body).not.toMatch(/\]\(|^\||^ +(-|\d+\.) |^(#|#{3,}) /m);
  });

  it('cites at least two distinct web pages', () => {
    const urls = sources.map((source) => new URL(source.url).href);

    expect(urls.length).toBeGreaterThanOrEqual(2);
    expect([...new Set(urls)]).toEqual(urls);
  });

  it('is found by its title', () => {
    expect(searchTitles(title)).toContain(title);
  });
});

describe('power line distance', () => {
  const getBody = (regionCode) => getArticleContent(findArticle('power-lines'), regionCode).body;

  it.each([
    ['GB', ['10 m']],
    ['US', ['10 ft']],
    ['AU', ['3 m']],
    ['IE', null],
    [null, null],
  ])('in region %s is %j and no other', (regionCode, expectedDistances) => {
    expect(getBody(regionCode).match(/\d+ (m|ft)\b/g)).toEqual(expectedDistances);
  });

  it('is left to the network operator in a region without a sourced figure', () => {
    expect(getBody('IE')).toContain('Ask the network operator');
  });
});

describe('searchArticles', () => {
  it.each([
    ['  BLEEDING severe ', 'Severe bleeding'],
    ['cpr', 'Not breathing'],
    ['suspension', 'Aerial rescue'],
    ['loler', 'Gear checks'],
    ['shock loading', 'Loads and shock forces'],
  ])('matches the query "%s" to %s', (query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle]);
  });

  it('applies the query and the category together', () => {
    expect(searchTitles('power line', 'first_aid')).toEqual(['Power line contact']);
  });

  it('treats regular expression syntax as literal text', () => {
    expect(searchTitles('.*')).toEqual([]);
  });
});

describe('groupArticles', () => {
  it('puts the emergency articles first', () => {
    const [firstGroup] = groupArticles(ARTICLES);

    expect(firstGroup).toEqual({
      title: 'In an emergency',
      items: ARTICLES.filter((article) => article.isEmergency),
    });
  });

  it('lists each article once', () => {
    expect(groupArticles(ARTICLES).flatMap((group) => group.items)).toHaveLength(ARTICLES.length);
  });

  it('omits empty groups', () => {
    expect(groupArticles([])).toEqual([]);
  });
});
