// Writes the data of the Licenses screen; with --check, fails when that file is stale.
// It reads the source maps that `npm run check:bundles` writes.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/licenses/licenses.json';
const SOURCE_MAP_PATHS = [
  'out/bundles/android.js.map',
  'out/bundles/ios.js.map',
];
const FONT_DIRECTORY = 'assets/fonts';
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
/** Gradle links these, so no npm package carries their license. */
const APACHE_ANDROID_LIBRARIES = [
  'AndroidX, CameraX and Media3',
  'Kotlin and kotlinx.coroutines',
  'OkHttp and Okio',
];

const readText = filePath => readFileSync(filePath, 'utf8');
const readJson = filePath => JSON.parse(readText(filePath));
const readStandardText = licenseId =>
  readText(`scripts/license-texts/${licenseId}.txt`);

/** The packages in either bundle, and the direct dependencies, which may hold only native code. */
function listPackageDirectories() {
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap(
    sourceMapPath => readJson(sourceMapPath).sources,
  ).flatMap(
    source =>
      source.match(
        /(node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+)/,
      )?.[1] ?? [],
  );
  const directDirectories = Object.entries(
    readJson('package.json').dependencies,
  )
    .filter(([, range]) => !range.startsWith('file:'))
    .map(([name]) => `node_modules/${name}`);
  return [...new Set([...bundledDirectories, ...directDirectories])].sort();
}

function readPackageLicense(directory) {
  const { name, license, author } = readJson(`${directory}/package.json`);
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map(fileName => readText(path.join(directory, fileName)));
  if (texts.length === 0) {
    const holder = author?.name ?? author ?? `the authors of ${name}`;
    texts.push(`Copyright (c) ${holder}`, readStandardText(license));
  } else if (
    license === 'Apache-2.0' &&
    !texts.join().includes('END OF TERMS')
  ) {
    // The package has only the short notice, and the license asks for its full text.
    texts.push(readStandardText(license));
  }
  return { name, licenseId: license, text: texts.join('\n\n') };
}

function readFontLicenses() {
  const fileNames = readdirSync(FONT_DIRECTORY).filter(fileName =>
    fileName.endsWith('.ttf'),
  );
  const families = new Set(fileNames.map(fileName => fileName.split('-')[0]));
  return [...families].map(family => ({
    name: family.replace(/(?<=[a-z])(?=[A-Z])/g, ' '),
    licenseId: 'OFL-1.1',
    text: readText(`${FONT_DIRECTORY}/${family}-OFL.txt`),
  }));
}

/** Joins hard-wrapped lines and drops rules, so that the text reflows on a phone. */
function splitParagraphs(text) {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** Licenses differ mostly in their copyright line, so each paragraph is stored once. */
function createLicenseData(licenses) {
  const paragraphs = [
    ...new Set(licenses.flatMap(({ text }) => splitParagraphs(text))),
  ];
  return {
    licenses: licenses.map(({ name, licenseId, text }) => ({
      name,
      licenseId,
      paragraphIndexes: splitParagraphs(text).map(paragraph =>
        paragraphs.indexOf(paragraph),
      ),
    })),
    paragraphs,
  };
}

function listLicenses() {
  const licenses = [
    ...listPackageDirectories().map(readPackageLicense),
    ...readFontLicenses(),
    ...APACHE_ANDROID_LIBRARIES.map(name => ({
      name,
      licenseId: 'Apache-2.0',
      text: readStandardText('Apache-2.0'),
    })),
  ];
  // A package that is installed in several versions is listed once.
  const licensesByName = new Map(
    licenses.map(license => [license.name, license]),
  );
  const collator = new Intl.Collator('en', { ignorePunctuation: true });
  return [...licensesByName.values()].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

const json = `${JSON.stringify(createLicenseData(listLicenses()), null, 2)}\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, json);
} else if (json !== readText(OUTPUT_PATH)) {
  throw new Error(
    `${OUTPUT_PATH} is stale. Run npm run licenses:generate and commit it.`,
  );
}
