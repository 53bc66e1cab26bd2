// Kotlin that imports Android is compiled only by Gradle, so these tests compare its source text
// with the codegen specs.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const {
  combineSchemasInFileList,
} = require('@react-native/codegen/lib/cli/combine/combine-js-to-schema');

const KOTLIN_DIRECTORY = join(__dirname, '../android/app/src/main/java');
const KOTLIN_TYPES: Record<string, string> = {
  ArrayTypeAnnotation: 'ReadableArray',
  BooleanTypeAnnotation: 'Boolean',
  NumberTypeAnnotation: 'Double',
  StringTypeAnnotation: 'String',
  TypeAliasTypeAnnotation: 'ReadableMap',
  UnionTypeAnnotation: 'String',
};

const kotlinSources = readdirSync(KOTLIN_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
})
  .filter(path => path.endsWith('.kt'))
  .map(path => readFileSync(join(KOTLIN_DIRECTORY, path), 'utf8'));

const { LozengeVisualizer: visualizerSchema, ...moduleSchemas } =
  combineSchemasInFileList(
    [join(__dirname, '../src/shared/native')],
    'android',
  ).modules;

const findKotlinSource = (text: string) =>
  kotlinSources.find(source => source.includes(text)) ?? '';

const capitalizeName = (name: string) => name[0]!.toUpperCase() + name.slice(1);

/** The property names and string literal types at any depth of a schema node. */
const collectLiterals = (node: unknown) =>
  JSON.stringify(node).match(
    /(?<="name":")\w+(?=","optional")|(?<="value":")\w+/g,
  ) ?? [];

const getParameterTypes = (method: {
  typeAnnotation: { params: { typeAnnotation: { type: string } }[] };
}) => method.typeAnnotation.params.map(({ typeAnnotation }) => typeAnnotation);

const isMissingFromKotlin = (literal: string) =>
  findKotlinSource(`"${literal}"`) === '';

describe.each(Object.keys(moduleSchemas))('%s', specName => {
  const { moduleName, spec, aliasMap } = moduleSchemas[specName];
  const source = findKotlinSource(`${specName}Spec(`);

  test(`${moduleName} is registered in the package`, () => {
    expect(findKotlinSource('BaseReactPackage()')).toContain(
      `${specName}Spec.NAME`,
    );
  });

  for (const method of spec.methods) {
    test(`${method.name} is overridden with the generated parameter types`, () => {
      const parameters = source.match(
        new RegExp(`override fun ${method.name}\\(([^)]*)\\)`),
      )?.[1];

      expect(parameters?.match(/(?<=: )[\w?]+/g)).toEqual([
        ...getParameterTypes(method).map(({ type }) => KOTLIN_TYPES[type]),
        'Promise',
      ]);
    });
  }

  for (const event of spec.eventEmitters) {
    test(`${event.name} is emitted`, () => {
      expect(source).toContain(`emit${capitalizeName(event.name)}(`);
    });
  }

  test('every payload key and string parameter value occurs in Kotlin', () => {
    const parameterTypes = spec.methods.flatMap(getParameterTypes);
    const literals = collectLiterals([aliasMap, parameterTypes]);

    expect(literals.filter(isMissingFromKotlin)).toEqual([]);
  });
});

describe('LozengeVisualizer', () => {
  for (const { name } of visualizerSchema.components.LozengeVisualizer.props) {
    test(`${name} has a setter`, () => {
      expect(findKotlinSource('LozengeVisualizerManagerInterface<')).toContain(
        `override fun set${capitalizeName(name)}(`,
      );
    });
  }
});

test.each(['Lozenge', 'LozengeOverlay'])(
  'Kotlin starts the %s root of index.js',
  name => {
    expect(readFileSync(join(__dirname, '../index.js'), 'utf8')).toContain(
      `registerComponent('${name}'`,
    );
    expect(isMissingFromKotlin(name)).toBe(false);
  },
);
