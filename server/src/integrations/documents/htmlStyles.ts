import {compile} from 'css-select';
import type {AnyNode, Document, Element} from 'domhandler';
import {attempt, sortBy} from 'es-toolkit';
import {DomUtils} from 'htmlparser2';
import {parse, type Container, type Declaration, type Rule} from 'postcss';

export type Style = Partial<Record<string, string>>;

/** Style sheets are evaluated for a screen of this width. */
const VIEWPORT_WIDTH = 1280;
const USED_PROPERTY_PATTERN =
  /^(?:display|visibility|opacity|font-size|(?:max-)?height|overflow|position|left|white-space|text-decoration(?:-line)?)$/i;

/** Returns null for invalid CSS. `map: false` keeps PostCSS from opening a source map that a comment names. */
function parseCss(css: string): Container | null {
  return attempt(() => parse(css.replace(/<!--|-->/g, ''), {map: false}))[1];
}

function matchesMedia(queries: string): boolean {
  return queries.split(',').some(
    query =>
      !/print|\bnot\b/i.test(query) &&
      (query.match(/\([^()]*\)/g) ?? []).every(condition => {
        const [, bound, size, unit] =
          /(min|max)-(?:device-)?width: ?([\d.]+)(r?em)?/i.exec(condition) ??
          [];
        const width = Number(size) * (unit ? 16 : 1);
        return bound === 'min'
          ? width <= VIEWPORT_WIDTH
          : width >= VIEWPORT_WIDTH;
      }),
  );
}

function listRules(container: Container | null): Rule[] {
  return (container?.nodes ?? []).flatMap(node => {
    if (node.type === 'atrule') {
      return node.name === 'layer' ||
        (node.name === 'media' && matchesMedia(node.params))
        ? listRules(node)
        : [];
    }
    return node.type === 'rule' ? node : [];
  });
}

function listDeclarations(container: Container | null): Declaration[] {
  return (container?.nodes ?? []).flatMap(node =>
    node.type === 'decl' && USED_PROPERTY_PATTERN.test(node.prop) ? node : [],
  );
}

function calculateSpecificity(selector: string): number {
  return 100 * selector.split('#').length + selector.split(/[.[:]/).length;
}

/** Returns a function that gives an element's own style from embedded style sheets and its `style` attribute. */
export function createStyleResolver(
  document: Document,
): (element: Element) => Style {
  const rules = DomUtils.getElementsByTagName('style', document)
    .filter(
      ({attribs, parent}) =>
        matchesMedia(attribs.media ?? '') &&
        !(parent && 'name' in parent && parent.name === 'noscript'),
    )
    .flatMap(element => listRules(parseCss(DomUtils.textContent(element))))
    .flatMap(rule => {
      const declarations = listDeclarations(rule);
      return (declarations.length > 0 ? rule.selectors : []).flatMap(
        selector => {
          // Pseudo-elements and unknown pseudo-classes do not compile.
          const [, isMatch] = attempt(() =>
            compile<AnyNode, Element>(selector),
          );
          return isMatch
            ? {
                isMatch,
                declarations,
                specificity: calculateSpecificity(selector),
              }
            : [];
        },
      );
    });
  const sortedRules = sortBy(rules, ['specificity']);
  return element => {
    const declarations = [
      ...sortedRules.flatMap(rule =>
        rule.isMatch(element) ? rule.declarations : [],
      ),
      // A browser skips an invalid declaration and keeps the others.
      ...(element.attribs.style ?? '')
        .split(';')
        .filter(text => USED_PROPERTY_PATTERN.test(text.split(':')[0]!.trim()))
        .flatMap(text => listDeclarations(parseCss(text))),
    ];
    return Object.fromEntries(
      sortBy(declarations, [({important}) => Number(Boolean(important))]).map(
        ({prop, value}) => [prop.toLowerCase(), value.trim().toLowerCase()],
      ),
    );
  };
}
