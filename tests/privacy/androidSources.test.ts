import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

type XmlElement = {
  attributes: Record<string, string>;
  [childName: string]: unknown;
};

const APP_DIRECTORY = path.join(__dirname, '../../android/app');
const KOTLIN_DIRECTORY = 'src/main/java';
const COMPONENT_TAGS = [
  'activity',
  'activity-alias',
  'service',
  'receiver',
  'provider',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: 'attributes',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const readSource = (relativePath: string): string =>
  readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');

/** The attributes of each element at tagPath, such as `manifest/application`. */
const readAttributes = (relativePath: string, tagPath: string) =>
  tagPath
    .split('/')
    .reduce<XmlElement[]>(
      (parents, tag) =>
        parents.flatMap(parent => (parent[tag] ?? []) as XmlElement[]),
      [parser.parse(readSource(relativePath))],
    )
    .map(element => element.attributes);

const findKotlinMatches = (pattern: RegExp): string[] =>
  readdirSync(path.join(APP_DIRECTORY, KOTLIN_DIRECTORY), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => fileName.endsWith('.kt'))
    .flatMap(
      fileName =>
        readSource(path.join(KOTLIN_DIRECTORY, fileName)).match(pattern) ?? [],
    );

describe('manifests', () => {
  const mainManifest = 'src/main/AndroidManifest.xml';

  test('the release manifest removes INTERNET', () => {
    expect(
      readAttributes(
        'src/release/AndroidManifest.xml',
        'manifest/uses-permission',
      ),
    ).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'remove',
    });
  });

  test('backup is disabled', () => {
    expect(readAttributes(mainManifest, 'manifest/application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      },
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    tag => {
      const domains = readAttributes(
        'src/main/res/xml/data_extraction_rules.xml',
        `data-extraction-rules/${tag}/exclude`,
      ).map(({ domain }) => domain);

      expect(domains).toEqual(
        expect.arrayContaining([
          'root',
          'file',
          'database',
          'sharedpref',
          'external',
        ]),
      );
    },
  );

  test('only the launcher and a system-bound service are exported', () => {
    const exportedComponents = COMPONENT_TAGS.flatMap(tag =>
      readAttributes(mainManifest, `manifest/application/${tag}`),
    ).filter(attributes => attributes['android:exported'] !== 'false');

    expect(exportedComponents).toMatchObject([
      { 'android:name': '.MainActivity' },
      { 'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE' },
    ]);
  });
});

test('Gradle excludes the install referrer from every configuration', () => {
  expect(readSource('build.gradle')).toMatch(
    /configurations\.configureEach \{[^}]*^\s*exclude group: "com\.android\.installreferrer"/m,
  );
});

describe('the accessibility service', () => {
  test('subscribes to window events only', () => {
    expect(
      readAttributes(
        'src/main/res/xml/accessibility_service.xml',
        'accessibility-service',
      ),
    ).toMatchObject([
      {
        'android:accessibilityEventTypes':
          'typeWindowStateChanged|typeWindowsChanged',
        'android:accessibilityFlags': 'flagRetrieveInteractiveWindows',
      },
    ]);
  });

  test('reads no nodes', () => {
    expect(
      findKotlinMatches(
        /AccessibilityNodeInfo|[rR]ootInActiveWindow|\.(root|getRoot|getSource)\b/g,
      ),
    ).toEqual([]);
  });

  test('does not use the event that it receives', () => {
    // From the end of the parameter list to the next member.
    const handlerBodies = findKotlinMatches(
      /(?<=fun onAccessibilityEvent\(event: [^)]*\)).*?\bfun\b/gs,
    );

    expect(handlerBodies).toEqual([expect.not.stringMatching(/\bevent\b/)]);
  });
});

describe('Kotlin', () => {
  test('logs only an operation name and an exception class', () => {
    expect(
      findKotlinMatches(/\b(Log\.\w+|println|printStackTrace)\(.*\)/g),
    ).toEqual([
      'Log.w("Lozenge", "$operationName failed with ${failure.javaClass.name}")',
    ]);
  });

  test('writes no files', () => {
    expect(
      findKotlinMatches(
        /FileOutput|FileWriter|SharedPreferences|SQLite|[cC]acheDir|\bFile\(/g,
      ),
    ).toEqual([]);
  });
});
