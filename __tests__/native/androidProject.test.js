import { existsSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import {
  collectMatches,
  findFiles,
  findMissingPaths,
  readText,
} from '../../test/native/projectFiles.js';

const SOURCE_DIRECTORY = 'android/app/src';
const XML_FILES = findFiles(SOURCE_DIRECTORY, /\.xml$/);
const KOTLIN_FILES = findFiles(SOURCE_DIRECTORY, /\.kt$/);
const BUILD_SCRIPT = readText('android/app/build.gradle');

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName, tagPath, isLeaf, isAttribute) => !isAttribute,
});

const parseXml = filePath => xmlParser.parse(readText(filePath));
const parseManifest = filePath => parseXml(filePath).manifest[0];
const getNames = (elements = []) => elements.map(element => element.name);
const readAllText = files => files.map(file => readText(file)).join('\n');
const getClassPath = className =>
  `${SOURCE_DIRECTORY}/main/java/${className.replaceAll('.', '/')}.kt`;

const manifest = parseManifest(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`);
const [application] = manifest.application;
const [activity] = application.activity;

const getLibraryManifests = () =>
  Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map(directory =>
      path.join(directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(filePath => existsSync(filePath))
    .map(parseManifest);

/** Returns `type/name` for each resource that a file under res/ defines. */
const getDefinedResources = filePath => {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.parse(filePath).name}`];
  }
  return Object.entries(parseXml(filePath).resources[0])
    .filter(([, elements]) => Array.isArray(elements))
    .flatMap(([type, elements]) =>
      getNames(elements).map(name => `${type}/${name}`),
    );
};

test.each(XML_FILES)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test('the release has only RECORD_AUDIO, including the permissions of every npm package', () => {
  const releaseManifest = parseManifest(
    `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`,
  );
  const permissions = [
    manifest,
    releaseManifest,
    ...getLibraryManifests(),
  ].flatMap(source => source['uses-permission'] ?? []);
  const removedNames = getNames(
    permissions.filter(({ node }) => node === 'remove'),
  );
  const keptNames = getNames(permissions).filter(
    name => !removedNames.includes(name),
  );
  expect([...new Set(keptNames)]).toEqual(['android.permission.RECORD_AUDIO']);
});

test('backup is disabled', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the script database',
  section => {
    const rules = parseXml(
      `${SOURCE_DIRECTORY}/main/res/xml/data_extraction_rules.xml`,
    );
    const [{ exclude }] = rules['data-extraction-rules'][0][section];
    expect(exclude.map(rule => rule.domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database']),
    );
  },
);

test('every referenced resource is defined', () => {
  const definedResources = findFiles(
    `${SOURCE_DIRECTORY}/main/res`,
    /\.\w+$/,
  ).flatMap(getDefinedResources);
  // Names that start with abc_ belong to AppCompat.
  const xmlReferences = collectMatches(
    readAllText(XML_FILES),
    /@(\w+\/(?!abc_)\w+)/g,
  );
  const kotlinReferences = collectMatches(
    readAllText(KOTLIN_FILES),
    /(?<![\w.])R\.(\w+\.\w+)/g,
  ).map(name => name.replace('.', '/'));
  expect(definedResources).toEqual(
    expect.arrayContaining([...xmlReferences, ...kotlinReferences]),
  );
});

test('every class that the manifest, R8 rules and imports name exists', () => {
  const classNames = [
    ...getNames([application, activity]).map(name => `com.cuewren${name}`),
    ...collectMatches(
      readAllText([...KOTLIN_FILES, 'android/app/proguard-rules.pro']),
      /(com\.cuewren[a-z.]*\.[A-Z]\w+)/g,
    ),
  ];
  expect(findMissingPaths(classNames.map(getClassPath))).toEqual([]);
});

test.each(['VIEW', 'SEND'])('%s accepts plain text and Markdown', action => {
  const mimeTypes = activity['intent-filter']
    .filter(filter =>
      getNames(filter.action).includes(`android.intent.action.${action}`),
    )
    .flatMap(filter => filter.data.map(data => data.mimeType));
  expect(mimeTypes).toEqual(
    expect.arrayContaining(['text/plain', 'text/markdown']),
  );
});

test('the activity allows all four orientations', () => {
  expect(activity.screenOrientation).toBe('fullUser');
});

test('rotating or connecting a clicker does not restart the activity', () => {
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenSize',
      'keyboard',
      'navigation',
    ]),
  );
});

test('the APK assets are the fonts and the unpacked models', () => {
  expect(collectMatches(BUILD_SCRIPT, /assets\.srcDir\(.*"(.+)"/g)).toEqual([
    'assets',
    'models/unpacked',
  ]);
});

test('the release is not signed with the debug key', () => {
  const [, signingConfig] = BUILD_SCRIPT.match(
    /release \{\s+signingConfig = (.+)/,
  );
  expect(signingConfig).toBe('signingConfigs.findByName("release")');
});

test('every included Gradle build and project exists', () => {
  const directories = collectMatches(
    readText('android/settings.gradle'),
    /include(?:Build)?\(":?(.+)"\)/g,
  );
  expect(directories).toContain('speech_models');
  expect(
    findMissingPaths(directories.map(directory => `android/${directory}`)),
  ).toEqual([]);
});
