import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

/** The server words its receipts from the same catalogues. */
const SOURCE_FOLDERS = ['src', 'scripts', '../server/src/mail'];

/**
 * Tells whether the source names a key: whole in a string, or by a template that starts with a
 * section, such as `section.${name}`, where each hole is one segment. Comments don't count.
 */
export function findKeyUsage(root: string): (key: string) => boolean {
  const literals = new Set<string>();
  const templates: RegExp[] = [];

  const visit = (node: ts.Node): void => {
    if (ts.isStringLiteralLike(node)) literals.add(node.text);
    if (ts.isTemplateExpression(node) && /^\w+\./.test(node.head.text)) {
      const parts = [node.head, ...node.templateSpans.map((span) => span.literal)];
      const escaped = parts.map(({ text }) => text.replace(/[^\w]/g, '\\$&'));
      templates.push(new RegExp(`^${escaped.join('[^.]*')}$`));
    }
    ts.forEachChild(node, visit);
  };

  for (const folder of SOURCE_FOLDERS.map((name) => join(root, name)).filter(existsSync)) {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
      if (!/\.tsx?$/.test(name)) continue;
      const text = readFileSync(join(folder, name), 'utf8');
      visit(ts.createSourceFile(name, text, ts.ScriptTarget.Latest));
    }
  }
  return (key) => literals.has(key) || templates.some((template) => template.test(key));
}
