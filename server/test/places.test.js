import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';
import { pino } from 'pino';
import { Database } from '../database.js';
import { ensureDistricts, importPlaceFile } from '../domains/places/placeImport.js';
import { searchPlaces } from '../domains/places/placeSearch.js';

const PLACES_CSV = `kind,name,name_en,region,district,lat,lng
station,강남역,Gangnam Station,서울특별시,강남구,37.50,127.03
station,홍대입구역,Hongik Univ. Station,서울특별시,마포구,37.56,126.93
station,잠실역(송파구청),Jamsil Station,서울특별시,송파구,37.51,127.10
dong,연남동,Yeonnam-dong,서울특별시,마포구,37.56,126.92
dong,강남동,Gangnam-dong,경상북도,안동시,36.55,128.72
road,테헤란로,Teheran-ro,서울특별시,강남구,37.50,127.05
road,테헤란로10길,Teheran-ro 10-gil,서울특별시,강남구,37.50,127.03
`;

const ROAD_ROW =
  '11110|760|1111010100|서울특별시|종로구|청운동|111103100012|자하문로|0|94|0|청운빌딩|03047|근린생활시설|0|청운효자동|953241.683263|1954023.466812';

async function createImporter(t) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dangbeon-places-'));
  const db = new Database(':memory:', pino());
  t.after(() => {
    db.close();
    return rm(directory, { recursive: true });
  });
  await ensureDistricts(db);

  async function importContent(content) {
    const filePath = path.join(directory, 'places');
    await writeFile(filePath, content);
    const problems = [];
    const onInvalidRow = (lineNumber, reason) => problems.push(`${lineNumber}: ${reason}`);
    return { ...(await importPlaceFile(db, filePath, { onInvalidRow })), problems };
  }

  return { db, importContent };
}

describe('place search', () => {
  for (const [query, expectedLabel, isPartial = false] of [
    ['강남역', '서울특별시 강남구 강남역'],
    ['홍대', '서울특별시 마포구 홍대입구역'],
    ['입구', '서울특별시 마포구 홍대입구역'],
    ['연남ㄷ', '서울특별시 마포구 연남동'],
    ['서울 마포구 연남동', '서울특별시 마포구 연남동'],
    ['서울마포구연남동', '서울특별시 마포구 연남동'],
    ['잠실역', '서울특별시 송파구 잠실역(송파구청)'],
    ['테헤란로 10길', '서울특별시 강남구 테헤란로10길'],
    ['gangnam', '서울특별시 강남구'],
    ['Gangnam Station', '서울특별시 강남구 강남역'],
    ['부산 중구', '부산광역시 중구'],
    ['광주광역시 북구', '전남광주통합특별시 북구'],
    ['분당', '경기도 성남시 분당구'],
    ['테헤란로 10', '서울특별시 강남구 테헤란로', true],
    ['152 Teheran-ro, Gangnam-gu, Seoul', '서울특별시 강남구 테헤란로', true],
    ['마포구 연남동 227-15', '서울특별시 마포구 연남동', true],
    ['서울 강남구 란로 3', '서울특별시 강남구', true],
  ]) {
    test(`${query} gives ${expectedLabel} first`, async (t) => {
      const { db, importContent } = await createImporter(t);
      await importContent(PLACES_CSV);
      const [{ label, partial }] = searchPlaces(db, query);
      assert.deepEqual([label, partial], [expectedLabel, isPartial]);
    });
  }
});

describe('importing a CSV', () => {
  for (const [variant, content] of [
    ['a byte order mark and CRLF', `\uFEFF${PLACES_CSV.replaceAll('\n', '\r\n')}`],
    ['CP949', iconv.encode(PLACES_CSV, 'cp949')],
    ['UTF-16 and tabs', iconv.encode(PLACES_CSV.replaceAll(',', '\t'), 'utf16')],
    ['semicolons and decimal commas', PLACES_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['title rows and empty rows', `Places,,\n\n${PLACES_CSV},,,,,,\n\n`],
    ['every cell quoted', PLACES_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['decomposed Hangul', PLACES_CSV.normalize('NFD')],
  ]) {
    test(`a file with ${variant} gives the same places`, async (t) => {
      const { db, importContent } = await createImporter(t);
      const { problems } = await importContent(content);
      const [{ label, lat, lng }] = searchPlaces(db, '연남동');
      assert.deepEqual(
        [problems, label, lat, lng],
        [[], '서울특별시 마포구 연남동', 37.56, 126.92],
      );
    });
  }

  test('a second import adds no duplicate', async (t) => {
    const { db, importContent } = await createImporter(t);
    await importContent(PLACES_CSV);
    await importContent(PLACES_CSV);
    assert.equal(searchPlaces(db, '강남역').length, 1);
  });

  test('each invalid row is named by its line, and the rest are imported', async (t) => {
    const { importContent } = await createImporter(t);
    const content = 'name,lat,lng\n가,north,127\n나,37.5,127\n다,127,37.5\n,37.5,127\n';
    assert.deepEqual(await importContent(content), {
      savedCount: 1,
      skippedCount: 0,
      invalidCount: 3,
      problems: [
        '2: lat "north" is not a number',
        '4: lat 127, lng 37.5 is outside Korea',
        '5: name is empty',
      ],
    });
  });

  test('an unclosed quote is reported', async (t) => {
    const { importContent } = await createImporter(t);
    const { problems } = await importContent('name,lat,lng\n"가,37.5,127\n');
    assert.match(problems.join(), /Quote Not Closed/);
  });

  test('a file without the required columns is refused', async (t) => {
    const { importContent } = await createImporter(t);
    await assert.rejects(importContent('name,x,y\n가,1,2\n'), /columns name, lat and lng/);
  });
});

describe('importing road addresses', () => {
  test('EPSG:5179 coordinates become latitude and longitude', async (t) => {
    const { db, importContent } = await createImporter(t);
    await importContent(iconv.encode(ROAD_ROW, 'cp949'));
    const [{ label, lat, lng }] = searchPlaces(db, '자하문로94');
    assert.deepEqual(
      [label, lat.toFixed(7), lng.toFixed(7)],
      ['서울특별시 종로구 자하문로 94', '37.5844154', '126.9704055'],
    );
  });

  test('a file that a spreadsheet saved again is read', async (t) => {
    const { importContent } = await createImporter(t);
    const { savedCount } = await importContent(`"${ROAD_ROW.replaceAll('|', '","')}"`);
    assert.equal(savedCount, 1);
  });

  test('a building is found by its name', async (t) => {
    const { db, importContent } = await createImporter(t);
    await importContent(ROAD_ROW);
    assert.equal(searchPlaces(db, '청운빌딩')[0].label, '서울특별시 종로구 자하문로 94 청운빌딩');
  });

  test('rows with empty or zero coordinates are skipped', async (t) => {
    const { importContent } = await createImporter(t);
    const rows = ['|', '0|0'].map((coordinates) => ROAD_ROW.replace(/953241.*/, coordinates));
    const { skippedCount, problems } = await importContent(rows.join('\r\n'));
    assert.deepEqual([skippedCount, problems], [2, []]);
  });
});
