import { load } from 'cheerio';
import { describe, expect, test } from 'vitest';
import { createClass, createRequestedBooking } from '../support/bookingFactories.ts';
import { createIndexedClass } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { getSuccessBody } from '../support/httpClient.ts';

const { server } = await startCatalogServer({
  publicUrl: 'https://eightcount.test',
  appLinks: { appleTeamId: 'TEAM123456', androidCertificateFingerprints: ['AB:CD'] },
});

const MARKUP = `</script><script>alert("x")</script> 100% & 'b':* <!--`;

function getBody(path) {
  return getSuccessBody(server.anonymous.get(path));
}

async function loadPage(path) {
  return load(await getBody(path));
}

async function loadClassPage(classFields, instructorFields) {
  const { danceClass } = await createIndexedClass(server, classFields, instructorFields);
  return loadPage(`/classes/${danceClass.id}`);
}

async function loadInstructorPage(classFields, instructorFields) {
  const { instructor } = await createIndexedClass(server, classFields, instructorFields);
  return loadPage(`/instructors/${instructor.id}`);
}

function getStructuredData(page) {
  return JSON.parse(page('script[type="application/ld+json"]').text());
}

describe('class page', () => {
  test.each([
    ['salsa', 'https://eightcount.test/static/salsa.webp'],
    ['zouk', 'https://eightcount.test/static/default.webp'],
  ])('gives a %s class the Open Graph image %s', async (styleId, expectedUrl) => {
    const page = await loadClassPage({ styleId });

    expect(page('meta[property="og:image"]').attr('content')).toBe(expectedUrl);
  });

  test('states the price in its structured data', async () => {
    const page = await loadClassPage();

    expect(getStructuredData(page).offers).toMatchObject({ price: '48.00', priceCurrency: 'USD' });
  });

  test('links to the class in the app', async () => {
    const { danceClass } = await createIndexedClass(server);

    const page = await loadPage(`/classes/${danceClass.id}`);

    expect(page('a:contains("Open in the app")').attr('href')).toBe(`eightcount://classes/${danceClass.id}`);
  });

  test('is not found for an inactive class', async () => {
    const { danceClass } = await createIndexedClass(server, { active: false });

    expect((await server.anonymous.get(`/classes/${danceClass.id}`)).status).toBe(404);
  });

  test('is not found for a malformed id', async () => {
    expect((await server.anonymous.get('/classes/%00')).status).toBe(404);
  });

  test('keeps markup with line breaks as text in its structured data', async () => {
    const page = await loadClassPage({ description: `${MARKUP}\nSecond line` });

    expect(getStructuredData(page).description).toBe(`${MARKUP}\nSecond line`);
  });
});

describe('instructor page', () => {
  test('shows only listed classes', async () => {
    const { instructor } = await createIndexedClass(server, { title: 'Shines' });
    await createClass(instructor, { title: 'Draft', active: false });

    const page = await loadPage(`/instructors/${instructor.id}`);

    expect(page('.class-card p strong').text()).toBe('Shines');
  });

  test('is not found for a user who is not a published instructor', async () => {
    const { dancer } = await createRequestedBooking(server);

    expect((await server.anonymous.get(`/instructors/${dancer.id}`)).status).toBe(404);
  });

  test('keeps markup in a name as text in its structured data', async () => {
    const page = await loadInstructorPage({}, { displayName: MARKUP });

    expect(getStructuredData(page).mainEntity.name).toBe(MARKUP);
  });
});

describe.each([
  ['class', loadClassPage],
  ['instructor', loadInstructorPage],
])('users’ text on the %s page', (_name, loadSubjectPage) => {
  function loadMarkupPage() {
    return loadSubjectPage(
      { title: MARKUP, description: MARKUP },
      { displayName: MARKUP, studioName: MARKUP, bio: MARKUP },
    );
  }

  test('stays text in the heading', async () => {
    expect((await loadMarkupPage())('h1').text()).toBe(MARKUP);
  });

  test('stays text in the Open Graph title', async () => {
    expect((await loadMarkupPage())('meta[property="og:title"]').attr('content')).toBe(MARKUP);
  });

  test('adds no script besides the structured data', async () => {
    expect((await loadMarkupPage())('script')).toHaveLength(1);
  });

  test('includes neither the e-mail address nor the payout account', async () => {
    expect((await loadSubjectPage()).html()).not.toMatch(/@example\.test|US00/);
  });
});

test('the page of a booking is the same as that of an unknown id', async () => {
  const { booking } = await createRequestedBooking(server);

  const body = await getBody(`/bookings/${booking.id}`);

  expect(body.replace(booking.id, 'unknown')).toBe(await getBody('/bookings/unknown'));
});

test('the page of a conversation links to it in the app', async () => {
  const page = await loadPage('/conversations/c1');

  expect(page('a.button').attr('href')).toBe('eightcount://conversations/c1');
});

test('the sitemap lists exactly the public pages', async () => {
  const { instructor, danceClass } = await createIndexedClass(server);
  await createClass(instructor, { active: false });
  const listLocations = async (path) =>
    load(await getBody(path), { xml: true }).extract({ urls: ['loc'] }).urls;

  const sitemapUrls = await listLocations('/sitemap.xml');
  const pageUrls = await Promise.all(sitemapUrls.map((url) => listLocations(new URL(url).pathname)));

  expect(pageUrls.flat().sort()).toEqual([
    `https://eightcount.test/classes/${danceClass.id}`,
    `https://eightcount.test/instructors/${instructor.id}`,
  ]);
});

test.each([
  ['/static/site.css', 'text/css; charset=utf-8'],
  ['/static/salsa.webp', 'image/webp'],
  ['/static/Figtree-Regular.ttf', 'font/ttf'],
])('serves %s as %s', async (path, expectedType) => {
  expect((await server.anonymous.get(path)).headers['content-type']).toBe(expectedType);
});

test('names the iOS app in the site association file', async () => {
  const { applinks } = await getBody('/.well-known/apple-app-site-association');

  expect(applinks.details[0].appIDs).toEqual(['TEAM123456.com.eightcount.app']);
});

test('names the Android app in the asset links file', async () => {
  const [{ target }] = await getBody('/.well-known/assetlinks.json');

  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'com.eightcount.app',
    sha256_cert_fingerprints: ['AB:CD'],
  });
});
