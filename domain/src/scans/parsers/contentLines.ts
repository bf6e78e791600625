import {decodeQuotedPrintable, splitOnce, splitUnescaped} from './escapes';

/** A vCard or iCalendar content line. Property and parameter names are in upper case. */
export interface Property {
  name: string;
  parameters: Map<string, string>;
  encodedValue: string;
}

/** A BEGIN…END block. `properties` excludes those of nested blocks. */
export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
}

/** Repeated TYPE parameters become one comma-separated value. */
function parseParameters(parameters: string[]): Map<string, string> {
  const valuesByName = new Map<string, string>();
  for (const parameter of parameters) {
    const [writtenName, writtenValue] = splitOnce(parameter, /[=]/);
    const name = writtenName.trim().toUpperCase();
    const value = writtenValue.replace(/"/g, '').trim();
    const earlierValue = name === 'TYPE' && valuesByName.get(name);
    valuesByName.set(name, earlierValue ? `${earlierValue},${value}` : value);
  }
  return valuesByName;
}

function parseProperty(line: string): Property | null {
  const headerParts: string[] = [];
  let startIndex = 0;
  let isQuoted = false;
  for (let index = 0; index < line.length; index++) {
    const character = line[index];
    if (character === '"') {
      isQuoted = !isQuoted;
    } else if (!isQuoted && (character === ';' || character === ':')) {
      headerParts.push(line.slice(startIndex, index));
      startIndex = index + 1;
      if (character === ':') {
        const [groupedName = '', ...parameters] = headerParts;
        return {
          name: groupedName
            .slice(groupedName.lastIndexOf('.') + 1)
            .toUpperCase(),
          parameters: parseParameters(parameters),
          encodedValue: line.slice(startIndex),
        };
      }
    }
  }
  return null;
}

function isQuotedPrintable({parameters}: Property): boolean {
  return (
    parameters.has('QUOTED-PRINTABLE') ||
    parameters.get('ENCODING')?.toUpperCase() === 'QUOTED-PRINTABLE'
  );
}

/**
 * Joins `lines[startIndex]` and its continuation lines. A line-final `=` at or after
 * `softBreakOffset` in the joined text is a quoted-printable soft line break.
 */
function unfoldLine(
  lines: string[],
  startIndex: number,
  softBreakOffset: number = Infinity,
): {text: string; nextIndex: number} {
  let text = '';
  let segment = lines[startIndex] ?? '';
  for (let nextIndex = startIndex + 1; ; nextIndex++) {
    const nextLine = lines[nextIndex] ?? '';
    if (
      segment.endsWith('=') &&
      text.length + segment.length > softBreakOffset
    ) {
      text += segment.slice(0, -1);
      segment = nextLine;
    } else if (/^[ \t]/.test(nextLine)) {
      text += segment;
      segment = nextLine.slice(1);
    } else {
      return {text: text + segment, nextIndex};
    }
  }
}

function parseProperties(text: string): Property[] {
  const lines = text.split(/\r?\n/);
  const properties: Property[] = [];
  for (let lineIndex = 0; lineIndex < lines.length;) {
    let line = unfoldLine(lines, lineIndex);
    const property = parseProperty(line.text);
    if (property) {
      if (isQuotedPrintable(property)) {
        const valueOffset = line.text.length - property.encodedValue.length;
        line = unfoldLine(lines, lineIndex, valueOffset);
        property.encodedValue = line.text.slice(valueOffset);
      }
      properties.push(property);
    }
    lineIndex = line.nextIndex;
  }
  return properties;
}

/** Returns the components at every depth, in the order of their BEGIN lines. */
export function parseComponents(text: string): Component[] {
  const components: Component[] = [];
  const openComponents: Component[] = [];
  for (const property of parseProperties(text)) {
    if (property.name === 'BEGIN') {
      const component = {
        name: property.encodedValue.trim().toUpperCase(),
        properties: [],
        children: [],
      };
      components.push(component);
      openComponents.at(-1)?.children.push(component);
      openComponents.push(component);
    } else if (property.name === 'END') {
      openComponents.pop();
    } else {
      openComponents.at(-1)?.properties.push(property);
    }
  }
  return components;
}

export function decodeText(encodedText: string, property: Property): string {
  const text = isQuotedPrintable(property)
    ? decodeQuotedPrintable(encodedText, property.parameters.get('CHARSET'))
    : encodedText;
  return text.replace(/\\([n,;\\])/gi, (_match, character: string) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

/** Returns the properties called `name` whose value is not blank. */
export function getProperties(component: Component, name: string): Property[] {
  return component.properties.filter(
    property => property.name === name && property.encodedValue.trim(),
  );
}

export function getTexts(component: Component, name: string): string[] {
  return getProperties(component, name)
    .map(property => decodeText(property.encodedValue, property))
    .filter(text => text.trim());
}

/** Returns the `;`-separated parts of each property called `name`. */
export function getStructuredTexts(
  component: Component,
  name: string,
): string[][] {
  return getProperties(component, name).map(property =>
    splitUnescaped(property.encodedValue, ';').map(part =>
      decodeText(part, property),
    ),
  );
}
