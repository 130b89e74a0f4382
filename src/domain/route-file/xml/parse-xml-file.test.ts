import { expect, test } from 'vitest';

import { writeEntityExpansionGpx } from '@dev/fixtures/hostile-files';

import { parseXmlFile } from './parse-xml-file';
import { runToCompletion } from '../../incremental-task';

const parseText = (text: string, encoding?: BufferEncoding) =>
  runToCompletion(parseXmlFile(Buffer.from(text, encoding)));
const writeNamedGpx = (name: string) => `<gpx><trk><name>${name}</name></trk></gpx>`;

test.each([
  { form: 'UTF-8 without a declaration', prolog: '', encoding: 'utf8' },
  { form: 'UTF-8 with a byte order mark', prolog: '\uFEFF', encoding: 'utf8' },
  { form: 'UTF-16', prolog: '\uFEFF<?xml version="1.0" encoding="UTF-16"?>', encoding: 'utf16le' },
  { form: 'ISO-8859-1', prolog: '<?xml version="1.0" encoding="ISO-8859-1"?>', encoding: 'latin1' },
  { form: 'a declaration after spaces', prolog: '   <?xml version="1.0"?>', encoding: 'utf8' },
] as const)('reads $form', ({ prolog, encoding }) => {
  expect(parseText(prolog + writeNamedGpx('München'), encoding).name).toBe('München');
});

test.each([
  ['A -&gt; B &#x1F6B4;', 'A -> B 🚴'],
  ['Fish & chips', 'Fish & chips'],
  ['<![CDATA[<b>Hills</b> &amp;]]>', '<b>Hills</b> &amp;'],
  ['\r\n  Two\r\n  lines ', 'Two lines'],
])('reads the text %j as %j', (text, expectedName) => {
  expect(parseText(writeNamedGpx(text)).name).toBe(expectedName);
});

test('keeps multibyte characters whole across chunks', () => {
  const name = '€ü'.repeat(200_000);

  expect(parseText(writeNamedGpx(name)).name).toBe(name);
});

test('ignores namespace prefixes, even undeclared ones', () => {
  expect(parseText('<g:gpx><g:trk><g:name>Dunes</g:name></g:trk></g:gpx>').name).toBe('Dunes');
});

test('gives the points of a truncated file, and marks it as incomplete', () => {
  const file = parseText(
    '<gpx><trk><trkseg><trkpt lat="1" lon="5"/><trkpt lat="2" lon="5"/><trkpt lat="3" lon="5',
  );

  expect(file).toMatchObject({ points: [{ lat: 1 }, { lat: 2 }], isIncomplete: true });
});

test('merges documents that were joined into one file', () => {
  const text = '<?xml version="1.0"?><gpx><trk><trkpt lat="1" lon="5"/></trk></gpx>\n';

  expect(parseText(text.repeat(3)).points).toHaveLength(3);
});

test('does not expand the entities of a DTD', () => {
  expect(runToCompletion(parseXmlFile(writeEntityExpansionGpx())).name).toBe('&entity9;');
});
